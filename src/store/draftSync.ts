import {LocalError, toApiError} from '../api';
import {
  deleteDraft,
  writeDraft,
  type DraftOwner,
} from '../services/draftStorage';
import {classifyFailure, uploadDraft} from '../services/draftUpload';
import {reportIfRejected} from '../services/errorReporting';
import {
  draftChanged,
  draftRemoved,
  syncPassStarted,
  syncRequested,
  syncStopped,
  type Draft,
} from './draftsSlice';
import {refetchEmployeeHome} from './homeSnapshot';
import type {AppThunk, RootState} from './rootReducer';

/** The first attempt is followed by one retry after each of these delays. */
const RETRY_DELAYS_MS = [1000, 2000, 4000];

/** The session that a sync pass belongs to. The pass stops when that session ends. */
interface SyncSession extends DraftOwner {
  token: string;
}

function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

function isCurrent(state: RootState, session: SyncSession): boolean {
  return state.session.token === session.token;
}

function selectSendableDrafts(state: RootState, session: SyncSession): Draft[] {
  if (!isCurrent(state, session) || !state.connectivity.isOnline) {
    return [];
  }
  return state.drafts.items.filter(
    ({id, status}) =>
      (status === 'waiting' || status === 'failed') &&
      !state.drafts.lockedIds.includes(id),
  );
}

/** Makes one attempt, and resolves to whether a retry should follow. */
function attemptUpload(
  draft: Draft,
  session: SyncSession,
  isLastAttempt: boolean,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {platform, apiClient}) => {
    const {id, organizationId} = draft;
    const {serverUrl, token} = session;

    function updateDraft(changes: Partial<Draft>): void {
      if (isCurrent(getState(), session)) {
        dispatch(draftChanged({id, ...changes}));
      }
    }

    async function markSubmitUnanswered(): Promise<void> {
      // After a sign-out and sign-in, the user may be editing or discarding this draft.
      if (!isCurrent(getState(), session)) {
        throw new LocalError('invalid_session');
      }
      await writeDraft(platform, session, {...draft, isSubmitUnanswered: true});
      updateDraft({isSubmitUnanswered: true});
    }

    updateDraft({status: 'uploading'});
    try {
      await uploadDraft(draft, {
        apiClient,
        files: platform.files,
        connection: {serverUrl, token, organizationId},
        onBeforeSubmit: markSubmitUnanswered,
      });
      updateDraft({status: 'synced', error: null});
      return false;
    } catch (cause) {
      const error = toApiError(cause);
      const failureKind = classifyFailure(error);
      if (failureKind === 'refused' && isCurrent(getState(), session)) {
        const refused = {isSubmitUnanswered: false, refusal: error};
        await reportIfRejected(
          platform.crashReporter,
          writeDraft(platform, session, {...draft, ...refused}),
        );
        updateDraft({...refused, status: 'refused', error});
        return false;
      }
      const shouldRetry = failureKind === 'transient' && !isLastAttempt;
      updateDraft({status: shouldRetry ? 'waiting' : 'failed', error});
      return shouldRetry;
    }
  };
}

/**
 * Deletes the synced drafts once the stored home screen includes their
 * expenses. Deleting earlier would drop them from the list and the balance.
 */
function releaseSyncedDrafts(session: SyncSession): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform}) => {
    const {drafts, connectivity} = getState();
    const syncedDrafts = drafts.items.filter(({status}) => status === 'synced');
    if (syncedDrafts.length === 0 || !connectivity.isOnline) {
      return;
    }
    if (!(await dispatch(refetchEmployeeHome()))) {
      return;
    }
    for (const draft of syncedDrafts) {
      await deleteDraft(platform, session, draft);
      dispatch(draftRemoved(draft.id));
    }
  };
}

/** Tries every draft before it retries any, so a failing draft blocks no other. */
function runSyncPass(session: SyncSession): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform}) => {
    const attemptCounts = new Map<string, number>();
    const finishedIds = new Set<string>();
    const getRemainingDrafts = (): Draft[] =>
      selectSendableDrafts(getState(), session).filter(
        ({id}) => !finishedIds.has(id),
      );

    do {
      let retryDelayMs = Infinity;
      for (const {id} of getRemainingDrafts()) {
        // The draft may have been edited or discarded during an earlier upload.
        const draft = getRemainingDrafts().find(item => item.id === id);
        if (!draft) {
          continue;
        }
        const attemptIndex = attemptCounts.get(id) ?? 0;
        attemptCounts.set(id, attemptIndex + 1);
        const isLastAttempt = attemptIndex === RETRY_DELAYS_MS.length;
        if (await dispatch(attemptUpload(draft, session, isLastAttempt))) {
          retryDelayMs = Math.min(retryDelayMs, RETRY_DELAYS_MS[attemptIndex]);
        } else {
          finishedIds.add(id);
        }
      }
      if (isCurrent(getState(), session)) {
        await reportIfRejected(
          platform.crashReporter,
          dispatch(releaseSyncedDrafts(session)),
        );
      }
      if (retryDelayMs !== Infinity) {
        await sleep(retryDelayMs);
      }
    } while (getRemainingDrafts().length > 0);
  };
}

/** Sends the signed-in user's drafts. A call during a running sync queues one more pass. */
export function syncDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {apiClient}) => {
    dispatch(syncRequested());
    if (getState().drafts.isSyncRunning) {
      return;
    }
    try {
      while (getState().drafts.isSyncRequested) {
        dispatch(syncPassStarted());
        const {token, userId} = getState().session;
        if (token !== null && userId !== null) {
          const {serverUrl} = apiClient.getConnection();
          await dispatch(runSyncPass({serverUrl, userId, token}));
        }
      }
    } finally {
      dispatch(syncStopped());
    }
  };
}
