import {useCallback} from 'react';

import {syncDrafts} from '../store/draftSync';
import {refreshServerData, waitForRunningQueries} from '../store/queryThunks';
import {useAppDispatch} from './useStore';

/** Returns the function that fetches everything on screen again, and sends waiting drafts. */
export function useRefresh(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    dispatch(refreshServerData());
    dispatch(syncDrafts());
    return dispatch(waitForRunningQueries());
  }, [dispatch]);
}
