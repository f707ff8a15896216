import { getApiUrl } from './client';

export const READY_TOPIC = 'ready';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveEventHandlers {
  /** Receives an OpenAPI tag whose data changed, or READY_TOPIC after each connect. */
  onTopic(topic: string): void;
  onUnauthorized(): void;
}

/** Keeps a WebSocket open, reconnecting with backoff. Returns the function that closes it for good. */
export function connectLiveEvents(token: string, { onTopic, onUnauthorized }: LiveEventHandlers): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  function openSocket() {
    socket = new WebSocket(`${getApiUrl().replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(token);
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      onTopic(JSON.parse(data).topic);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        onUnauthorized();
        return;
      }
      // The jitter spreads out the phones that a server restart disconnected together.
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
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
