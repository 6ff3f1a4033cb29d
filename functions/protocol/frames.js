/* eslint-disable no-bitwise -- The frame header is a bit field. */
import chunk from 'lodash-es/chunk.js';

import { ProtocolError } from './errors.js';

const MAX_MESSAGE_BYTES = 65_536;

const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;
const FRAME_HEADER_BYTES = 1;

const FIRST_FRAME_BIT = 0x80;
const LAST_FRAME_BIT = 0x40;
const INDEX_MASK = 0x3f;

const splitIntoFrames = (message, mtu) => {
  if (message.length === 0 || message.length > MAX_MESSAGE_BYTES) {
    throw new ProtocolError(`message has ${message.length} bytes, not 1 to ${MAX_MESSAGE_BYTES}`);
  }
  const frameBytes = Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES);
  const payloads = chunk(message, frameBytes - FRAME_HEADER_BYTES);
  return payloads.map((payload, index) => {
    const firstBit = index === 0 ? FIRST_FRAME_BIT : 0;
    const lastBit = index === payloads.length - 1 ? LAST_FRAME_BIT : 0;
    return Uint8Array.of(firstBit | lastBit | (index & INDEX_MASK), ...payload);
  });
};

/**
 * Reassembles one direction of a connection. `addFrame` returns the message that the frame
 * completes, or null. `onAbandon` is called when a new message interrupts an incomplete one.
 */
const createFrameAssembler = ({ onAbandon } = {}) => {
  let messageBytes = [];
  let frameCount = 0;

  const clearMessage = () => {
    messageBytes = [];
    frameCount = 0;
  };

  const addFrame = frame => {
    if (frame.length <= FRAME_HEADER_BYTES || frame.length > MAX_ATTRIBUTE_BYTES) {
      throw new ProtocolError(`frame has ${frame.length} bytes, not 2 to ${MAX_ATTRIBUTE_BYTES}`);
    }
    const [header, ...payload] = frame;
    const isFirst = (header & FIRST_FRAME_BIT) !== 0;
    const isLast = (header & LAST_FRAME_BIT) !== 0;
    if (isFirst && frameCount > 0) {
      clearMessage();
      onAbandon?.();
    }
    if (isFirst !== (frameCount === 0) || (header & INDEX_MASK) !== (frameCount & INDEX_MASK)) {
      throw new ProtocolError(`Frame header ${header} is invalid at index ${frameCount}`);
    }
    if (messageBytes.length + payload.length > MAX_MESSAGE_BYTES) {
      throw new ProtocolError(`Message exceeds ${MAX_MESSAGE_BYTES} bytes`);
    }
    messageBytes.push(...payload);
    frameCount += 1;
    if (!isLast) {
      return null;
    }
    const message = Uint8Array.from(messageBytes);
    clearMessage();
    return message;
  };

  return { addFrame };
};

export { MAX_MESSAGE_BYTES, createFrameAssembler, splitIntoFrames };
