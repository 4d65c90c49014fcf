import {AxiosError, isAxiosError} from 'axios';

import {DownloadError} from '../platform/files';
import type {FieldError} from './generated';

/** The one shape of a failed request. It is serializable, so the store can hold it. */
export interface ApiError {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  code: string;
  /** Error code by field name. */
  fieldErrors: Record<string, string>;
}

/** A failure that the app detects itself, with a `code` from the `errors` namespace. */
export class LocalError extends Error {
  constructor(readonly code: string) {
    super(`Operation failed with code ${code}`);
  }
}

export function createApiError(
  code: string,
  status: number | null = null,
): ApiError {
  return {status, code, fieldErrors: {}};
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isApiError(value: unknown): value is ApiError {
  return isObject(value) && 'code' in value && 'fieldErrors' in value;
}

const CODE_BY_STATUS: Record<number, string> = {
  401: 'invalid_session',
  402: 'plan_expired',
  404: 'not_found',
  413: 'body_too_large',
  429: 'rate_limited',
};

/** Describes a response that has no error body of ours, such as a proxy's page. */
function describeStatus(status: number): ApiError {
  const defaultCode =
    status >= 500 ? 'service_unavailable' : 'unexpected_response';
  return createApiError(CODE_BY_STATUS[status] ?? defaultCode, status);
}

/** A request for a file receives its JSON error body as bytes. Codes are ASCII. */
function decodeErrorBody(content: ArrayBuffer): unknown {
  const characters = Array.from(new Uint8Array(content), byte =>
    String.fromCharCode(byte),
  );
  try {
    return JSON.parse(characters.join(''));
  } catch {
    return null;
  }
}

function describeResponse(status: number, data: unknown): ApiError {
  const body = data instanceof ArrayBuffer ? decodeErrorBody(data) : data;
  if (!isObject(body) || typeof body.code !== 'string') {
    return describeStatus(status);
  }
  const fieldErrors = (body.field_errors ?? []) as FieldError[];
  const entries = fieldErrors.map(({field, code}) => [field, code]);
  return {status, code: body.code, fieldErrors: Object.fromEntries(entries)};
}

/** Normalizes anything that a request or `unwrap()` rejects with. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (error instanceof LocalError) {
    return createApiError(error.code);
  }
  if (error instanceof DownloadError) {
    return describeStatus(error.status);
  }
  if (!isAxiosError(error)) {
    return createApiError('unknown');
  }
  if (error.response) {
    return describeResponse(error.response.status, error.response.data);
  }
  return createApiError(
    error.code === AxiosError.ECONNABORTED ? 'timeout' : 'network',
  );
}
