import { decodeCbor, encodeCbor } from '../../functions/protocol/encoding.js';
import { ProtocolError } from '../../functions/protocol/errors.js';
import { createFrameAssembler, splitIntoFrames } from '../../functions/protocol/frames.js';
import {
  AUTHENTICATION_TIMEOUT_MS,
  LOCK_IDLE_TIMEOUT_MS,
  MIN_MTU,
} from '../../functions/protocol/gatt.js';
import {
  handshakeRequestCodec,
  handshakeResponseCodec,
} from '../../functions/protocol/messages.js';
import { createChallenge } from '../../functions/protocol/session.js';
import { executeHandshake } from './lockHandshake.js';

/**
 * The lock's end of one connection: frames in, frames out.
 * `onCommand(command, context, sendResponse)` receives each authentic command.
 */
const createPeripheralConnection = ({ memory, onCommand, onFrame, onClose }) => {
  const challenge = createChallenge();
  const connectedAt = Date.now();
  let mtu = MIN_MTU;
  let session = null;
  let isOpen = true;
  let timer = null;
  const assembler = createFrameAssembler({ onAbandon: () => session?.skipCommand() });

  const close = () => {
    if (isOpen) {
      isOpen = false;
      clearTimeout(timer);
      onClose();
    }
  };

  const closeAfter = timeoutMs => {
    clearTimeout(timer);
    timer = setTimeout(close, timeoutMs);
  };

  const sendMessage = message => {
    if (isOpen) {
      splitIntoFrames(message, mtu).forEach(frame => onFrame(frame));
    }
  };

  const handleHandshake = message => {
    const request = decodeCbor(handshakeRequestCodec, message);
    const { session: newSession, ...response } = executeHandshake(memory, request, challenge);
    sendMessage(encodeCbor(handshakeResponseCodec, response));
    if (newSession) {
      session = newSession;
      closeAfter(LOCK_IDLE_TIMEOUT_MS);
    } else {
      close();
    }
  };

  const handleCommand = message => {
    const connectionAgeMs = Date.now() - connectedAt;
    onCommand(
      session.decryptCommand(message),
      { claims: session.claims, challenge, mtu, connectionAgeMs },
      response => sendMessage(session.encryptResponse(response)),
    );
  };

  const writeFrame = frame => {
    if (!isOpen) {
      return;
    }
    if (session) {
      closeAfter(LOCK_IDLE_TIMEOUT_MS);
    }
    const handleMessage = session ? handleCommand : handleHandshake;
    try {
      const message = assembler.addFrame(frame);
      if (message) {
        handleMessage(message);
      }
    } catch (error) {
      if (!(error instanceof ProtocolError)) {
        throw error;
      }
      close();
    }
  };

  const setMtu = negotiatedMtu => {
    mtu = negotiatedMtu;
  };

  closeAfter(AUTHENTICATION_TIMEOUT_MS);
  return { challenge, setMtu, writeFrame, close };
};

export { createPeripheralConnection };
