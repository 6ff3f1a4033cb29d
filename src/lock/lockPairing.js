import { exchangeHandshake } from './connector.js';

/**
 * Each pairing message gets its own connection, because `registerLock` may outlast the lock's
 * authentication timeout. Every step is idempotent, so a second call resumes an interrupted one.
 */
const pairLock = async ({ connector, serial, signal, registerLock }) => {
  const sendPairingRequest = (request, expectedType) => {
    const runHandshake = async channel => {
      const response = await exchangeHandshake(channel, request, expectedType);
      channel.close();
      return response;
    };
    return connector.connect({ serial, signal, runHandshake });
  };

  const { lockPublicKey } = await sendPairingRequest({ type: 'getPublicKey' }, 'publicKey');
  const registration = await registerLock(lockPublicKey);
  const { serverPublicKey, confirmationTag } = registration;
  await sendPairingRequest({ type: 'confirmPairing', serverPublicKey, confirmationTag }, 'paired');
  return registration;
};

export { pairLock };
