import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ApiError} from '../api';
import type {StoredDraft} from '../services/draftStorage';
import {sessionEnded} from './sessionSlice';

/**
 * - waiting: queued, or between two attempts
 * - uploading: an attempt is running
 * - failed: the retries ran out; the next sync tries again
 * - refused: the server will not accept it unchanged
 * - synced: submitted, and kept until the home screen's data includes it
 */
export type DraftStatus =
  'waiting' | 'uploading' | 'failed' | 'refused' | 'synced';

export interface Draft extends StoredDraft {
  status: DraftStatus;
  /** Why the last attempt failed. */
  error: ApiError | null;
}

interface DraftsState {
  /** The signed-in user's drafts in all their businesses, oldest first. */
  items: Draft[];
  unreadableCount: number;
  /** Drafts that are open in a form or being changed in storage. Sync skips them. */
  lockedIds: string[];
  isSyncRunning: boolean;
  isSyncRequested: boolean;
}

const initialState: DraftsState = {
  items: [],
  unreadableCount: 0,
  lockedIds: [],
  isSyncRunning: false,
  isSyncRequested: false,
};

function toDraft(stored: StoredDraft): Draft {
  const status = stored.refusal ? 'refused' : 'waiting';
  return {...stored, status, error: stored.refusal};
}

/** A draft is read-only while the server may already hold it as an expense. */
export function isDraftEditable({status, isSubmitUnanswered}: Draft): boolean {
  return status !== 'uploading' && status !== 'synced' && !isSubmitUnanswered;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsLoaded(
      state,
      {
        payload,
      }: PayloadAction<{drafts: StoredDraft[]; unreadableCount: number}>,
    ) {
      const knownIds = new Set(state.items.map(({id}) => id));
      const newDrafts = payload.drafts.filter(({id}) => !knownIds.has(id));
      state.items.push(...newDrafts.map(toDraft));
      state.items.sort((a, b) => a.createdAt - b.createdAt);
      state.unreadableCount = payload.unreadableCount;
    },
    draftSaved(state, {payload}: PayloadAction<StoredDraft>) {
      const index = state.items.findIndex(({id}) => id === payload.id);
      state.items[index === -1 ? state.items.length : index] = toDraft(payload);
    },
    draftChanged(
      state,
      {payload}: PayloadAction<Pick<Draft, 'id'> & Partial<Draft>>,
    ) {
      const draft = state.items.find(({id}) => id === payload.id);
      if (draft) {
        Object.assign(draft, payload);
      }
    },
    draftRemoved(state, {payload: draftId}: PayloadAction<string>) {
      state.items = state.items.filter(({id}) => id !== draftId);
    },
    draftLocked(state, {payload: draftId}: PayloadAction<string>) {
      state.lockedIds.push(draftId);
    },
    draftUnlocked(state, {payload: draftId}: PayloadAction<string>) {
      // A form and its save each hold a lock, so only one entry is removed.
      const index = state.lockedIds.indexOf(draftId);
      state.lockedIds = state.lockedIds.filter((_id, i) => i !== index);
    },
    syncRequested(state) {
      state.isSyncRequested = true;
    },
    syncPassStarted(state) {
      state.isSyncRunning = true;
      state.isSyncRequested = false;
    },
    syncStopped(state) {
      state.isSyncRunning = false;
    },
  },
  extraReducers: builder => {
    // The running loop outlives the session until its request returns.
    builder.addCase(sessionEnded, ({isSyncRunning}) => ({
      ...initialState,
      isSyncRunning,
    }));
  },
});

export const {
  draftsLoaded,
  draftSaved,
  draftChanged,
  draftRemoved,
  draftLocked,
  draftUnlocked,
  syncRequested,
  syncPassStarted,
  syncStopped,
} = draftsSlice.actions;
