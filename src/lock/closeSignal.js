import noop from 'lodash-es/noop.js';
import once from 'lodash-es/once.js';
import pTimeout from 'p-timeout';

/** Like an AbortController whose signal carries the error, which React Native's does not. */
const createCloseSignal = () => {
  const listeners = new Set();
  let closeError = null;

  /** Only the first call has an effect. */
  const close = error => {
    if (!closeError) {
      closeError = error;
      listeners.forEach(listener => listener(error));
      listeners.clear();
    }
  };

  /** Calls `listener` with the error once, immediately if the signal has already closed. */
  const subscribe = listener => {
    if (closeError) {
      listener(closeError);
      return noop;
    }
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  const throwIfClosed = () => {
    if (closeError) {
      throw closeError;
    }
  };

  /**
   * Waits for `start(resolve, reject)` to call back, unless the signal closes or `timeoutMs`
   * passes first. `start` may return a function that cleans up afterwards.
   */
  const waitForCallback = (start, timeoutMs = Infinity) => {
    let cleanUp;
    let unsubscribe;
    const outcome = new Promise((resolve, reject) => {
      cleanUp = once(start(resolve, reject) ?? noop);
      unsubscribe = subscribe(error => {
        cleanUp();
        reject(error);
      });
    });
    return pTimeout(outcome, { milliseconds: Math.max(timeoutMs, 1) })
      .finally(cleanUp)
      .finally(unsubscribe);
  };

  const waitFor = (promise, timeoutMs) =>
    waitForCallback((resolve, reject) => {
      promise.then(resolve, reject);
    }, timeoutMs);

  const isClosed = () => closeError !== null;

  return { close, subscribe, isClosed, throwIfClosed, waitFor, waitForCallback };
};

export { createCloseSignal };
