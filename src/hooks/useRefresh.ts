import {useCallback, useState} from 'react';

import {syncDrafts} from '../store/draftSync';
import {refreshServerData, waitForRunningQueries} from '../store/queryThunks';
import {useAppDispatch} from './useStore';

/** Pull to refresh: fetches everything on screen again, and sends waiting drafts. */
export function useRefresh(): {
  isRefreshing: boolean;
  refresh(): Promise<void>;
} {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    dispatch(refreshServerData());
    dispatch(syncDrafts());
    await dispatch(waitForRunningQueries());
    setIsRefreshing(false);
  }, [dispatch]);
  return {isRefreshing, refresh};
}
