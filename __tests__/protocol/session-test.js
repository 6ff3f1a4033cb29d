import { randomBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { createRadio } from '../../dev/simulator/radio.js';
import { issueCredential } from '../../functions/protocol/credential.js';
import { encodeCbor } from '../../functions/protocol/encoding.js';
import { splitIntoFrames } from '../../functions/protocol/frames.js';
import { handshakeRequestCodec } from '../../functions/protocol/messages.js';
import { startSession } from '../../functions/protocol/session.js';
import { alterByte, connectRawClient } from '../../mocks/lockClient.js';
import {
  EVENT_ID,
  SERIAL,
  createClaims,
  createPhone,
  installFakeTimers,
  setUpPairedLock,
} from '../../mocks/lockFixture.js';
import { createImpostorLock } from '../../mocks/lockImpostor.js';

const UNLOCK = { type: 'unlock', eventId: EVENT_ID, isOverride: false };
const AUTHENTICATION_FAILURE = { reason: 'lockAuthenticationFailed' };

installFakeTimers();

describe('the lock', () => {
  test('refuses a replayed session', async () => {
    const { lock, target } = await setUpPairedLock();
    const client = connectRawClient(lock);
    client.sendMessage(client.authenticate(target).encryptCommand(UNLOCK));
    client.close();
    lock.closeByHand();

    client.sentMessages.forEach(connectRawClient(lock).sendMessage);

    expect(lock.getState()).toMatchObject({
      state: 'locked',
      lastSequenceNumber: 2,
      isConnected: false,
    });
  });

  test('refuses a command replayed within its session', async () => {
    const { lock, target } = await setUpPairedLock();
    const client = connectRawClient(lock);
    const message = client.authenticate(target).encryptCommand(UNLOCK);
    client.sendMessage(message);
    lock.closeByHand();

    client.sendMessage(message);

    expect(lock.getState()).toMatchObject({ state: 'locked', isConnected: false });
  });

  test('refuses an altered command', async () => {
    const { lock, target } = await setUpPairedLock();
    const client = connectRawClient(lock);

    client.sendMessage(alterByte(client.authenticate(target).encryptCommand(UNLOCK), 10));

    expect(lock.getState()).toMatchObject({ state: 'locked', isConnected: false });
  });

  test('refuses a credential issued under another key', async () => {
    const { transport } = await setUpPairedLock();
    const target = { serial: SERIAL, ...issueCredential(randomBytes(32), createClaims()) };

    await expect(transport.unlock(target, UNLOCK)).rejects.toMatchObject(AUTHENTICATION_FAILURE);
  });

  test("refuses a worker's credential altered to a manager's", async () => {
    const { transport, target, createTarget } = await setUpPairedLock();
    const { credential } = createTarget({ isManager: true });

    const unlocking = transport.unlock({ ...target, credential }, UNLOCK);

    await expect(unlocking).rejects.toMatchObject(AUTHENTICATION_FAILURE);
  });

  test('refuses a copied credential without its key', async () => {
    const { transport, target } = await setUpPairedLock();
    const credentialKey = base64.encode(randomBytes(32));

    const unlocking = transport.unlock({ ...target, credentialKey }, UNLOCK);

    await expect(unlocking).rejects.toMatchObject(AUTHENTICATION_FAILURE);
  });

  test('drops a connection that has not authenticated in 5 s, even an active one', async () => {
    const { lock } = await setUpPairedLock();
    const client = connectRawClient(lock);

    jest.advanceTimersByTime(4_999);
    client.writeFrame(splitIntoFrames(new Uint8Array(50), 23)[0]);
    expect(lock.getState().isConnected).toBe(true);
    jest.advanceTimersByTime(1);
    expect(lock.getState().isConnected).toBe(false);
  });

  test('drops an authenticated connection after 30 s idle', async () => {
    const { lock, target } = await setUpPairedLock();
    connectRawClient(lock).authenticate(target);

    jest.advanceTimersByTime(29_999);
    expect(lock.getState().isConnected).toBe(true);
    jest.advanceTimersByTime(1);
    expect(lock.getState().isConnected).toBe(false);
  });
});

describe('the phone', () => {
  const unlockImpostor = (target, impostorOptions) => {
    const radio = createRadio();
    radio.addLock(createImpostorLock({ serial: SERIAL, ...impostorOptions }));
    return createPhone({ radio }).transport.unlock(target, UNLOCK);
  };

  test("refuses an impostor that replays the real lock's challenge and response", async () => {
    const { lock, target } = await setUpPairedLock();
    const { challenge, sendMessage } = connectRawClient(lock);
    const { handshakeRequest } = startSession(target, challenge);
    const response = sendMessage(encodeCbor(handshakeRequestCodec, handshakeRequest));

    const unlocking = unlockImpostor(target, { challenge, frames: splitIntoFrames(response, 185) });

    await expect(unlocking).rejects.toMatchObject(AUTHENTICATION_FAILURE);
  });

  test('does not accept an altered response to a command', async () => {
    const { lock, transport, target } = await setUpPairedLock();
    const { acceptConnection } = lock;
    const alterAfterUnlock = frame =>
      lock.getState().state === 'unlocked' ? alterByte(frame, -1) : frame;
    lock.acceptConnection = ({ onFrame, onClose }) =>
      acceptConnection({ onFrame: frame => onFrame(alterAfterUnlock(frame)), onClose });

    const unlocking = transport.unlock(target, UNLOCK);

    await expect(unlocking).rejects.toMatchObject({ reason: 'connectionLost' });
  });

  test('refuses a lock with another protocol version', async () => {
    const { target } = await setUpPairedLock();
    const challenge = base64.encode(Uint8Array.of(2, ...randomBytes(16)));

    const unlocking = unlockImpostor(target, { challenge, frames: [] });

    await expect(unlocking).rejects.toMatchObject(AUTHENTICATION_FAILURE);
  });
});
