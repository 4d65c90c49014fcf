import type {AxiosAdapter} from 'axios';

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface Network {
  httpAdapter: AxiosAdapter;
  createWebSocket(url: string): WebSocket;
}
