import { ProtocolError } from '../../functions/protocol/errors.js';
import { acceptPairing } from '../../functions/protocol/pairing.js';
import { acceptSession } from '../../functions/protocol/session.js';
import { executeCommand } from './lockCommands.js';

const authenticate = (memory, request, challenge) => {
  const { isPaired, lockKey } = memory.getState();
  if (!isPaired) {
    return { type: 'refused' };
  }
  const session = acceptSession(lockKey, challenge, request);
  memory.advanceTimeTo(session.claims.issuedAt);
  const response = executeCommand(memory, { type: 'getStatus' });
  return { type: 'authenticated', encryptedResponse: session.encryptResponse(response), session };
};

const getPublicKey = memory => {
  const { isPaired, keyPair } = memory.getState();
  return isPaired
    ? { type: 'alreadyPaired' }
    : { type: 'publicKey', lockPublicKey: keyPair.publicKey };
};

const confirmPairing = (memory, request) => {
  const { isPaired, keyPair, serial, confirmationTag } = memory.getState();
  if (isPaired) {
    // A phone repeats the request when the response was lost.
    return { type: request.confirmationTag === confirmationTag ? 'paired' : 'alreadyPaired' };
  }
  const lockKey = acceptPairing({ keyPair, serial }, request);
  memory.setState({ isPaired: true, lockKey, confirmationTag: request.confirmationTag });
  return { type: 'paired' };
};

const HANDLERS = { authenticate, getPublicKey, confirmPairing };

/** Returns the handshake response, with `session` added after a successful authentication. */
const executeHandshake = (memory, request, challenge) => {
  try {
    return HANDLERS[request.type](memory, request, challenge);
  } catch (error) {
    if (error instanceof ProtocolError) {
      return { type: 'refused' };
    }
    throw error;
  }
};

export { executeHandshake };
