import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WebSocketAdapter, WebSocketConnection } from '../../adapters/webSocket';
import type { Unsubscribe } from '../../types/subscription';
import type { TokenProvider } from '../api/client';

const frameSchema = z.object({
  type: z.enum(['ready', 'parcels', 'messages', 'project', 'team']),
  projectId: z.string().nullable().default(null),
});

/** "ready" follows every connect: events may have been missed, so subscribers refetch. */
export type LiveEvent = z.infer<typeof frameSchema>;

export type LiveUpdates = {
  store: StoreApi<{ isLive: boolean }>;
  subscribe(listener: (event: LiveEvent) => void): Unsubscribe;
  /** Connects as the signed-in member, replacing any open connection, and keeps reconnecting. */
  connect(): void;
  disconnect(): void;
};

type LiveUpdatesOptions = { apiUrl: string; webSocket: WebSocketAdapter; tokens: TokenProvider };

const UNAUTHORIZED_CLOSE_CODE = 4401;
const HANDSHAKE_TIMEOUT_MS = 15_000;
// The server pings every 20 s, so this is two missed pings.
const SILENCE_TIMEOUT_MS = 45_000;
const FIRST_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

function parseEvent(data: string): LiveEvent | null {
  try {
    return frameSchema.parse(JSON.parse(data));
  } catch {
    // A ping, or an event type that a newer server has added.
    return null;
  }
}

export function createLiveUpdates({ apiUrl, webSocket, tokens }: LiveUpdatesOptions): LiveUpdates {
  const url = `${apiUrl.replace(/^http/, 'ws')}/live`;
  const store = createStore(() => ({ isLive: false }));
  const listeners = new Set<(event: LiveEvent) => void>();
  let connection: WebSocketConnection | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let attemptId = 0;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    attemptId += 1;
    clearTimeout(timer);
    connection?.close();
    connection = null;
    store.setState({ isLive: false });
  }

  function scheduleReconnect(): void {
    disconnect();
    const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    restartTimer(connect, delayMs);
  }

  function handleMessage(data: string): void {
    restartTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
    const event = parseEvent(data);
    if (!event) return;
    if (event.type === 'ready') {
      failureCount = 0;
      store.setState({ isLive: true });
    }
    listeners.forEach((listener) => listener(event));
  }

  function openConnection(accessToken: string): void {
    restartTimer(scheduleReconnect, HANDSHAKE_TIMEOUT_MS);
    connection = webSocket.connect(url, {
      onOpen: () => connection?.send(JSON.stringify({ accessToken })),
      onMessage: handleMessage,
      onClose(code) {
        if (code === UNAUTHORIZED_CLOSE_CODE) tokens.discardAccessToken(accessToken);
        scheduleReconnect();
      },
    });
  }

  function connect(): void {
    disconnect();
    const memberUid = tokens.getMemberUid();
    if (memberUid === null) return;
    const currentAttemptId = attemptId;
    tokens.getAccessToken(memberUid).then(
      (accessToken) => currentAttemptId === attemptId && openConnection(accessToken),
      () => currentAttemptId === attemptId && scheduleReconnect(),
    );
  }

  return {
    store,
    connect,
    disconnect,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
