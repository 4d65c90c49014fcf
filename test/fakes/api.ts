import axios, {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {URL as NodeUrl} from 'node:url';

import {matchRoute} from '../support/matchRoute';

export interface RecordedRequest {
  method: string;
  path: string;
  origin: string;
  query: URLSearchParams;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  /** Parsed JSON, or the `FormData` of an upload. */
  body: ReturnType<typeof JSON.parse>;
}

type RouteRequest = RecordedRequest & {params: Record<string, string>};
type Handler = (request: RouteRequest) => unknown;
export type Reply = Handler | object | null;

class ErrorReply {
  constructor(
    readonly status: number,
    readonly body: object,
  ) {}
}

class TransportFailure {
  constructor(readonly code: string) {}
}

export function createErrorReply(status: number, code: string, extra = {}) {
  return new ErrorReply(status, {code, detail: code, ...extra});
}

export const NETWORK_ERROR = new TransportFailure(AxiosError.ERR_NETWORK);
export const TIMEOUT = new TransportFailure(AxiosError.ECONNABORTED);

/** A reply that stays pending until the test calls `resolve`. */
export function createDeferredReply() {
  let resolve!: (reply: unknown) => void;
  const reply = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return {reply, resolve};
}

const unhandledRoutes: string[] = [];

export function takeUnhandledRoutes() {
  return unhandledRoutes.splice(0);
}

function parseRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  const url = new NodeUrl(axios.getUri(config));
  const headers = Object.entries(config.headers.toJSON(true));
  return {
    method: String(config.method).toUpperCase(),
    path: url.pathname,
    origin: url.origin,
    query: url.searchParams,
    headers: Object.fromEntries(
      headers.map(([name, value]) => [name.toLowerCase(), String(value)]),
    ),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Serializes JSON, because Redux freezes what it stores. */
function encodeBody(body: unknown, {responseType}: InternalAxiosRequestConfig) {
  if (body instanceof ArrayBuffer) {
    return body;
  }
  const json = JSON.stringify(body);
  return responseType === 'arraybuffer'
    ? Uint8Array.from(Buffer.from(json)).buffer
    : json;
}

function settleReply(config: InternalAxiosRequestConfig, reply: unknown) {
  if (config.signal?.aborted) {
    throw new CanceledError();
  }
  if (reply instanceof TransportFailure) {
    throw new AxiosError(reply.code, reply.code, config, {});
  }
  const {status, body} =
    reply instanceof ErrorReply ? reply : {status: 200, body: reply};
  const response: AxiosResponse = {
    status,
    statusText: '',
    headers: {},
    config,
    data: encodeBody(body, config),
  };
  if (config.validateStatus?.(status) === false) {
    const code = AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(`HTTP status ${status}`, code, config, {}, response);
  }
  return response;
}

/** An in-memory HTTP server behind an axios adapter. */
export class FakeApi {
  readonly requests: RecordedRequest[] = [];
  /** While false, every request fails with a network error and is not recorded. */
  isReachable = true;
  private handlers: {route: string; reply: Reply}[] = [];
  private singleUseHandlers: {route: string; reply: Reply}[] = [];

  /** The latest registration that matches a request answers it. */
  on(route: string, reply: Reply) {
    this.handlers.unshift({route, reply});
    return this;
  }

  /** Registers a reply that any other registration overrides. */
  addDefault(route: string, reply: Reply) {
    this.handlers.push({route, reply});
    return this;
  }

  /** Queues a reply for one request, ahead of those registered with `on`. */
  once(route: string, reply: Reply) {
    this.singleUseHandlers.push({route, reply});
    return this;
  }

  getRequests(route: string) {
    return this.requests.filter(request => matchRoute(route, request));
  }

  readonly adapter: AxiosAdapter = async config => {
    const reply = this.isReachable
      ? this.dispatchRequest(parseRequest(config))
      : NETWORK_ERROR;
    return settleReply(config, await reply);
  };

  private dispatchRequest(request: RecordedRequest) {
    this.requests.push(request);
    const handler = [...this.singleUseHandlers, ...this.handlers].find(
      ({route}) => matchRoute(route, request),
    );
    if (!handler) {
      unhandledRoutes.push(`${request.method} ${request.path}`);
      return createErrorReply(501, 'unhandled_route');
    }
    this.singleUseHandlers = this.singleUseHandlers.filter(
      candidate => candidate !== handler,
    );
    return typeof handler.reply === 'function'
      ? handler.reply({...request, params: matchRoute(handler.route, request)!})
      : handler.reply;
  }
}
