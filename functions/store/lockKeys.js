import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { readDocuments } from './documents.js';

const MIN_SECRET_LENGTH = 16;
const STORAGE_KEY_LABEL = utf8ToBytes('yardkey lock key storage');
const STORAGE_KEY_LENGTH = 32;

const deriveStorageKey = ({ getLockKeySecret }) => {
  const secret = getLockKeySecret();
  if (secret.length < MIN_SECRET_LENGTH) {
    throw new Error(`LOCK_KEY_SECRET must have at least ${MIN_SECRET_LENGTH} characters`);
  }
  return hkdf(sha256, utf8ToBytes(secret), undefined, STORAGE_KEY_LABEL, STORAGE_KEY_LENGTH);
};

// `lockId` is associated data, so a ciphertext copied to another lock's document fails to decrypt.
const createCipher = (storageKey, lockId) =>
  managedNonce(chacha20poly1305)(storageKey, utf8ToBytes(lockId));

const encryptLockKey = (context, lockId, lockKey) =>
  base64.encode(createCipher(deriveStorageKey(context), lockId).encrypt(lockKey));

/** Maps each of `lockIds` that exists in the organization to its decrypted key. */
const readLockKeys = async (context, lockIds) => {
  const storageKey = deriveStorageKey(context);
  const pairings = await readDocuments(context, context.organization.lockKeys, lockIds);
  return new Map(
    pairings.map(({ id, encryptedLockKey }) => [
      id,
      createCipher(storageKey, id).decrypt(base64.decode(encryptedLockKey)),
    ]),
  );
};

const readLockKey = async (context, lockId) => {
  const lockKeys = await readLockKeys(context, [lockId]);
  return lockKeys.get(lockId);
};

export { encryptLockKey, readLockKey, readLockKeys };
