import type {AppThunk} from './rootReducer';

/** Resolves to whether the API answers at `serverUrl`. The request carries no token. */
export function isServerReachable(
  serverUrl: string,
): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, {apiClient}) =>
    apiClient
      .request<{status?: string} | null>(
        {url: '/health'},
        {serverUrl, token: null, organizationId: null},
      )
      .then(
        body => body?.status === 'ok',
        () => false,
      );
}
