import { z } from 'zod';

import {
  batterySchema,
  createEnumCodec,
  createStructCodec,
  decodeCbor,
  encodeCbor,
  textSchema,
  unsignedSchema,
} from './encoding.js';
import { decryptWithSubkey, encryptWithSubkey } from './primitives.js';

const LOG_CAPACITY = 2000;

const ACCESS_RECORD_TYPES = ['unlock', 'lock', 'manualClose', 'codeUnlock'];

const recordCodec = createStructCodec({
  sequenceNumber: z.int().positive(),
  type: createEnumCodec([...ACCESS_RECORD_TYPES, 'keypadLockout', 'configApplied', 'clockSet']),
  at: unsignedSchema,
  battery: batterySchema,
  userId: textSchema.nullable(),
  eventId: textSchema.nullable(),
  isOverride: z.boolean(),
  codeId: textSchema.nullable(),
  configVersion: unsignedSchema.nullable(),
});

const DEFAULT_FIELDS = {
  battery: null,
  userId: null,
  eventId: null,
  isOverride: false,
  codeId: null,
  configVersion: null,
};

const encryptLogRecord = (lockKey, fields) =>
  encryptWithSubkey(lockKey, 'log', encodeCbor(recordCodec, { ...DEFAULT_FIELDS, ...fields }));

const decryptLogRecord = (lockKey, record) =>
  decodeCbor(recordCodec, decryptWithSubkey(lockKey, 'log', record));

/** Whether a decrypted record opened or closed the lock. */
const isAccessRecord = ({ type }) => ACCESS_RECORD_TYPES.includes(type);

export { LOG_CAPACITY, decryptLogRecord, encryptLogRecord, isAccessRecord };
