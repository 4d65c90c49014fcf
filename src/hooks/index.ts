export {
  isDraftEditable,
  type Draft,
  type DraftStatus,
} from '../store/draftsSlice';
export type {DraftPhoto} from '../store/draftThunks';

export * from './useBackKey';
export * from './useDrafts';
export * from './useEmployeeSearch';
export * from './useExport';
export * from './useFiles';
export * from './useFormSubmit';
export * from './useLoadState';
export * from './useOpenNotification';
export * from './usePlan';
export * from './usePreferences';
export * from './useRecordId';
export * from './useRefresh';
export * from './useRunAction';
export * from './useScreenTitle';
export * from './useSession';
export * from './useSignOut';
export * from './useStore';
