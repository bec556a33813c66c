import type {
  WebSocketAdapter,
  WebSocketConnection,
  WebSocketHandlers,
} from '../adapters/webSocket';

class FakeWebSocketConnection implements WebSocketConnection {
  readonly sentFrames: unknown[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    private readonly handlers: WebSocketHandlers,
  ) {}

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  /** Completes the handshake as the server does. */
  accept() {
    this.handlers.onOpen();
    this.receiveFrame({ type: 'ready' });
  }

  receiveFrame(frame: unknown) {
    if (!this.isClosed) this.handlers.onMessage(JSON.stringify(frame));
  }

  closeFromServer(code: number) {
    if (!this.isClosed) this.handlers.onClose(code);
    this.isClosed = true;
  }
}

export class FakeWebSocketAdapter implements WebSocketAdapter {
  readonly connections: FakeWebSocketConnection[] = [];

  connect(url: string, handlers: WebSocketHandlers) {
    const connection = new FakeWebSocketConnection(url, handlers);
    this.connections.push(connection);
    return connection;
  }

  getLatestConnection() {
    const connection = this.connections.at(-1);
    if (!connection) throw new Error('No WebSocket connection has been opened');
    return connection;
  }
}
