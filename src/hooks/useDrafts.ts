import {useEffect, useMemo, useState} from 'react';

import type {Category} from '../api';
import {usePlatform} from '../platform/PlatformContext';
import {getPhotoFileName} from '../services/draftStorage';
import {reportIfRejected} from '../services/errorReporting';
import {
  selectBalanceAfterSync,
  selectUnlistedDrafts,
} from '../store/draftSelectors';
import {draftLocked, draftUnlocked, type Draft} from '../store/draftsSlice';
import {
  discardDraft,
  retryDraft,
  saveDraft,
  type DraftInput,
  type DraftPhoto,
} from '../store/draftThunks';
import {selectMembership} from '../store/selectors';
import type {Paise} from '../utils';
import {useAppDispatch, useAppSelector} from './useStore';

/** The selected business's drafts that the employee's timeline does not list yet, newest first. */
export function useDrafts(): Draft[] {
  return useAppSelector(selectUnlistedDrafts);
}

export function useUnsentDraftCount(): number {
  return useDrafts().filter(({status}) => status !== 'synced').length;
}

/** Stored drafts that this version of the app cannot read. They are kept. */
export function useUnreadableDraftCount(): number {
  return useAppSelector(state => state.drafts.unreadableCount);
}

/** Undefined until a balance is known. A form passes its own draft as `excludedDraftId`. */
export function useBalanceAfterSync(
  excludedDraftId?: string,
): Paise | undefined {
  return useAppSelector(state =>
    selectBalanceAfterSync(state, excludedDraftId),
  );
}

interface DraftActions {
  saveDraft(input: DraftInput): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
  retryDraft(draftId: string): void;
}

export function useDraftActions(): DraftActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      saveDraft: input => dispatch(saveDraft(input)),
      discardDraft: draftId => dispatch(discardDraft(draftId)),
      retryDraft: draftId => dispatch(retryDraft(draftId)),
    }),
    [dispatch],
  );
}

/** Returns the draft, and keeps sync from sending it while the caller is mounted. */
export function useDraftForEditing(draftId: string): Draft | undefined {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(draftLocked(draftId));
    return () => {
      dispatch(draftUnlocked(draftId));
    };
  }, [dispatch, draftId]);
  return useAppSelector(state =>
    state.drafts.items.find(({id}) => id === draftId),
  );
}

/** Undefined while loading. A photo whose file is missing is left out. */
export function useDraftPhotos(
  draft: Draft | undefined,
): DraftPhoto[] | undefined {
  const {files, crashReporter} = usePlatform();
  const photoIds = draft?.photoIds;
  const [loaded, setLoaded] = useState<{
    photoIds: string[];
    photos: DraftPhoto[];
  }>();

  useEffect(() => {
    if (!photoIds) {
      return;
    }
    let isCurrent = true;
    const lookups = photoIds.map(async id => {
      const lookup = files.getDocumentUri(getPhotoFileName(id));
      const uri = await reportIfRejected(crashReporter, lookup);
      return uri === null ? [] : [{id, uri}];
    });
    Promise.all(lookups).then(photos => {
      if (isCurrent) {
        setLoaded({photoIds, photos: photos.flat()});
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [files, crashReporter, photoIds]);

  return loaded?.photoIds === photoIds ? loaded?.photos : undefined;
}

/** The category and site of this member's last expense on this phone. */
export function useLastExpenseChoices(): {
  category: Category;
  siteId: string | null;
} | null {
  return useAppSelector(state => {
    const {lastExpense} = state.preferences;
    return lastExpense?.memberId === selectMembership(state)?.id
      ? lastExpense
      : null;
  });
}
