export {
  isDraftEditable,
  type Draft,
  type DraftStatus,
} from '../store/draftsSlice';
export type {DraftInput, DraftPhoto} from '../store/draftThunks';
export type {ExportFilters} from '../store/fileThunks';
export * from './useDrafts';
export * from './useFiles';
export * from './useFormSubmit';
export * from './useLoadState';
export * from './useOpenNotification';
export * from './usePreferences';
export * from './useRecordId';
export * from './useRefresh';
export * from './useRunAction';
export * from './useSession';
export * from './useSignOut';
export * from './useStore';
