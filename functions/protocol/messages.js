// The order of types, fields and enum values in this file is the wire format.
import { z } from 'zod';

import {
  base64Codec,
  batterySchema,
  bytesSchema,
  createEnumCodec,
  createFixedBytesSchema,
  createStructCodec,
  createUnionCodec,
  textSchema,
  unsignedSchema,
} from './encoding.js';

const SESSION_NONCE_BYTES = 16;

/** The first message of a connection, in plaintext. */
const handshakeRequestCodec = createUnionCodec({
  authenticate: {
    credential: base64Codec,
    phoneNonce: createFixedBytesSchema(SESSION_NONCE_BYTES),
    proof: bytesSchema,
  },
  getPublicKey: {},
  confirmPairing: { serverPublicKey: base64Codec, confirmationTag: base64Codec },
});

const handshakeResponseCodec = createUnionCodec({
  authenticated: { encryptedResponse: bytesSchema },
  publicKey: { lockPublicKey: base64Codec },
  paired: {},
  alreadyPaired: {},
  refused: {},
});

const commandCodec = createUnionCodec({
  unlock: { eventId: textSchema, isOverride: z.boolean() },
  lock: { eventId: textSchema },
  getStatus: {},
  readLogRecords: { fromSequenceNumber: unsignedSchema },
  applyConfig: { config: base64Codec },
  setClock: { serverTimeMs: unsignedSchema, authTag: base64Codec },
  resetLock: {},
});

const statusCodec = createStructCodec({
  state: createEnumCodec(['locked', 'unlocked']),
  userId: textSchema.nullable(),
  userName: textSchema.nullable(),
  eventId: textSchema.nullable(),
  stateChangedAt: unsignedSchema.nullable(),
  stateSequenceNumber: unsignedSchema,
  lastSequenceNumber: unsignedSchema,
  battery: batterySchema,
  clockMs: unsignedSchema,
  appliedConfigVersion: unsignedSchema,
});

const responseCodec = createStructCodec({
  result: createEnumCodec([
    'ok',
    'alreadyUnlocked',
    'alreadyLocked',
    'shackleOpen',
    'credentialExpired',
    'credentialRevoked',
    'outsideAccessInterval',
    'notAllowed',
  ]),
  status: statusCodec,
  records: z.array(createStructCodec({ sequenceNumber: unsignedSchema, record: base64Codec })),
});

/** Whether the command moves the latch. */
const isLatchCommand = ({ type }) => type === 'unlock' || type === 'lock';

export {
  SESSION_NONCE_BYTES,
  commandCodec,
  handshakeRequestCodec,
  handshakeResponseCodec,
  isLatchCommand,
  responseCodec,
};
