import { Refusal } from '../../functions/refusal.js';

const copyAsJson = value => JSON.parse(JSON.stringify(value));

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/**
 * Holds the requests that have reached the server. They execute one at a time, while the phones
 * are idle and the fake timers stand still, so the emulator's speed never changes a run.
 */
const createRequestQueue = ({ onSuccess }) => {
  const pendingRequests = [];

  const enqueueRequest = (user, functionName, input) =>
    new Promise((resolve, reject) => {
      pendingRequests.push({ user, functionName, input: copyAsJson(input), resolve, reject });
    });

  const executeRequest = async ({ user, functionName, input, resolve, reject }) => {
    try {
      const response = await user.callFunction(functionName, input);
      onSuccess({ userId: user.userId, functionName, input });
      resolve({ data: copyAsJson(response) });
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      reject({ code: `functions/${error.code}`, details: error.details });
    }
  };

  /** Resolves once every phone has finished its work or is waiting for a timer. */
  const executeRequests = async () => {
    await flushPromises();
    while (pendingRequests.length > 0) {
      await executeRequest(pendingRequests.shift());
      await flushPromises();
    }
  };

  return { enqueueRequest, executeRequests };
};

export { createRequestQueue };
