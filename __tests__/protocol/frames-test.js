import fc from 'fast-check';

import { ProtocolError } from '../../functions/protocol/errors.js';
import {
  MAX_MESSAGE_BYTES,
  createFrameAssembler,
  splitIntoFrames,
} from '../../functions/protocol/frames.js';

const assembleFrames = frames => frames.map(createFrameAssembler().addFrame).at(-1);

test('any message is reassembled from its frames at any MTU', () => {
  const messages = fc.uint8Array({ minLength: 1, maxLength: 3000, size: 'max' });
  fc.assert(
    fc.property(messages, fc.integer({ min: 23, max: 517 }), (message, mtu) => {
      expect(assembleFrames(splitIntoFrames(message, mtu))).toEqual(message);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  [23, 20],
  [185, 182],
  [517, 512],
])('a full frame at MTU %i has %i bytes', (mtu, expectedLength) => {
  expect(splitIntoFrames(new Uint8Array(1000), mtu)[0]).toHaveLength(expectedLength);
});

test('the largest message fits at MTU 23', () => {
  const frames = splitIntoFrames(new Uint8Array(MAX_MESSAGE_BYTES), 23);
  expect(assembleFrames(frames)).toHaveLength(MAX_MESSAGE_BYTES);
});

test('an oversized message is not sent', () => {
  expect(() => splitIntoFrames(new Uint8Array(MAX_MESSAGE_BYTES + 1), 23)).toThrow(ProtocolError);
});

test('an oversized message is not received', () => {
  const frames = splitIntoFrames(new Uint8Array(MAX_MESSAGE_BYTES), 185);
  const longerLastFrame = Uint8Array.of(...frames.pop(), 0);
  expect(() => assembleFrames([...frames, longerLastFrame])).toThrow(/exceeds/);
});

describe('with a message of three frames', () => {
  const [first, second, third] = splitIntoFrames(new Uint8Array(50), 23);

  test.each([
    ['a missing first frame', [second, third]],
    ['a missing middle frame', [first, third]],
    ['a repeated frame', [first, second, second]],
    ['a frame without a payload', [first.subarray(0, 1)]],
  ])('%s is an error', (_description, frames) => {
    expect(() => assembleFrames(frames)).toThrow(ProtocolError);
  });

  test('a new message replaces an incomplete one', () => {
    const message = Uint8Array.of(1, 2, 3);
    expect(assembleFrames([first, second, ...splitIntoFrames(message, 23)])).toEqual(message);
  });
});
