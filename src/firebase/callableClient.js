import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';

import { AppError, RefusalError } from '../errors.js';

const DEFAULT_TIMEOUT_MS = 30_000;

const mapCallableError = error => {
  // A proxy's 403 has no details, and a failed token refresh arrives as "unauthenticated".
  // Neither is the server's decision, so both count as a connection failure.
  if (!error.details?.reason || error.code === 'functions/unauthenticated') {
    return new AppError('serverUnreachable', { cause: error });
  }
  return new RefusalError(error.details.reason, {
    cause: error,
    details: { ...error.details, isForbidden: error.code === 'functions/permission-denied' },
  });
};

const createCallableClient = ({ auth, functions }) => {
  const sendRequest = async (name, input, { userId, timeoutMs }) => {
    await auth.authStateReady();
    if (!auth.currentUser || (userId && auth.currentUser.uid !== userId)) {
      throw new AppError('signInNeeded');
    }
    try {
      const response = await httpsCallable(functions, name, { timeout: timeoutMs })(input);
      return response.data;
    } catch (error) {
      throw mapCallableError(error);
    }
  };

  /**
   * With `userId`, the request is sent only under that user's token. The SDK's timeout starts
   * after its token refresh, which can hang for a minute, so the whole call has a deadline too.
   */
  const callFunction = (name, input, { userId, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) =>
    pTimeout(sendRequest(name, input, { userId, timeoutMs }), {
      milliseconds: timeoutMs,
      message: new AppError('serverUnreachable'),
    });

  return { callFunction };
};

export { createCallableClient };
