import { getBackoffDelay } from '../../backoff.js';

/**
 * Runs `runOnce` on request, one run at a time, and repeats it with backoff for as long as it
 * resolves to false. A request during a run causes one more run.
 */
const createRetryingTask = runOnce => {
  let failureCount = 0;
  let retryTimer = null;
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;

  const requestRun = async () => {
    clearTimeout(retryTimer);
    isRerunRequested = isRunning;
    if (isRunning || isStopped) {
      return;
    }
    isRunning = true;
    const hasSucceeded = await runOnce();
    isRunning = false;
    failureCount = hasSucceeded ? 0 : failureCount + 1;

    if (isRerunRequested) {
      requestRun();
    } else if (!hasSucceeded && !isStopped) {
      retryTimer = setTimeout(requestRun, getBackoffDelay(failureCount));
    }
  };

  const stop = () => {
    isStopped = true;
    clearTimeout(retryTimer);
  };

  return { requestRun, stop };
};

export { createRetryingTask };
