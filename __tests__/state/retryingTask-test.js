import { MINUTE_MS } from '../../functions/domain/limits.js';
import { createRetryingTask } from '../../src/redux/background/retryingTask.js';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

const startFailingTask = () => {
  const runOnce = jest.fn().mockResolvedValue(false);
  const task = createRetryingTask(runOnce);
  task.requestRun();
  return { runOnce, task };
};

test('after an hour of failures a task still runs once or twice a minute', async () => {
  const { runOnce } = startFailingTask();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  runOnce.mockClear();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect([1, 2]).toContain(runOnce.mock.calls.length);
});

test('a stopped task is not retried', async () => {
  const { runOnce, task } = startFailingTask();

  task.stop();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(runOnce).toHaveBeenCalledTimes(1);
});

test('any number of requests during a run cause one more run', async () => {
  const runOnce = jest.fn().mockResolvedValue(true);
  const task = createRetryingTask(runOnce);

  task.requestRun();
  task.requestRun();
  task.requestRun();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(runOnce).toHaveBeenCalledTimes(2);
});
