import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import {
  EVENT_ID,
  START_TIME,
  installFakeTimers,
  setUpPairedLock,
} from '../../mocks/lockFixture.js';

const EVENT = { eventId: EVENT_ID };
const OVERRIDE = { eventId: EVENT_ID, isOverride: true };
const MANAGER = { userId: 'mia', userName: 'Mia Cole', isManager: true };

installFakeTimers();

describe.each([23, 185])('at MTU %i', mtu => {
  let lock, transport, target, createTarget, createConfig, readLog;

  beforeEach(async () => {
    ({ lock, transport, target, createTarget, createConfig, readLog } = await setUpPairedLock({
      mtu,
    }));
  });

  const revokeUser = userId =>
    transport.applyConfig(target, createConfig({ revocations: [{ userId, configVersion: 1 }] }));

  test('unlock reports the user as holder', async () => {
    const { status } = await transport.unlock(target, EVENT);

    expect(status).toEqual({
      state: 'unlocked',
      userId: 'ana',
      userName: 'Ana Ruiz',
      eventId: EVENT_ID,
      stateChangedAt: START_TIME,
      stateSequenceNumber: 1,
      lastSequenceNumber: 1,
      battery: 100,
      clockMs: START_TIME,
      appliedConfigVersion: 0,
    });
  });

  test('a name outside ASCII is returned unchanged', async () => {
    const userName = 'José Nguyễn 王伟 👷';
    const { status } = await transport.unlock(createTarget({ userName }), EVENT);
    expect(status.userName).toBe(userName);
  });

  test('an expired credential cannot unlock', async () => {
    jest.setSystemTime(START_TIME + DAY_MS);

    expect(await transport.unlock(target, EVENT)).toMatchObject({
      result: 'credentialExpired',
      status: { state: 'locked' },
      record: null,
    });
  });

  test('an expired credential can lock', async () => {
    await transport.unlock(target, EVENT);
    jest.setSystemTime(START_TIME + DAY_MS);
    expect((await transport.lock(target, EVENT)).status.state).toBe('locked');
  });

  test('a revoked credential cannot unlock', async () => {
    await revokeUser('ana');
    expect((await transport.unlock(target, EVENT)).result).toBe('credentialRevoked');
  });

  test('a revoked credential can lock', async () => {
    await transport.unlock(target, EVENT);
    await revokeUser('ana');
    expect((await transport.lock(target, EVENT)).result).toBe('ok');
  });

  test('a credential issued after the revocation can unlock', async () => {
    await revokeUser('ana');
    expect((await transport.unlock(createTarget({ configVersion: 1 }), EVENT)).result).toBe('ok');
  });

  test("another user's revocation has no effect", async () => {
    await revokeUser('ben');
    expect((await transport.unlock(target, EVENT)).result).toBe('ok');
  });

  test.each([
    [-1, 'outsideAccessInterval'],
    [0, 'ok'],
    [MINUTE_MS - 1, 'ok'],
    [MINUTE_MS, 'outsideAccessInterval'],
  ])('unlock %i ms into a one-minute interval returns %s', async (offsetMs, expectedResult) => {
    const start = START_TIME + MINUTE_MS;
    const scheduledTarget = createTarget({ accessIntervals: [[start, start + MINUTE_MS]] });
    jest.setSystemTime(start + offsetMs);
    expect((await transport.unlock(scheduledTarget, EVENT)).result).toBe(expectedResult);
  });

  test.each([
    ['another worker', { userId: 'ben' }, EVENT],
    ["a worker's override", { userId: 'ben' }, OVERRIDE],
    ['a manager without an override', MANAGER, EVENT],
  ])('an open lock refuses %s and names the holder', async (_description, claims, options) => {
    await transport.unlock(target, EVENT);

    expect(await transport.unlock(createTarget(claims), options)).toMatchObject({
      result: 'alreadyUnlocked',
      status: { userId: 'ana', lastSequenceNumber: 1 },
    });
  });

  test("a manager's override takes over an open lock", async () => {
    await transport.unlock(target, EVENT);
    await transport.unlock(createTarget(MANAGER), OVERRIDE);
    expect(readLog()[1]).toMatchObject({ type: 'unlock', userId: 'mia', isOverride: true });
  });

  test('an override of a closed lock is an ordinary unlock', async () => {
    await transport.unlock(createTarget(MANAGER), OVERRIDE);
    expect(readLog()).toMatchObject([{ type: 'unlock', isOverride: false }]);
  });

  test('the log names the user who locked, not the holder', async () => {
    await transport.unlock(target, EVENT);
    await transport.lock(createTarget({ userId: 'ben' }), EVENT);
    expect(readLog()[1]).toMatchObject({ type: 'lock', userId: 'ben' });
  });

  test('locking a closed lock writes no record', async () => {
    expect((await transport.lock(target, EVENT)).result).toBe('alreadyLocked');
    expect(readLog()).toEqual([]);
  });

  test('an open shackle prevents locking', async () => {
    await transport.unlock(target, EVENT);
    lock.setShackleOpen(true);

    expect(await transport.lock(target, EVENT)).toMatchObject({
      result: 'shackleOpen',
      status: { state: 'unlocked' },
    });
  });

  test.each([-1, 0, 30, 255, null])('the battery reading %p is passed on', async reading => {
    lock.setBattery(reading);
    expect(await transport.battery(target)).toBe(reading);
  });

  test("a manager's reset erases the pairing, codes and log", async () => {
    await transport.applyConfig(target, createConfig({ codes: [{ digits: '123456' }] }));

    expect((await transport.resetLock(createTarget(MANAGER))).result).toBe('ok');

    expect(lock.getState()).toMatchObject({ isPaired: false, codeCount: 0 });
    expect(lock.getLogEntries()).toEqual([]);
  });

  test('a worker cannot reset', async () => {
    expect((await transport.resetLock(target)).result).toBe('notAllowed');
  });

  test('a revoked manager cannot reset', async () => {
    await revokeUser('mia');
    expect((await transport.resetLock(createTarget(MANAGER))).result).toBe('credentialRevoked');
  });
});
