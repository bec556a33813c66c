export type WebSocketHandlers = {
  onOpen(): void;
  onMessage(data: string): void;
  /** Also called when the connection attempt fails. */
  onClose(code: number): void;
};

export type WebSocketConnection = {
  send(data: string): void;
  /** Closes the connection without calling any further handler. */
  close(): void;
};

export type WebSocketAdapter = {
  connect(url: string, handlers: WebSocketHandlers): WebSocketConnection;
};

export const nativeWebSocketAdapter: WebSocketAdapter = {
  connect(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = (event) => handlers.onMessage(String(event.data));
    socket.onclose = (event) => handlers.onClose(event.code);
    return {
      send: (data) => socket.send(data),
      close() {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      },
    };
  },
};
