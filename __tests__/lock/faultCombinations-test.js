import fc from 'fast-check';

import { FAULT_NAMES } from '../../dev/simulator/fakeBleManager.js';
import { INSTANT_LINK_MODEL, TYPICAL_LINK_MODEL } from '../../dev/simulator/linkModel.js';
import {
  EVENT_ID,
  installFakeTimers,
  runUntilSettled,
  setUpPairedLock,
} from '../../mocks/lockFixture.js';

const POSSIBLE_UNLOCK_COUNTS = {
  ok: [1],
  outOfRange: [0],
  connectionLost: [0, 1],
  lockTimeout: [0, 1],
};

const scenarios = fc.record({
  mtu: fc.constantFrom(23, 185),
  linkModel: fc.constantFrom(INSTANT_LINK_MODEL, TYPICAL_LINK_MODEL),
  isConnected: fc.boolean(),
  isReadingLog: fc.boolean(),
  responseDelayMs: fc.constantFrom(0, 500, 4_000, 11_000),
  faults: fc.array(fc.constantFrom(...FAULT_NAMES), { maxLength: 3 }),
  dropTimesMs: fc.array(fc.oneof(fc.nat(500), fc.nat(6_000)), { maxLength: 3 }),
});

installFakeTimers();

test("under any mix of link faults, an unlock's outcome agrees with what the lock got", async () => {
  const checkScenario = async ({ mtu, linkModel, ...scenario }) => {
    const { lock, manager, transport, target } = await setUpPairedLock({ mtu, linkModel });
    if (scenario.isConnected) {
      await runUntilSettled(transport.connectToLock(target));
    }
    lock.setResponseDelay(scenario.responseDelayMs);
    scenario.faults.forEach(fault => manager.injectFault(fault));
    scenario.dropTimesMs.forEach(timeMs => setTimeout(lock.dropConnection, timeMs));
    if (scenario.isReadingLog) {
      transport.readLogRecords(target, { fromSequenceNumber: 1 }).catch(() => {});
    }

    const { value, error } = await runUntilSettled(transport.unlock(target, { eventId: EVENT_ID }));
    await jest.advanceTimersByTimeAsync(60_000);

    const possibleCounts = POSSIBLE_UNLOCK_COUNTS[value?.result ?? error.reason];
    expect(possibleCounts).toContain(lock.getState().commandCounts.unlock);
  };

  await fc.assert(fc.asyncProperty(scenarios, checkScenario), { seed: 1, numRuns: 60 });
});
