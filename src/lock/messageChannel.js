import { ProtocolError } from '../../functions/protocol/errors.js';
import { createFrameAssembler, splitIntoFrames } from '../../functions/protocol/frames.js';
import { BLE_ERROR_CODES } from './bleErrors.js';

/** `delivery` tells whether the lock has the whole request: 'unsent', 'unknown' or 'delivered'. */
class ExchangeError extends Error {
  constructor(delivery, cause) {
    super(`Exchange failed with delivery "${delivery}"`);
    this.name = 'ExchangeError';
    this.delivery = delivery;
    this.cause = cause;
  }
}

/** Request and response messages over the link that `openLink(onFrame)` opens. */
const openMessageChannel = async openLink => {
  const assembler = createFrameAssembler();
  let resolveResponse = null;

  const handleFrame = frame => {
    if (!resolveResponse) {
      throw new ProtocolError('A frame arrived while no request was pending');
    }
    const message = assembler.addFrame(frame);
    if (message) {
      resolveResponse(message);
      resolveResponse = null;
    }
  };

  const { mtu, challenge, signal, writeFrame } = await openLink(handleFrame);

  /**
   * Sends `request` and returns the response, one exchange at a time. `timeoutMs` applies to each
   * frame, since a config has hundreds of them at the smallest MTU. Returns null if `shouldAbandon`
   * is true between two frames. A failure closes the link.
   */
  const exchangeMessage = async (request, { timeoutMs, shouldAbandon }) => {
    const frames = splitIntoFrames(request, mtu);
    const lastFrame = frames.pop();
    let delivery = 'unsent';

    const writeLastFrame = async () => {
      delivery = 'unknown';
      try {
        await writeFrame(lastFrame);
        delivery = 'delivered';
      } catch (error) {
        if (error.errorCode === BLE_ERROR_CODES.deviceNotConnected) {
          delivery = 'unsent';
        }
        signal.close(error);
      }
    };

    try {
      for (const frame of frames) {
        signal.throwIfClosed();
        await signal.waitFor(writeFrame(frame), timeoutMs);
        if (shouldAbandon?.()) {
          return null;
        }
      }
      signal.throwIfClosed();
      // The response can arrive before the write resolves, so the write is not awaited.
      return await signal.waitForCallback(resolve => {
        resolveResponse = resolve;
        writeLastFrame();
      }, timeoutMs);
    } catch (cause) {
      signal.close(cause);
      throw new ExchangeError(delivery, cause);
    }
  };

  const close = () => signal.close(new Error('The app closed the connection'));

  return { challenge, signal, exchangeMessage, close };
};

export { ExchangeError, openMessageChannel };
