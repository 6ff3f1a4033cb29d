import { randomBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { encode } from 'cborg';
import fc from 'fast-check';

import { createRadio } from '../../dev/simulator/radio.js';
import { decryptConfig } from '../../functions/protocol/config.js';
import { decodeClaims } from '../../functions/protocol/credential.js';
import { decodeCbor } from '../../functions/protocol/encoding.js';
import { ProtocolError } from '../../functions/protocol/errors.js';
import { createFrameAssembler, splitIntoFrames } from '../../functions/protocol/frames.js';
import { decryptLogRecord } from '../../functions/protocol/logRecord.js';
import {
  commandCodec,
  handshakeRequestCodec,
  handshakeResponseCodec,
  responseCodec,
} from '../../functions/protocol/messages.js';
import { createPairing } from '../../functions/protocol/pairing.js';
import { connectRawClient } from '../../mocks/lockClient.js';
import {
  EVENT_ID,
  SERIAL,
  createPhone,
  installFakeTimers,
  runUntilSettled,
  setUpPairedLock,
} from '../../mocks/lockFixture.js';
import { createImpostorLock } from '../../mocks/lockImpostor.js';

const OPTIONS = { seed: 1, numRuns: 200 };

// Random bytes rarely pass the first check, so well-formed CBOR and frames are mixed in.
const cborFields = fc.oneof(fc.nat(8), fc.uint8Array({ maxLength: 40 }), fc.jsonValue());
const messages = fc.oneof(
  fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' }),
  fc
    .tuple(fc.nat(8), fc.array(cborFields, { maxLength: 4 }))
    .map(([type, fields]) => encode([type, ...fields])),
);
const frameSequences = fc.oneof(
  fc.array(fc.uint8Array({ maxLength: 600, size: 'max' }), { minLength: 1, maxLength: 4 }),
  messages.map(message => splitIntoFrames(message, 23)),
);
const texts = fc.oneof(fc.string({ unit: 'binary' }), messages.map(base64.encode));

const returnsOrThrowsProtocolError = parse => input => {
  try {
    parse(input);
    return true;
  } catch (error) {
    return error instanceof ProtocolError;
  }
};

installFakeTimers();

test.each([
  ['frame', frameSequences, frames => frames.forEach(createFrameAssembler().addFrame)],
  ['handshake request', messages, bytes => decodeCbor(handshakeRequestCodec, bytes)],
  ['handshake response', messages, bytes => decodeCbor(handshakeResponseCodec, bytes)],
  ['command', messages, bytes => decodeCbor(commandCodec, bytes)],
  ['response', messages, bytes => decodeCbor(responseCodec, bytes)],
  ['credential', texts, decodeClaims],
  ['public key', texts, lockPublicKey => createPairing({ lockPublicKey, serial: SERIAL })],
])('the %s parser throws nothing but ProtocolError', (_name, inputs, parse) => {
  fc.assert(fc.property(inputs, returnsOrThrowsProtocolError(parse)), OPTIONS);
});

test.each([
  ['log record', decryptLogRecord],
  ['config', decryptConfig],
])('arbitrary text is never an authentic %s', (_name, decrypt) => {
  const lockKey = randomBytes(32);
  fc.assert(
    fc.property(texts, text => {
      expect(() => decrypt(lockKey, text)).toThrow(ProtocolError);
    }),
    OPTIONS,
  );
});

test.each([
  ['65,536 nested arrays', new Uint8Array(65_536).fill(0x81)],
  ['an array that claims four billion items', Uint8Array.of(0x9a, 0xff, 0xff, 0xff, 0xff)],
  ['a byte string that claims 4 GB', Uint8Array.of(0x5a, 0xff, 0xff, 0xff, 0xff)],
])('CBOR with %s is refused', (_description, bytes) => {
  expect(() => decodeCbor(handshakeRequestCodec, bytes)).toThrow(ProtocolError);
});

test.each([
  ['before', false],
  ['after', true],
])('arbitrary frames %s authentication leave the lock unchanged', async (_name, hasSession) => {
  const { lock, target } = await setUpPairedLock();
  const initialState = lock.getState();
  fc.assert(
    fc.property(frameSequences, frames => {
      const client = connectRawClient(lock);
      if (hasSession) {
        client.authenticate(target);
      }
      frames.forEach(client.writeFrame);
      client.close();
      expect(lock.getState()).toEqual(initialState);
    }),
    OPTIONS,
  );
});

test('arbitrary frames from a device fail an unlock with a known reason', async () => {
  const { target } = await setUpPairedLock();
  await fc.assert(
    fc.asyncProperty(frameSequences, async frames => {
      const radio = createRadio();
      radio.addLock(createImpostorLock({ serial: SERIAL, frames }));
      const { transport } = createPhone({ radio });

      const { error } = await runUntilSettled(transport.unlock(target, { eventId: EVENT_ID }));

      expect(['lockAuthenticationFailed', 'outOfRange']).toContain(error.reason);
    }),
    OPTIONS,
  );
});
