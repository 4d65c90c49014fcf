import {api} from '../api';
import {reportIfRejected} from '../services/errorReporting';
import {deleteHomeSnapshot} from '../services/homeSnapshotStorage';
import {deleteInterruptedForm} from '../services/interruptedFormStorage';
import {deletePendingEmail} from '../services/pendingSignInStorage';
import {loadPreferences} from '../services/preferencesStorage';
import {addRevocation} from '../services/revocationStorage';
import {
  deleteSession,
  loadSession,
  saveSession,
} from '../services/sessionStorage';
import {restoreDrafts} from './draftThunks';
import {restoreHomeSnapshot} from './homeSnapshot';
import {preferencesChanged} from './preferencesSlice';
import {waitForRunningQueries} from './queryThunks';
import {revokeSession} from './revocationThunks';
import type {AppThunk} from './rootReducer';
import {
  findMembership,
  organizationSelected,
  sessionEnded,
  sessionStarted,
} from './sessionSlice';

/** Loads what the last run stored. It sends no request, so it also completes offline. */
export function restoreStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform, apiClient}) => {
    const {crashReporter, keyValueStorage, secureStorage} = platform;
    const [preferences, session] = await Promise.all([
      reportIfRejected(crashReporter, loadPreferences(keyValueStorage)),
      reportIfRejected(crashReporter, loadSession(secureStorage)),
    ]);
    dispatch(preferencesChanged(preferences ?? {}));
    // The iOS keychain outlives a reinstall, which resets the server address.
    if (session?.serverUrl !== apiClient.getConnection().serverUrl) {
      return;
    }
    const {token, userId, organizationId} = session;
    dispatch(sessionStarted({token, userId, organizationId}));
    await Promise.all([
      reportIfRejected(crashReporter, dispatch(restoreHomeSnapshot())),
      reportIfRejected(crashReporter, dispatch(restoreDrafts())),
    ]);
  };
}

export function signIn(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform, apiClient}) => {
    await saveSession(platform.secureStorage, {
      token,
      serverUrl: apiClient.getConnection().serverUrl,
      userId: null,
      organizationId: null,
    });
    dispatch(sessionStarted({token}));
    await reportIfRejected(
      platform.crashReporter,
      deletePendingEmail(platform.keyValueStorage),
    );
  };
}

/** Removes everything of the user from this phone, except their drafts. */
export function clearSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform}) => {
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    dispatch(preferencesChanged({lastExpense: null}));
    await Promise.all(
      [
        deleteSession(platform.secureStorage),
        deleteHomeSnapshot(platform.keyValueStorage),
        deleteInterruptedForm(platform.keyValueStorage),
        platform.photoLoader.clearCache(),
        platform.files.clearExports(),
        platform.systemAlerts.dismissAll(),
      ].map(operation => reportIfRejected(platform.crashReporter, operation)),
    );
  };
}

/** Signs out at once. Offline, the session is revoked when the connection returns. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform, apiClient}) => {
    const {token, serverUrl} = apiClient.getConnection();
    if (token === null) {
      return;
    }
    await Promise.all([
      reportIfRejected(
        platform.crashReporter,
        addRevocation(platform.secureStorage, {token, serverUrl}),
      ),
      dispatch(clearSession()),
    ]);
    await dispatch(revokeSession({token, serverUrl}));
  };
}

/** Shows another business. Rejects with an `ApiError` when a new membership cannot be loaded. */
export function switchBusiness(
  organizationId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!findMembership(getState().session.account, organizationId)) {
      await dispatch(waitForRunningQueries());
      await dispatch(
        api.endpoints.getAccount.initiate(undefined, {subscribe: false}),
      ).unwrap();
    }
    if (findMembership(getState().session.account, organizationId)) {
      dispatch(organizationSelected(organizationId));
    }
  };
}
