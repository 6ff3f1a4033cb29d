import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { decodeBase64 } from './encoding.js';
import { parseUntrusted } from './errors.js';
import { computeTag, deriveKey, verifyTag } from './primitives.js';

const generateKeyPair = () => {
  const { secretKey, publicKey } = x25519.keygen();
  return { secretKey, publicKey: base64.encode(publicKey) };
};

const computeSharedSecret = (secretKey, peerPublicKey) =>
  parseUntrusted(
    () => x25519.getSharedSecret(secretKey, decodeBase64(peerPublicKey)),
    'peerPublicKey is not a valid X25519 public key',
  );

const deriveLockKey = (sharedSecret, lockPublicKey, serverPublicKey) => {
  const salt = concatBytes(decodeBase64(lockPublicKey), decodeBase64(serverPublicKey));
  return deriveKey(sharedSecret, 'lock-key', salt);
};

/** The server's half of pairing. */
const createPairing = ({ lockPublicKey, serial }) => {
  const { secretKey, publicKey: serverPublicKey } = generateKeyPair();
  const sharedSecret = computeSharedSecret(secretKey, lockPublicKey);
  const lockKey = deriveLockKey(sharedSecret, lockPublicKey, serverPublicKey);
  const confirmationTag = computeTag(lockKey, 'pairing', utf8ToBytes(serial));
  return { lockKey, serverPublicKey, confirmationTag };
};

/** The lock's half of pairing. Returns `lockKey`. */
const acceptPairing = ({ keyPair, serial }, { serverPublicKey, confirmationTag }) => {
  const sharedSecret = computeSharedSecret(keyPair.secretKey, serverPublicKey);
  const lockKey = deriveLockKey(sharedSecret, keyPair.publicKey, serverPublicKey);
  verifyTag(lockKey, 'pairing', utf8ToBytes(serial), confirmationTag);
  return lockKey;
};

export { acceptPairing, createPairing, generateKeyPair };
