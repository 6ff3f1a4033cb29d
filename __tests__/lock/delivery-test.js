import times from 'lodash-es/times.js';

import { TYPICAL_LINK_MODEL } from '../../dev/simulator/linkModel.js';
import {
  EVENT_ID,
  installFakeTimers,
  runUntilSettled,
  setUpPairedLock,
} from '../../mocks/lockFixture.js';

installFakeTimers();

const setUpConnectedLock = async managerOptions => {
  const fixture = await setUpPairedLock(managerOptions);
  const { transport, target } = fixture;
  await runUntilSettled(transport.connectToLock(target));
  const runUnlock = () => runUntilSettled(transport.unlock(target, { eventId: EVENT_ID }));
  return { ...fixture, runUnlock };
};

test('an unlock on an open connection takes one round trip', async () => {
  const { manager, runUnlock } = await setUpConnectedLock();
  const { roundTripCount } = manager.getCounters();

  await runUnlock();

  expect(manager.getCounters().roundTripCount).toBe(roundTripCount + 1);
});

test('a response that arrives before the write resolves is received', async () => {
  const { manager, runUnlock } = await setUpConnectedLock({ linkModel: TYPICAL_LINK_MODEL });
  manager.injectFault('earlyNotification');
  expect((await runUnlock()).value.result).toBe('ok');
});

describe('a slow lock', () => {
  test('times out 10 s after the command, which is sent once', async () => {
    const { lock, runUnlock } = await setUpConnectedLock();
    lock.setResponding(false);

    const outcome = await runUnlock();

    expect(outcome).toMatchObject({ error: { reason: 'lockTimeout' }, elapsedMs: 10_000 });
    expect(lock.getState().commandCounts.unlock).toBe(1);
  });

  test('times out after 10 s when a log read has stalled first', async () => {
    const { lock, transport, target, runUnlock } = await setUpConnectedLock();
    lock.setResponding(false);
    transport.readLogRecords(target, { fromSequenceNumber: 1 }).catch(() => {});
    await jest.advanceTimersByTimeAsync(500);

    const outcome = await runUnlock();

    expect(outcome).toMatchObject({ error: { reason: 'lockTimeout' }, elapsedMs: 10_000 });
  });

  test('is not interrupted by the idle timeout', async () => {
    const { lock, runUnlock } = await setUpConnectedLock();
    await jest.advanceTimersByTimeAsync(9_999);
    lock.setResponseDelay(9_000);
    expect((await runUnlock()).value.result).toBe('ok');
  });

  test('that opens at 11 s reports the unlock on the next connection', async () => {
    const { lock, transport, target, runUnlock } = await setUpConnectedLock();
    lock.setResponseDelay(11_000);
    const { error } = await runUnlock();
    await jest.advanceTimersByTimeAsync(1_000);

    const status = await transport.getStatus(target);

    expect(error.reason).toBe('lockTimeout');
    expect(status).toMatchObject({ state: 'unlocked', eventId: EVENT_ID });
  });
});

describe('a failed connection', () => {
  test.each([
    ['staleConnection', 185],
    ['staleConnection', 23],
    ['dropBeforeWrite', 185],
    ['dropBeforeWrite', 23],
    ['dropAfterWrite', 23],
  ])('does not lose a command that the lock never got (%s, MTU %i)', async (fault, mtu) => {
    const { lock, manager, runUnlock } = await setUpConnectedLock({ mtu });
    manager.injectFault(fault);

    expect((await runUnlock()).value.result).toBe('ok');
    expect(lock.getState().commandCounts.unlock).toBe(1);
  });

  test('does not lose a command sent just as the lock disconnects', async () => {
    const { lock, runUnlock } = await setUpConnectedLock();
    lock.dropConnection();
    expect((await runUnlock()).value.result).toBe('ok');
  });

  test('does not lose a command that was waiting when a log read timed out', async () => {
    const { lock, transport, target, runUnlock } = await setUpConnectedLock();
    lock.setResponding(false);
    transport.readLogRecords(target, { fromSequenceNumber: 1 }).catch(() => {});
    await jest.advanceTimersByTimeAsync(9_500);
    lock.setResponding(true);

    expect((await runUnlock()).value.result).toBe('ok');
  });

  test('does not repeat an unacknowledged command that the lock executed', async () => {
    const { lock, manager, runUnlock } = await setUpConnectedLock();
    manager.injectFault('dropAfterWrite');

    expect((await runUnlock()).error.reason).toBe('connectionLost');
    expect(lock.getState()).toMatchObject({ state: 'unlocked', commandCounts: { unlock: 1 } });
  });

  test.each([
    ['before', 'locked'],
    ['after', 'unlocked'],
  ])('does not repeat an acknowledged command (drop %s execution)', async (timing, state) => {
    const { lock, runUnlock } = await setUpConnectedLock();
    lock.dropOnNextLatchCommand(timing);

    expect((await runUnlock()).error.reason).toBe('connectionLost');
    expect(lock.getState()).toMatchObject({ state, commandCounts: { unlock: 1 } });
  });

  test('leaves the outcome unknown if the lock is gone after an unacknowledged write', async () => {
    const { lock, runUnlock } = await setUpConnectedLock({ linkModel: TYPICAL_LINK_MODEL });
    setTimeout(() => lock.setInRange(false), 10);
    expect((await runUnlock()).error.reason).toBe('connectionLost');
  });

  test('leaves the outcome unknown if disconnectAll precedes the acknowledgment', async () => {
    const fixture = await setUpConnectedLock({ linkModel: TYPICAL_LINK_MODEL });
    setTimeout(fixture.transport.disconnectAll, TYPICAL_LINK_MODEL.connectionIntervalMs + 1);

    expect((await fixture.runUnlock()).error.reason).toBe('connectionLost');
    expect(fixture.lock.getState().state).toBe('unlocked');
  });

  test('leaves the outcome unknown if Bluetooth is turned off after the command', async () => {
    const { lock, manager, runUnlock } = await setUpConnectedLock();
    lock.setResponseDelay(2_000);
    setTimeout(() => manager.setState('PoweredOff'), 1_000);
    expect((await runUnlock()).error.reason).toBe('connectionLost');
  });
});

describe('background exchanges', () => {
  const SLOW_LINK = { mtu: 23, linkModel: TYPICAL_LINK_MODEL };
  const CODES = times(100, index => ({ digits: String(100_000 + index) }));

  test('an unlock goes ahead of those that are waiting', async () => {
    const { transport, target } = await setUpConnectedLock();

    const [firstStatus, secondStatus] = await Promise.all([
      transport.getStatus(target),
      transport.getStatus(target),
      transport.unlock(target, { eventId: EVENT_ID }),
    ]);

    expect([firstStatus.state, secondStatus.state]).toEqual(['locked', 'unlocked']);
  });

  test('a config may take longer than the command timeout to send', async () => {
    const { transport, target, createConfig } = await setUpConnectedLock(SLOW_LINK);
    const config = createConfig({ codes: CODES });

    const { value, elapsedMs } = await runUntilSettled(transport.applyConfig(target, config));

    expect(elapsedMs).toBeGreaterThan(10_000);
    expect(value.status.appliedConfigVersion).toBe(1);
  });

  test('an unlock interrupts a long config, which is then sent again', async () => {
    const { transport, target, createConfig, runUnlock } = await setUpConnectedLock(SLOW_LINK);
    const applying = transport.applyConfig(target, createConfig({ codes: CODES }));
    await jest.advanceTimersByTimeAsync(1_000);

    const unlockOutcome = await runUnlock();
    const configOutcome = await runUntilSettled(applying);

    expect(unlockOutcome.elapsedMs).toBeLessThan(1_000);
    expect(configOutcome.value.status).toMatchObject({
      state: 'unlocked',
      appliedConfigVersion: 1,
    });
  });
});
