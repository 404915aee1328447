import {createRetryingTask, getRetryDelay} from './retryingTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('doubles the retry delay up to a minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  expect([1, 2, 3, 20].map(getRetryDelay)).toEqual([1000, 2000, 4000, 60_000]);
  jest.mocked(Math.random).mockRestore();
});

it('retries until a run succeeds', async () => {
  const run = jest.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  createRetryingTask(run, new AbortController().signal).request();

  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(3);
});

it('runs once more when requested during a run', async () => {
  const run = jest.fn().mockImplementationOnce(async () => {
    task.request();
    task.request();
  });
  const task = createRetryingTask(run, new AbortController().signal);
  task.request();

  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(2);
});

it('does not run after the signal aborts', async () => {
  const run = jest.fn();
  const controller = new AbortController();
  createRetryingTask(run, controller.signal).request(1000);
  controller.abort();

  await jest.runAllTimersAsync();

  expect(run).not.toHaveBeenCalled();
});
