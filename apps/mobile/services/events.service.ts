import type { ServerEvent } from '@/types/api';

import { getServices } from './registry';

type ServerEventType = ServerEvent['type'];

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

const subscriptions = new Set<{ type: ServerEventType; listener: () => void }>();

/**
 * Calls `listener` for each server event of `type`, and returns the function that unsubscribes.
 * `ready` arrives after every connection; events sent while disconnected are not replayed.
 */
export function onServerEvent(type: ServerEventType, listener: () => void): () => void {
  const subscription = { type, listener };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
}

function emitServerEvent(event: ServerEvent): void {
  for (const { type, listener } of subscriptions) {
    if (type === event.type) {
      listener();
    }
  }
}

/** Exponential backoff. The jitter spreads out clients that one server restart disconnects. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps one WebSocket open to the server, and returns the function that closes it.
 * When the server refuses `token`, it calls `onUnauthorized` and does not reconnect.
 */
export function connectToServerEvents(token: string, onUnauthorized: () => void): () => void {
  const url = getServices().apiUrl.replace(/^http/, 'ws').replace(/\/?$/, '/events');
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(url);
    // The token travels in the first message because proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (message) => {
      failureCount = 0;
      emitServerEvent(JSON.parse(message.data));
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        onUnauthorized();
        return;
      }
      reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  openSocket();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
