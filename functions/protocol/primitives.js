import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { equalBytes, managedNonce } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { decodeBase64 } from './encoding.js';
import { ProtocolError, parseUntrusted } from './errors.js';

const PROTOCOL_VERSION = 1;
const KEY_BYTES = 32;

// Prepends a random nonce to the ciphertext.
const createRandomNonceCipher = managedNonce(chacha20poly1305);

const deriveKey = (inputKey, label, salt) =>
  hkdf(sha256, inputKey, salt, utf8ToBytes(`yardkey/${PROTOCOL_VERSION}/${label}`), KEY_BYTES);

// The functions below work under the subkey of `lockKey` that `label` names.
// Tags and ciphertexts are base64.

const computeTag = (lockKey, label, message) =>
  base64.encode(hmac(sha256, deriveKey(lockKey, label), message));

const verifyTag = (lockKey, label, message, tag) => {
  if (!equalBytes(decodeBase64(tag), decodeBase64(computeTag(lockKey, label, message)))) {
    throw new ProtocolError(`Tag is not authentic under the "${label}" subkey`);
  }
};

const encryptWithSubkey = (lockKey, label, plaintext) =>
  base64.encode(createRandomNonceCipher(deriveKey(lockKey, label)).encrypt(plaintext));

const decryptWithSubkey = (lockKey, label, ciphertext) => {
  const cipher = createRandomNonceCipher(deriveKey(lockKey, label));
  return parseUntrusted(
    () => cipher.decrypt(decodeBase64(ciphertext)),
    `Ciphertext is not authentic under the "${label}" subkey`,
  );
};

export { PROTOCOL_VERSION, computeTag, decryptWithSubkey, deriveKey, encryptWithSubkey, verifyTag };
