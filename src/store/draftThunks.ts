import {LocalError} from '../api';
import {
  deleteDraft,
  deletePhotoFiles,
  getPhotoFileName,
  loadDrafts,
  writeDraft,
  type DraftFields,
  type DraftOwner,
  type StoredDraft,
} from '../services/draftStorage';
import {reportError} from '../services/errorReporting';
import {
  draftChanged,
  draftLocked,
  draftRemoved,
  draftSaved,
  draftsLoaded,
  draftUnlocked,
  isDraftEditable,
  type Draft,
} from './draftsSlice';
import {syncDrafts} from './draftSync';
import {preferencesChanged} from './preferencesSlice';
import type {AppThunk} from './rootReducer';
import {selectMembership} from './selectors';

export interface DraftPhoto {
  id: string;
  uri: string;
}

export interface DraftInput extends DraftFields {
  id: string;
  /** Resized JPEG files. A photo that the draft already holds keeps its id. */
  photos: DraftPhoto[];
}

export function restoreDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform, apiClient}) => {
    const {userId} = getState().session;
    if (userId === null) {
      return;
    }
    const {serverUrl} = apiClient.getConnection();
    const loaded = await loadDrafts(platform, {serverUrl, userId});
    if (getState().session.userId === userId) {
      dispatch(draftsLoaded(loaded));
      dispatch(syncDrafts());
    }
  };
}

/** Runs `change` while sync skips the draft. Unlocking the draft starts a sync. */
function changeStoredDraft(
  draftId: string,
  change: (owner: DraftOwner, draft: Draft | undefined) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform, apiClient}) => {
    const {session, drafts} = getState();
    const draft = drafts.items.find(({id}) => id === draftId);
    if (session.userId === null) {
      throw new LocalError('invalid_session');
    }
    if (draft && !isDraftEditable(draft)) {
      throw new LocalError('draft_read_only');
    }
    const {serverUrl} = apiClient.getConnection();
    dispatch(draftLocked(draftId));
    try {
      await change({serverUrl, userId: session.userId}, draft);
    } catch (error) {
      reportError(platform.crashReporter, error);
      throw new LocalError('storage_failed');
    } finally {
      dispatch(draftUnlocked(draftId));
    }
  };
}

/** Stores a new or edited draft. On rejection, the stored draft is unchanged. */
export function saveDraft({
  photos,
  ...fields
}: DraftInput): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform}) => {
    const membership = selectMembership(getState());
    if (!membership) {
      throw new LocalError('invalid_session');
    }
    await dispatch(
      changeStoredDraft(fields.id, async (owner, previous) => {
        const previousPhotoIds = previous?.photoIds ?? [];
        const newPhotos = photos.filter(
          ({id}) => !previousPhotoIds.includes(id),
        );
        const draft: StoredDraft = {
          ...fields,
          organizationId:
            previous?.organizationId ?? membership.organization.id,
          photoIds: photos.map(({id}) => id),
          createdAt: previous?.createdAt ?? Date.now(),
          isSubmitUnanswered: false,
          refusal: null,
        };
        try {
          for (const {id, uri} of newPhotos) {
            await platform.files.copyToDocuments(uri, getPhotoFileName(id));
          }
          await writeDraft(platform, owner, draft);
        } catch (error) {
          await deletePhotoFiles(
            platform,
            newPhotos.map(({id}) => id),
          );
          throw error;
        }
        if (getState().session.userId === owner.userId) {
          const {category, siteId} = fields;
          const lastExpense = {memberId: membership.id, category, siteId};
          dispatch(draftSaved(draft));
          dispatch(preferencesChanged({lastExpense}));
        }
        await deletePhotoFiles(
          platform,
          previousPhotoIds.filter(id => !draft.photoIds.includes(id)),
        );
      }),
    );
  };
}

export function discardDraft(draftId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, {platform}) =>
    dispatch(
      changeStoredDraft(draftId, async (owner, draft) => {
        if (draft) {
          await deleteDraft(platform, owner, draft);
          dispatch(draftRemoved(draftId));
        }
      }),
    );
}

/** Queues a failed or refused draft again, with a fresh set of retries. */
export function retryDraft(draftId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const draft = getState().drafts.items.find(({id}) => id === draftId);
    if (draft?.status === 'failed' || draft?.status === 'refused') {
      dispatch(
        draftChanged({
          id: draftId,
          status: 'waiting',
          error: null,
          refusal: null,
        }),
      );
    }
    return dispatch(syncDrafts());
  };
}
