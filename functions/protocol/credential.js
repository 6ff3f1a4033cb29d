import { base64 } from '@scure/base';
import { z } from 'zod';

import {
  createStructCodec,
  decodeBase64,
  decodeCbor,
  encodeCbor,
  textSchema,
  unsignedSchema,
} from './encoding.js';
import { computeTag } from './primitives.js';

const claimsCodec = createStructCodec({
  userId: textSchema,
  userName: textSchema,
  isManager: z.boolean(),
  configVersion: unsignedSchema,
  issuedAt: unsignedSchema,
  expiresAt: unsignedSchema,
  accessIntervals: z.array(z.tuple([unsignedSchema, unsignedSchema])),
});

const deriveCredentialKey = (lockKey, credential) =>
  computeTag(lockKey, 'credential', decodeBase64(credential));

const issueCredential = (lockKey, claims) => {
  const credential = base64.encode(encodeCbor(claimsCodec, claims));
  return { credential, credentialKey: deriveCredentialKey(lockKey, credential) };
};

/** The claims are authentic only once their sender has proved that it holds `credentialKey`. */
const decodeClaims = credential => decodeCbor(claimsCodec, decodeBase64(credential));

export { decodeClaims, deriveCredentialKey, issueCredential };
