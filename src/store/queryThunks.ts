import {api} from '../api';
import type {AppThunk} from './rootReducer';

/** Fetches every query on screen again. Offline, it would only discard cached data. */
export function refreshServerData(): AppThunk {
  return (dispatch, getState) => {
    if (getState().connectivity.isOnline) {
      dispatch(api.util.invalidateTags(['ServerData']));
    }
  };
}

/** After this, a query's result is newer than any write that preceded the call. */
export function waitForRunningQueries(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
