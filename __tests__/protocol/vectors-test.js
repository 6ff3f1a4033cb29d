import {
  createCipheriv,
  createHmac,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
} from 'node:crypto';

import vectors from '../../docs/lock-protocol-vectors.json';
import { signClock } from '../../functions/protocol/clock.js';
import { decryptConfig, hashCode } from '../../functions/protocol/config.js';
import { issueCredential } from '../../functions/protocol/credential.js';
import { decodeCbor, encodeCbor } from '../../functions/protocol/encoding.js';
import { splitIntoFrames } from '../../functions/protocol/frames.js';
import { decryptLogRecord } from '../../functions/protocol/logRecord.js';
import {
  handshakeRequestCodec,
  handshakeResponseCodec,
  responseCodec,
} from '../../functions/protocol/messages.js';
import { acceptPairing } from '../../functions/protocol/pairing.js';
import { acceptSession } from '../../functions/protocol/session.js';

const { pairing, credential, session, logRecord, config, clock } = vectors;

const decodeHex = hex => Buffer.from(hex, 'hex');
const encodeHex = bytes => Buffer.from(bytes).toString('hex');
const convertToBase64 = hex => decodeHex(hex).toString('base64');

describe('node:crypto reproduces', () => {
  const X25519_PKCS8_PREFIX = '302e020100300506032b656e04220420';
  const NONCE_HEX_LENGTH = 24;

  // These functions take and return hexadecimal strings.
  const deriveKey = (key, label, salt = '') =>
    encodeHex(hkdfSync('sha256', decodeHex(key), decodeHex(salt), `yardkey/1/${label}`, 32));

  const computeTag = (label, message) =>
    createHmac('sha256', decodeHex(deriveKey(pairing.lockKey, label)))
      .update(decodeHex(message))
      .digest('hex');

  const encryptMessage = (key, nonce, plaintext) => {
    const cipher = createCipheriv('chacha20-poly1305', decodeHex(key), decodeHex(nonce));
    return encodeHex(
      Buffer.concat([cipher.update(decodeHex(plaintext)), cipher.final(), cipher.getAuthTag()]),
    );
  };

  const importKeyPair = secretKey => {
    const key = decodeHex(X25519_PKCS8_PREFIX + secretKey);
    const privateKey = createPrivateKey({ key, format: 'der', type: 'pkcs8' });
    return { privateKey, publicKey: createPublicKey(privateKey) };
  };

  test.each([
    ['lock', pairing.lockSecretKey, pairing.lockPublicKey],
    ['server', pairing.serverSecretKey, pairing.serverPublicKey],
  ])("the %s's public key", (_owner, secretKey, expected) => {
    const { x } = importKeyPair(secretKey).publicKey.export({ format: 'jwk' });
    expect(encodeHex(Buffer.from(x, 'base64url'))).toBe(expected);
  });

  test('lockKey', () => {
    const sharedSecret = diffieHellman({
      privateKey: importKeyPair(pairing.serverSecretKey).privateKey,
      publicKey: importKeyPair(pairing.lockSecretKey).publicKey,
    });
    const salt = pairing.lockPublicKey + pairing.serverPublicKey;
    expect(deriveKey(encodeHex(sharedSecret), 'lock-key', salt)).toBe(pairing.lockKey);
  });

  test.each([
    ['pairing', encodeHex(pairing.serial), pairing.confirmationTag],
    ['credential', credential.bytes, credential.credentialKey],
    ['code', encodeHex(config.digits), config.codeHash],
    ['clock', clock.message, clock.authTag],
  ])('the %s tag', (label, message, expected) => {
    expect(computeTag(label, message)).toBe(expected);
  });

  test.each([
    ['phone-to-lock', session.commandKey],
    ['lock-to-phone', session.responseKey],
  ])('the %s key', (label, expected) => {
    const salt = session.challenge + session.phoneNonce;
    expect(deriveKey(credential.credentialKey, label, salt)).toBe(expected);
  });

  test.each([
    ['proof', session.commandKey, 0, { plaintext: '', ciphertext: session.proof }],
    ['first response', session.responseKey, 0, session.firstResponse],
    ['unlock command', session.commandKey, 1, session.unlockCommand],
    ['unlock response', session.responseKey, 1, session.unlockResponse],
  ])('the %s', (_name, key, counter, { plaintext, ciphertext }) => {
    const nonce = counter.toString(16).padStart(NONCE_HEX_LENGTH, '0');
    expect(encryptMessage(key, nonce, plaintext)).toBe(ciphertext);
  });

  test.each([
    ['log', logRecord],
    ['config', config],
  ])('the %s ciphertext', (label, { plaintext, encrypted }) => {
    const nonce = encrypted.slice(0, NONCE_HEX_LENGTH);
    const key = deriveKey(pairing.lockKey, label);
    expect(nonce + encryptMessage(key, nonce, plaintext)).toBe(encrypted);
  });
});

describe('the protocol code reproduces', () => {
  const lockKey = decodeHex(pairing.lockKey);
  const challenge = convertToBase64(session.challenge);
  const { at, eventId } = logRecord.fields;

  const openSession = () => {
    const request = decodeCbor(handshakeRequestCodec, decodeHex(session.authenticateRequest));
    const lockSession = acceptSession(lockKey, challenge, request);
    const response = decodeCbor(responseCodec, decodeHex(session.firstResponse.plaintext));
    return { ...lockSession, encryptedResponse: lockSession.encryptResponse(response) };
  };

  test('lockKey', () => {
    const keyPair = {
      secretKey: decodeHex(pairing.lockSecretKey),
      publicKey: convertToBase64(pairing.lockPublicKey),
    };
    const request = decodeCbor(handshakeRequestCodec, decodeHex(pairing.confirmPairingRequest));
    const derivedKey = acceptPairing({ keyPair, serial: pairing.serial }, request);
    expect(encodeHex(derivedKey)).toBe(pairing.lockKey);
  });

  test('the credential', () => {
    expect(issueCredential(lockKey, credential.claims)).toEqual({
      credential: convertToBase64(credential.bytes),
      credentialKey: convertToBase64(credential.credentialKey),
    });
  });

  test('the handshake response', () => {
    const response = { type: 'authenticated', encryptedResponse: openSession().encryptedResponse };
    const message = encodeCbor(handshakeResponseCodec, response);
    expect(encodeHex(message)).toBe(session.authenticatedResponse);
  });

  test('the unlock command', () => {
    const command = openSession().decryptCommand(decodeHex(session.unlockCommand.ciphertext));
    expect(command).toEqual({ type: 'unlock', eventId, isOverride: false });
  });

  test('the frames of the unlock command', () => {
    const frames = splitIntoFrames(decodeHex(session.unlockCommand.ciphertext), 23);
    expect(frames.map(encodeHex)).toEqual(session.unlockCommand.framesAtMtu23);
  });

  test('the unlock response', () => {
    const ciphertext = openSession().encryptResponse({
      result: 'ok',
      status: {
        state: 'unlocked',
        userId: 'ana',
        userName: 'Ana Ruiz',
        eventId,
        stateChangedAt: at,
        stateSequenceNumber: 1,
        lastSequenceNumber: 1,
        battery: 100,
        clockMs: at,
        appliedConfigVersion: 0,
      },
      records: [{ sequenceNumber: 1, record: convertToBase64(logRecord.encrypted) }],
    });
    expect(encodeHex(ciphertext)).toBe(session.unlockResponse.ciphertext);
  });

  test('the log record', () => {
    const record = convertToBase64(logRecord.encrypted);
    expect(decryptLogRecord(lockKey, record)).toEqual(logRecord.fields);
  });

  test('the config', () => {
    const codeHash = hashCode(lockKey, config.digits);
    expect(decryptConfig(lockKey, convertToBase64(config.encrypted))).toEqual({
      configVersion: 1,
      issuedAt: at,
      codes: [{ codeId: 'gate-code', codeHash, startsAt: at, endsAt: at + 3_600_000 }],
      revocations: [{ userId: 'ben', configVersion: 1 }],
    });
  });

  test('the clock tag', () => {
    const authTag = signClock(lockKey, { challenge, serverTimeMs: clock.serverTimeMs });
    expect(authTag).toBe(convertToBase64(clock.authTag));
  });
});
