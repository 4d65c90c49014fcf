import {configureStore, type Store} from '@reduxjs/toolkit';

import {api, type ApiError} from '../api';
import {createApiClient, type Connection} from '../api/client';
import type {Platform} from '../platform';
import {createListeners} from './listeners';
import {
  rootReducer,
  type AppDispatch,
  type Dependencies,
  type RootState,
} from './rootReducer';
import {selectServerUrl} from './selectors';
import {clearSession} from './sessionThunks';

const STALE_MEMBERSHIP_CODES = [
  'plan_expired',
  'member_inactive',
  'not_a_member',
  'business_closing',
];

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createStore(platform: Platform): AppStore {
  function getConnection(): Connection {
    const state = store.getState();
    const {token, organizationId} = state.session;
    const serverUrl = selectServerUrl(state, platform.appInfo);
    return {serverUrl, token, organizationId};
  }

  function handleApiError({status, code}: ApiError, {token}: Connection): void {
    if (token === null || token !== store.getState().session.token) {
      return;
    }
    if (status === 401) {
      store.dispatch(clearSession());
    } else if (STALE_MEMBERSHIP_CODES.includes(code)) {
      store.dispatch(api.util.invalidateTags(['Account']));
    }
  }

  const dependencies: Dependencies = {
    platform,
    apiClient: createApiClient({
      httpAdapter: platform.network.httpAdapter,
      getConnection,
      onError: handleApiError,
    }),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both development checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(dependencies))
        .concat(api.middleware),
  });
  return store;
}
