import axios, {type AxiosAdapter, type AxiosRequestConfig} from 'axios';

import type {DownloadRequest} from '../platform/files';
import {LocalError, toApiError, type ApiError} from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

/** Where a request goes, and on whose behalf. */
export interface Connection {
  serverUrl: string;
  token: string | null;
  organizationId: string | null;
}

interface ApiClientOptions {
  httpAdapter: AxiosAdapter;
  getConnection(): Connection;
  onError(error: ApiError, connection: Connection): void;
}

interface FileRequest {
  url: string;
  params?: object;
  fileName: string;
}

export interface ApiClient {
  getConnection(): Connection;
  /** Resolves to the response body. `connection` defaults to the current one. */
  request<Body>(
    config: AxiosRequestConfig,
    connection?: Connection,
  ): Promise<Body>;
  /** Runs a platform download with the current connection, and resolves to the file's URI. */
  download(
    request: FileRequest,
    downloadFile: (request: DownloadRequest) => Promise<string>,
  ): Promise<string>;
}

function createHeaders({
  token,
  organizationId,
}: Connection): Record<string, string> {
  return {
    ...(token && {Authorization: `Bearer ${token}`}),
    ...(organizationId && {'X-Organization-Id': organizationId}),
  };
}

export function createApiClient({
  httpAdapter,
  getConnection,
  onError,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // Serializes an array as `status=a&status=b`.
    paramsSerializer: {indexes: null},
  });

  return {
    getConnection,

    async request<Body>(
      config: AxiosRequestConfig,
      connection = getConnection(),
    ): Promise<Body> {
      try {
        const response = await http.request<Body>({
          ...config,
          baseURL: connection.serverUrl,
          headers: {...config.headers, ...createHeaders(connection)},
        });
        // A Wi-Fi portal or a wrong server address answers 200 with a web page.
        if (String(response.headers['content-type']).startsWith('text/html')) {
          throw new LocalError('unexpected_response');
        }
        return response.data;
      } catch (error) {
        onError(toApiError(error), connection);
        throw error;
      }
    },

    async download({url, params, fileName}, downloadFile) {
      const connection = getConnection();
      try {
        return await downloadFile({
          url: http.getUri({baseURL: connection.serverUrl, url, params}),
          headers: createHeaders(connection),
          fileName,
        });
      } catch (error) {
        onError(toApiError(error), connection);
        throw error;
      }
    },
  };
}
