import {createRetryingTask, type RetryingTask} from './retryingTask';

/** Spreads the reconnections that follow a server restart. */
const RECONNECT_WINDOW_MS = 3_000;
/** Two missed heartbeats mean that the socket is half-open, as after a change of network. */
const SILENCE_TIMEOUT_MS = 60_000;

/** `ready` opens each connection. Any other topic names the data that changed. */
export type Topic =
  'ready' | 'records' | 'account' | 'links' | 'notes' | 'reports' | 'teams' | 'entitlement';

interface LiveEventOptions {
  apiUrl: string;
  token: string;
  signal: AbortSignal;
  onEvent: (topic: Topic) => void;
  onDisconnect: () => void;
}

/**
 * Returns a task that opens the event socket unless it is open, and reopens it after it closes.
 * The token travels in the first message because URLs end up in proxy logs.
 */
export function createLiveEventTask(options: LiveEventOptions): RetryingTask {
  const {apiUrl, token, signal, onEvent, onDisconnect} = options;
  let closeSocket: (() => void) | null = null;

  /** Resolves when the server has accepted the token, and rejects when the socket closes first. */
  function connect(): Promise<void> {
    return new Promise((resolve, reject) => {
      const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
      let silenceTimer = setTimeout(close, SILENCE_TIMEOUT_MS);

      // Does not wait for the close event, which a half-open socket may never fire.
      function close(): void {
        closeSocket = null;
        clearTimeout(silenceTimer);
        socket.onopen = socket.onmessage = socket.onerror = socket.onclose = null;
        socket.close();
        reject(new Error('The event socket closed before the server accepted the token.'));
        onDisconnect();
        task.request(RECONNECT_WINDOW_MS * Math.random());
      }

      closeSocket = socket.onerror = socket.onclose = close;
      socket.onopen = () => socket.send(JSON.stringify({token}));
      socket.onmessage = message => {
        clearTimeout(silenceTimer);
        silenceTimer = setTimeout(close, SILENCE_TIMEOUT_MS);
        resolve();
        const {topic} = JSON.parse(message.data);
        if (topic !== 'heartbeat') {
          onEvent(topic);
        }
      };
    });
  }

  const task = createRetryingTask(async () => (closeSocket ? undefined : connect()), signal);
  signal.addEventListener('abort', () => closeSocket?.());
  return task;
}
