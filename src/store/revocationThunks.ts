import {toApiError} from '../api';
import {reportIfRejected} from '../services/errorReporting';
import {
  loadRevocations,
  removeRevocation,
  type PendingRevocation,
} from '../services/revocationStorage';
import type {AppThunk} from './rootReducer';

/** Never rejects. After a failure the revocation stays stored for the next attempt. */
export function revokeSession({
  token,
  serverUrl,
}: PendingRevocation): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {platform, apiClient}) => {
    const isRevoked = await apiClient
      .request(
        {method: 'POST', url: '/auth/logout'},
        {serverUrl, token, organizationId: null},
      )
      .then(
        () => true,
        error => toApiError(error).status === 401,
      );
    if (isRevoked) {
      await reportIfRejected(
        platform.crashReporter,
        removeRevocation(platform.secureStorage, token),
      );
    }
  };
}

/** Completes the sign-outs that could not reach their server. */
export function revokePendingSessions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform}) => {
    const revocations = await reportIfRejected(
      platform.crashReporter,
      loadRevocations(platform.secureStorage),
    );
    await Promise.all(
      (revocations ?? []).map(revocation =>
        dispatch(revokeSession(revocation)),
      ),
    );
  };
}
