import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';

import {api} from '../api';
import {i18n} from '../i18n';
import {reportError} from '../services/errorReporting';
import {savePreferences} from '../services/preferencesStorage';
import {saveSession} from '../services/sessionStorage';
import {draftUnlocked} from './draftsSlice';
import {syncDrafts} from './draftSync';
import {restoreDrafts} from './draftThunks';
import {isHomeDataFulfilled, storeHomeSnapshot} from './homeSnapshot';
import {preferencesChanged} from './preferencesSlice';
import {refreshServerData} from './queryThunks';
import {revokePendingSessions} from './revocationThunks';
import type {AppDispatch, Dependencies, RootState} from './rootReducer';
import {selectLanguage} from './selectors';
import {sessionStarted} from './sessionSlice';

/** The side effects of state changes: storage writes, refreshes and sync triggers. */
export function createListeners({
  platform,
  apiClient,
}: Dependencies): Middleware {
  const {middleware, startListening} = createListenerMiddleware<
    RootState,
    AppDispatch
  >({onError: error => reportError(platform.crashReporter, error)});

  startListening({
    actionCreator: preferencesChanged,
    effect: (_action, {getState}) =>
      savePreferences(platform.keyValueStorage, getState().preferences),
  });

  startListening({
    predicate: (action, {session}, {session: previous}) =>
      !sessionStarted.match(action) &&
      (session.userId !== previous.userId ||
        session.organizationId !== previous.organizationId),
    effect: async (_action, {dispatch, getState, getOriginalState}) => {
      const previous = getOriginalState().session;
      const {token, userId, organizationId} = getState().session;
      if (token === null) {
        return;
      }
      if (previous.organizationId !== null) {
        dispatch(api.util.resetApiState());
      }
      const {serverUrl} = apiClient.getConnection();
      await Promise.all([
        saveSession(platform.secureStorage, {
          token,
          serverUrl,
          userId,
          organizationId,
        }),
        userId !== previous.userId && dispatch(restoreDrafts()),
      ]);
    },
  });

  startListening({
    predicate: isHomeDataFulfilled,
    effect: (_action, {dispatch}) => dispatch(storeHomeSnapshot()),
  });

  startListening({
    predicate: (_action, {connectivity}, previous) =>
      connectivity.resumeCount !== previous.connectivity.resumeCount,
    effect: (_action, {dispatch}) => {
      dispatch(refreshServerData());
      dispatch(revokePendingSessions());
      return dispatch(syncDrafts());
    },
  });

  startListening({
    actionCreator: draftUnlocked,
    effect: (_action, {dispatch}) => dispatch(syncDrafts()),
  });

  startListening({
    predicate: (action, state, previous) =>
      preferencesChanged.match(action) ||
      selectLanguage(state) !== selectLanguage(previous),
    effect: async (_action, {getState}) => {
      const language = selectLanguage(getState());
      if (language !== i18n.language) {
        await i18n.changeLanguage(language);
      }
    },
  });

  // The server writes e-mails in the account's language.
  startListening({
    predicate: (action, {preferences, session}, previous) =>
      session.account !== null &&
      preferences.language !== null &&
      (preferences.language !== previous.preferences.language ||
        (api.endpoints.getAccount.matchFulfilled(action) &&
          preferences.language !== session.account.language)),
    effect: async (_action, {getState}) => {
      const {language} = getState().preferences;
      // After a failure, the next `GET /me` shows the mismatch and repeats this.
      await Promise.allSettled([
        apiClient.request({method: 'PATCH', url: '/me', data: {language}}),
      ]);
    },
  });

  return middleware;
}
