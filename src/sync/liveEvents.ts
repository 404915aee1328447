import {createRetryingTask, type RetryingTask} from './retryingTask';

/** Spreads the reconnections that follow a server restart. */
const RECONNECT_WINDOW_MS = 3_000;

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
  let socket: WebSocket | null = null;

  /** Resolves when the server has accepted the token, and rejects when the socket closes first. */
  function connect(): Promise<void> {
    return new Promise((resolve, reject) => {
      const opening = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
      socket = opening;
      opening.onopen = () => opening.send(JSON.stringify({token}));
      opening.onmessage = message => {
        resolve();
        onEvent(JSON.parse(message.data).topic);
      };
      opening.onclose = event => {
        socket = null;
        reject(new Error(`The event socket closed with code ${event.code}.`));
        onDisconnect();
        task.request(RECONNECT_WINDOW_MS * Math.random());
      };
    });
  }

  const task = createRetryingTask(async () => (socket ? undefined : connect()), signal);
  signal.addEventListener('abort', () => socket?.close());
  return task;
}
