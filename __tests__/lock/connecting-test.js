import { TYPICAL_LINK_MODEL } from '../../dev/simulator/linkModel.js';
import {
  EVENT_ID,
  createPhone,
  installFakeTimers,
  runUntilSettled,
  setUpPairedLock,
} from '../../mocks/lockFixture.js';

const EVENT = { eventId: EVENT_ID };

installFakeTimers();

let radio, lock, manager, transport, target, createTarget;

beforeEach(async () => {
  ({ radio, lock, manager, transport, target, createTarget } = await setUpPairedLock());
});

const runUnlock = () => runUntilSettled(transport.unlock(target, EVENT));

describe('finding the lock', () => {
  test.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'bluetoothDenied'],
    ['Unsupported', 'bluetoothUnsupported'],
    ['Unknown', 'bluetoothFailed'],
  ])('a state that stays %s fails with %s', async (state, reason) => {
    manager.setState(state);
    expect((await runUnlock()).error.reason).toBe(reason);
  });

  test('an absent lock is out of range after 6 s', async () => {
    lock.setInRange(false);
    expect(await runUnlock()).toMatchObject({ error: { reason: 'outOfRange' }, elapsedMs: 6_000 });
  });

  test('an absent lock with a cached device id is out of range after 6 s', async () => {
    await transport.connectToLock(target);
    lock.setInRange(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(await runUnlock()).toMatchObject({ error: { reason: 'outOfRange' }, elapsedMs: 6_000 });
  });

  test('a command joins a search in progress', async () => {
    lock.setInRange(false);
    const connecting = transport.connectToLock(target).catch(error => error);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(await runUnlock()).toEqual({ error: await connecting, elapsedMs: 4_000 });
  });

  test('a command with a refreshed credential does not search a second time', async () => {
    lock.setInRange(false);
    transport.connectToLock(createTarget({ configVersion: 1 })).catch(() => {});

    expect(await runUnlock()).toMatchObject({ error: { reason: 'outOfRange' }, elapsedMs: 6_000 });
  });

  test('a lock that comes into range during the search opens', async () => {
    lock.setInRange(false);
    setTimeout(() => lock.setInRange(true), 5_000);
    expect(await runUnlock()).toMatchObject({ value: { result: 'ok' }, elapsedMs: 5_000 });
  });

  test('a command that failed as out of range is not sent later', async () => {
    lock.setInRange(false);
    await runUnlock();

    lock.setInRange(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(lock.getState().commandCounts.unlock).toBe(0);
  });

  test('a lock that is busy with another phone opens when that phone disconnects', async () => {
    const otherTransport = createPhone({ radio }).transport;
    await otherTransport.connectToLock(createTarget({ userId: 'ben' }));
    setTimeout(otherTransport.disconnectAll, 4_000);

    expect(await runUnlock()).toMatchObject({ value: { result: 'ok' }, elapsedMs: 4_000 });
  });

  test('a second connection needs no scan', async () => {
    await transport.connectToLock(target);
    transport.disconnectAll();

    await transport.connectToLock(target);

    expect(manager.getCounters()).toMatchObject({ scanStartCount: 1, connectCount: 2 });
  });

  test('a connect that fails with GATT 133 is retried', async () => {
    manager.injectFault('gatt133', 2);
    expect((await runUnlock()).value.result).toBe('ok');
    expect(manager.getCounters().connectCount).toBe(3);
  });

  test('GATT 133 on every connect ends as out of range within 6 s', async () => {
    manager.injectFault('gatt133', 100);
    const { error, elapsedMs } = await runUnlock();
    expect(error.reason).toBe('outOfRange');
    expect(elapsedMs).toBeLessThanOrEqual(6_000);
  });

  test('a connection that drops during authentication is retried', async () => {
    manager.injectFault('dropAfterWrite');
    expect((await runUnlock()).value.result).toBe('ok');
  });

  test('a refused MTU request does not fail the connection', async () => {
    manager.injectFault('mtuRefused');
    expect((await runUnlock()).value.result).toBe('ok');
    expect(manager.getCounters().connectCount).toBe(1);
  });
});

describe('sharing a connection', () => {
  test('concurrent callers use one connection', async () => {
    await Promise.all([
      transport.connectToLock(target),
      transport.getStatus(target),
      transport.unlock(target, EVENT),
    ]);
    expect(manager.getCounters().connectCount).toBe(1);
  });

  test("one user's connection never carries another's command", async () => {
    await transport.connectToLock(target);
    const { status } = await transport.unlock(createTarget({ userId: 'ben' }), EVENT);
    expect(status.userId).toBe('ben');
  });

  test('a refreshed credential does not interrupt a command in progress', async () => {
    lock.setResponseDelay(3_000);
    const unlocking = transport.unlock(target, EVENT);
    const reconnecting = transport.connectToLock(createTarget({ configVersion: 1 }));

    const { value } = await runUntilSettled(Promise.all([unlocking, reconnecting]));

    expect(value).toMatchObject([{ result: 'ok' }, { status: { state: 'unlocked' } }]);
  });
});

describe('ending a connection', () => {
  test('closeIdleConnections frees the lock at once', async () => {
    await transport.connectToLock(target);

    await transport.closeIdleConnections();
    await jest.advanceTimersByTimeAsync(0);

    expect(lock.getState().isConnected).toBe(false);
  });

  test('closeIdleConnections keeps a retained connection', async () => {
    transport.retainConnection(target);
    await transport.connectToLock(target);

    await transport.closeIdleConnections();
    await jest.advanceTimersByTimeAsync(0);

    expect(lock.getState().isConnected).toBe(true);
  });

  test('a connection ends after 10 s idle', async () => {
    await transport.connectToLock(target);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(lock.getState().isConnected).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(lock.getState().isConnected).toBe(false);
  });

  test("a retained connection outlasts the lock's idle timeout", async () => {
    transport.retainConnection(target);
    await transport.connectToLock(target);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(lock.getState().isConnected).toBe(true);
  });

  test('a released connection ends', async () => {
    const release = transport.retainConnection(target);
    await transport.connectToLock(target);

    release();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(lock.getState().isConnected).toBe(false);
  });

  test.each([
    ['scanning', 100],
    ['connecting', 700],
    ['discovering services', 1_500],
    ['authenticating', 2_060],
  ])('disconnectAll while %s cancels the command and all timers', async (_step, delayMs) => {
    ({ transport } = createPhone({ radio, linkModel: TYPICAL_LINK_MODEL }));
    setTimeout(transport.disconnectAll, delayMs);

    const outcome = await runUnlock();
    await jest.advanceTimersByTimeAsync(TYPICAL_LINK_MODEL.discoveryMs);

    expect(outcome).toMatchObject({ error: { reason: 'outOfRange' }, elapsedMs: delayMs });
    expect(lock.getState()).toMatchObject({ state: 'locked', isConnected: false });
    expect(jest.getTimerCount()).toBe(0);
  });
});
