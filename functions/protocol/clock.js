import { base64Codec, createStructCodec, encodeCbor, unsignedSchema } from './encoding.js';
import { computeTag, verifyTag } from './primitives.js';

const signedTimeCodec = createStructCodec({ challenge: base64Codec, serverTimeMs: unsignedSchema });

const signClock = (lockKey, signedTime) =>
  computeTag(lockKey, 'clock', encodeCbor(signedTimeCodec, signedTime));

const verifyClock = (lockKey, { authTag, ...signedTime }) =>
  verifyTag(lockKey, 'clock', encodeCbor(signedTimeCodec, signedTime), authTag);

export { signClock, verifyClock };
