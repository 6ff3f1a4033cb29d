import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import {
  base64Codec,
  createStructCodec,
  decodeCbor,
  encodeCbor,
  textSchema,
  unsignedSchema,
} from './encoding.js';
import { computeTag, decryptWithSubkey, encryptWithSubkey } from './primitives.js';

const codeCodec = createStructCodec({
  codeId: textSchema,
  codeHash: base64Codec,
  startsAt: unsignedSchema.nullable(),
  endsAt: unsignedSchema.nullable(),
});

const revocationCodec = createStructCodec({ userId: textSchema, configVersion: unsignedSchema });

const configCodec = createStructCodec({
  configVersion: unsignedSchema,
  issuedAt: unsignedSchema,
  codes: z.array(codeCodec),
  revocations: z.array(revocationCodec),
});

const encryptConfig = (lockKey, fields) =>
  encryptWithSubkey(lockKey, 'config', encodeCbor(configCodec, fields));

const decryptConfig = (lockKey, config) =>
  decodeCbor(configCodec, decryptWithSubkey(lockKey, 'config', config));

const hashCode = (lockKey, digits) => computeTag(lockKey, 'code', utf8ToBytes(digits));

export { decryptConfig, encryptConfig, hashCode };
