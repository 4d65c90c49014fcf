import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';

import type {ApiClient} from './client';
import {createApiError, toApiError, type ApiError} from './errors';

interface RequestArguments {
  url: string;
  method?: string;
  body?: unknown;
  params?: object;
}

const sendRequest: BaseQueryFn<RequestArguments, unknown, ApiError> = async (
  {url, method, body, params},
  {extra, signal, type},
) => {
  const {apiClient} = extra as {apiClient: ApiClient};
  const {token} = apiClient.getConnection();
  try {
    const data = await apiClient.request({
      url,
      method,
      params,
      signal,
      data: body,
    });
    // One user's late response must not reach the next user's store.
    if (type === 'query' && token !== apiClient.getConnection().token) {
      return {error: createApiError('invalid_session')};
    }
    return {data: data ?? null};
  } catch (error) {
    return {error: toApiError(error)};
  }
};

/**
 * Almost every write changes a balance, a list and a badge together, so all
 * queries share the tag `ServerData`. Only queries on screen are fetched again.
 */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ['ServerData', 'Account'],
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
