import { base64 } from '@scure/base';
import memoize from 'lodash-es/memoize.js';

import { waitForDelay } from '../../dev/fakes/delay.js';
import { ProtocolError } from '../../functions/protocol/errors.js';
import { createPairing } from '../../functions/protocol/pairing.js';
import {
  SERIAL,
  createPhone,
  installFakeTimers,
  registerLock,
  runUntilSettled,
  setUpPairedLock,
  setUpUnpairedLock,
} from '../../mocks/lockFixture.js';

installFakeTimers();

test.each([23, 185])("pairing at MTU %i returns the server's registration", async mtu => {
  const { transport, lock } = setUpUnpairedLock({ mtu });

  const registration = await transport.pair(SERIAL, async lockPublicKey => ({
    ...(await registerLock(lockPublicKey)),
    lockId: 'gate',
  }));

  expect(registration.lockId).toBe('gate');
  expect(lock.getState()).toMatchObject({ isPaired: true, state: 'locked' });
});

test("a server call may outlast the lock's authentication timeout", async () => {
  const { transport, lock } = setUpUnpairedLock();
  const registerSlowly = lockPublicKey =>
    waitForDelay(20_000).then(() => registerLock(lockPublicKey));

  await runUntilSettled(transport.pair(SERIAL, registerSlowly));

  expect(lock.getState().isPaired).toBe(true);
});

test("the server's error reaches the caller and leaves the lock free", async () => {
  const { transport, lock } = setUpUnpairedLock();
  const serverError = new Error('Server is unreachable');

  await expect(transport.pair(SERIAL, () => Promise.reject(serverError))).rejects.toBe(serverError);

  expect(lock.getState()).toMatchObject({ isPaired: false, isConnected: false });
});

test('pairing that was interrupted after registration resumes with the same key', async () => {
  const { transport, lock } = setUpUnpairedLock();
  const createRegistration = jest.fn(registerLock);
  const registerOnce = memoize(createRegistration);
  const { error } = await runUntilSettled(
    transport.pair(SERIAL, lockPublicKey => {
      lock.setInRange(false);
      return registerOnce(lockPublicKey);
    }),
  );
  lock.setInRange(true);

  await runUntilSettled(transport.pair(SERIAL, registerOnce));

  expect(error.reason).toBe('outOfRange');
  expect(createRegistration).toHaveBeenCalledTimes(1);
  expect(lock.getState().isPaired).toBe(true);
});

test("pairing succeeds when the lock's confirmation is lost", async () => {
  const { transport, manager } = setUpUnpairedLock();

  const outcome = await runUntilSettled(
    transport.pair(SERIAL, lockPublicKey => {
      manager.injectFault('dropAfterWrite');
      return registerLock(lockPublicKey);
    }),
  );

  expect(outcome).toHaveProperty('value.confirmationTag');
});

test('a paired lock refuses pairing before the server is called', async () => {
  const { transport } = await setUpPairedLock();
  const register = jest.fn();

  await expect(transport.pair(SERIAL, register)).rejects.toMatchObject({ reason: 'alreadyPaired' });

  expect(register).not.toHaveBeenCalled();
});

test('of two phones pairing at once, the second to confirm is refused', async () => {
  const { transport, radio } = setUpUnpairedLock();

  const pairing = transport.pair(SERIAL, async lockPublicKey => {
    await createPhone({ radio }).transport.pair(SERIAL, registerLock);
    return registerLock(lockPublicKey);
  });

  await expect(pairing).rejects.toMatchObject({ reason: 'alreadyPaired' });
});

test('the lock refuses a confirmation made for another serial', async () => {
  const { transport, lock } = setUpUnpairedLock();

  const pairing = transport.pair(SERIAL, async lockPublicKey =>
    createPairing({ lockPublicKey, serial: 'YK-9999' }),
  );

  await expect(pairing).rejects.toMatchObject({ reason: 'lockAuthenticationFailed' });
  expect(lock.getState().isPaired).toBe(false);
});

test('the server refuses a low-order public key', () => {
  const lockPublicKey = base64.encode(new Uint8Array(32));
  expect(() => createPairing({ lockPublicKey, serial: SERIAL })).toThrow(ProtocolError);
});

test('a lock that was reset refuses every credential', async () => {
  const { transport, createTarget } = await setUpPairedLock();
  const target = createTarget({ isManager: true });
  await transport.resetLock(target);

  await expect(transport.getStatus(target)).rejects.toMatchObject({
    reason: 'lockAuthenticationFailed',
  });
});

test('a lock that was reset and paired again refuses its earlier credentials', async () => {
  const { transport, target, createTarget } = await setUpPairedLock();
  await transport.resetLock(createTarget({ isManager: true }));

  await transport.pair(SERIAL, registerLock);

  await expect(transport.connectToLock(target)).rejects.toMatchObject({
    reason: 'lockAuthenticationFailed',
  });
});
