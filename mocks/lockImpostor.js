import { createFrameAssembler } from '../functions/protocol/frames.js';
import { createChallenge } from '../functions/protocol/session.js';

/** A device that advertises `serial` without its key, and sends `frames` after every request. */
const createImpostorLock = ({ serial, frames, challenge = createChallenge() }) => ({
  getState: () => ({ serial, isPaired: true, rssi: -40 }),
  subscribe: () => {},
  isAdvertising: () => true,
  acceptConnection: ({ onFrame, onClose }) => {
    const assembler = createFrameAssembler();
    const writeFrame = frame => {
      if (assembler.addFrame(frame)) {
        frames.forEach(onFrame);
      }
    };
    return { challenge, writeFrame, setMtu: () => {}, close: onClose };
  },
});

export { createImpostorLock };
