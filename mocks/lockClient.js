import { decodeCbor, encodeCbor } from '../functions/protocol/encoding.js';
import { createFrameAssembler, splitIntoFrames } from '../functions/protocol/frames.js';
import { MIN_MTU } from '../functions/protocol/gatt.js';
import { handshakeRequestCodec, handshakeResponseCodec } from '../functions/protocol/messages.js';
import { startSession } from '../functions/protocol/session.js';

/** A synchronous byte-level connection to a simulated lock, for bytes that the app never sends. */
const connectRawClient = lock => {
  const assembler = createFrameAssembler();
  const sentMessages = [];
  let response = null;

  const { challenge, writeFrame, close } = lock.acceptConnection({
    onFrame: frame => {
      response = assembler.addFrame(frame);
    },
    onClose: () => {},
  });

  /** Returns the lock's response, or null if it sent none. */
  const sendMessage = message => {
    response = null;
    sentMessages.push(message);
    splitIntoFrames(message, MIN_MTU).forEach(writeFrame);
    return response;
  };

  const sendHandshake = request =>
    decodeCbor(handshakeResponseCodec, sendMessage(encodeCbor(handshakeRequestCodec, request)));

  const authenticate = target => {
    const session = startSession(target, challenge);
    session.decryptResponse(sendHandshake(session.handshakeRequest).encryptedResponse);
    return session;
  };

  return { challenge, sentMessages, writeFrame, sendMessage, authenticate, close };
};

const alterByte = (bytes, index) => bytes.with(index, bytes.at(index) + 1);

export { alterByte, connectRawClient };
