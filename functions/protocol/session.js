import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { numberToBytesBE } from '@noble/ciphers/utils.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { decodeClaims, deriveCredentialKey } from './credential.js';
import { decodeBase64, decodeCbor, encodeCbor } from './encoding.js';
import { ProtocolError, parseUntrusted } from './errors.js';
import { SESSION_NONCE_BYTES, commandCodec, responseCodec } from './messages.js';
import { PROTOCOL_VERSION, deriveKey } from './primitives.js';

const createChallenge = () =>
  base64.encode(Uint8Array.of(PROTOCOL_VERSION, ...randomBytes(SESSION_NONCE_BYTES)));

const decodeChallenge = challenge => {
  const bytes = decodeBase64(challenge);
  if (bytes[0] !== PROTOCOL_VERSION || bytes.length !== 1 + SESSION_NONCE_BYTES) {
    throw new ProtocolError(`Unsupported challenge: version ${bytes[0]}, ${bytes.length} bytes`);
  }
  return bytes;
};

/** One direction of a session. Every message takes the next counter value as its nonce. */
const createCounterCipher = key => {
  let counter = 0;
  const createNextCipher = () =>
    chacha20poly1305(key, numberToBytesBE(counter++, chacha20poly1305.nonceLength));

  return {
    encrypt: plaintext => createNextCipher().encrypt(plaintext),
    decrypt: ciphertext =>
      parseUntrusted(
        () => createNextCipher().decrypt(ciphertext),
        `Session message ${counter} is not authentic`,
      ),
    skipMessage: () => {
      counter += 1;
    },
  };
};

const createSessionCiphers = ({ credentialKey, challenge, phoneNonce }) => {
  const inputKey = decodeBase64(credentialKey);
  const salt = concatBytes(decodeChallenge(challenge), phoneNonce);
  return {
    commandCipher: createCounterCipher(deriveKey(inputKey, 'phone-to-lock', salt)),
    responseCipher: createCounterCipher(deriveKey(inputKey, 'lock-to-phone', salt)),
  };
};

/** The phone's side. The lock is authentic once its first response decrypts. */
const startSession = ({ credential, credentialKey }, challenge) => {
  const phoneNonce = randomBytes(SESSION_NONCE_BYTES);
  const ciphers = createSessionCiphers({ credentialKey, challenge, phoneNonce });
  const proof = ciphers.commandCipher.encrypt(new Uint8Array());
  return {
    handshakeRequest: { type: 'authenticate', credential, phoneNonce, proof },
    encryptCommand: command => ciphers.commandCipher.encrypt(encodeCbor(commandCodec, command)),
    decryptResponse: bytes => decodeCbor(responseCodec, ciphers.responseCipher.decrypt(bytes)),
  };
};

/** The lock's side. Throws ProtocolError unless `proof` was made with the credential's key. */
const acceptSession = (lockKey, challenge, { credential, phoneNonce, proof }) => {
  const credentialKey = deriveCredentialKey(lockKey, credential);
  const ciphers = createSessionCiphers({ credentialKey, challenge, phoneNonce });
  ciphers.commandCipher.decrypt(proof);
  return {
    claims: decodeClaims(credential),
    decryptCommand: bytes => decodeCbor(commandCodec, ciphers.commandCipher.decrypt(bytes)),
    skipCommand: ciphers.commandCipher.skipMessage,
    encryptResponse: fields => ciphers.responseCipher.encrypt(encodeCbor(responseCodec, fields)),
  };
};

export { acceptSession, createChallenge, startSession };
