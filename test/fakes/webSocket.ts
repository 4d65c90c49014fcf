type Listener = (event: object) => void;

/** The client side of a socket, with methods that act as the server. */
export class FakeWebSocket {
  readonly sentMessages: unknown[] = [];
  readyState = 0;
  onopen: Listener | null = null;
  onmessage: Listener | null = null;
  onerror: Listener | null = null;
  onclose: Listener | null = null;

  constructor(readonly url: string) {}

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.emitClose(1000);
  }

  /** Opens the connection and accepts the client's credentials. */
  emitReady() {
    this.emitOpen();
    this.emitMessage({event: 'ready'});
  }

  emitOpen() {
    this.readyState = 1;
    this.onopen?.({});
  }

  emitMessage(message: object) {
    this.onmessage?.({data: JSON.stringify(message)});
  }

  emitClose(code = 1006) {
    if (this.readyState !== 3) {
      this.readyState = 3;
      this.onclose?.({code});
    }
  }
}
