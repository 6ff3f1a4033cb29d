import { AsyncLocalStorage } from 'node:async_hooks';
import { readServerClockOffset } from '../backend/serverClock.js';

const offsetStorage = new AsyncLocalStorage();

/** The system time plus the offset of the request in progress, or else the default offset. */
const requestClock = {
  getNow: () => Date.now() + (offsetStorage.getStore() ?? readServerClockOffset()),
};

// The token only selects a clock here. The function itself rejects a missing or malformed one.
const getCallerDomain = request => {
  try {
    const payload = request.headers.authorization.split('.')[1];
    return JSON.parse(Buffer.from(payload, 'base64url')).email.split('@')[1];
  } catch {
    return undefined;
  }
};

/**
 * Runs each request of `cloudFunction` on the clock of the caller's e-mail domain. The Proxy keeps
 * the properties through which the emulator discovers the function.
 */
const bindToCallerClock = cloudFunction =>
  new Proxy(cloudFunction, {
    apply: (target, _thisArgument, args) =>
      offsetStorage.run(readServerClockOffset(getCallerDomain(args[0])), target, ...args),
  });

export { bindToCallerClock, requestClock };
