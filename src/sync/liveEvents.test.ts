import {createLiveEventTask} from './liveEvents';

/** A socket that reports nothing by itself, not even its own closing. */
class SilentSocket {
  onmessage: ((message: {data: string}) => void) | null = null;
  close = jest.fn();

  receive(topic: string): void {
    this.onmessage?.({data: JSON.stringify({topic})});
  }
}

async function startEventTask() {
  const sockets: SilentSocket[] = [];
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => {
    sockets.push(new SilentSocket());
    return sockets.at(-1) as unknown as WebSocket;
  });
  const controller = new AbortController();
  const onEvent = jest.fn();
  createLiveEventTask({
    apiUrl: 'https://api.example.com',
    token: 'token-1',
    signal: controller.signal,
    onEvent,
    onDisconnect: jest.fn(),
  }).request();
  await jest.advanceTimersByTimeAsync(0);
  return {sockets, controller, onEvent};
}

beforeEach(() => jest.useFakeTimers());

it('replaces an open socket that has gone silent', async () => {
  const {sockets} = await startEventTask();
  sockets[0]!.receive('ready');

  await jest.advanceTimersByTimeAsync(65_000);

  expect(sockets.map(socket => socket.close.mock.calls.length)).toEqual([1, 0]);
});

it('replaces a socket that never opens', async () => {
  const {sockets} = await startEventTask();

  await jest.advanceTimersByTimeAsync(65_000);

  expect(sockets).toHaveLength(2);
});

it('keeps a socket that receives heartbeats, without reporting them', async () => {
  const {sockets, onEvent} = await startEventTask();

  for (let index = 0; index < 5; index++) {
    await jest.advanceTimersByTimeAsync(25_000);
    sockets[0]!.receive('heartbeat');
  }

  expect(sockets).toHaveLength(1);
  expect(onEvent).not.toHaveBeenCalled();
});

it('closes the socket for good when the session ends', async () => {
  const {sockets, controller} = await startEventTask();

  controller.abort();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets.map(socket => socket.close.mock.calls.length)).toEqual([1]);
});
