import times from 'lodash-es/times.js';

import { countEffects } from '../../mocks/simulation/effects.js';
import { checkInvariants } from '../../mocks/simulation/invariants.js';
import { runScenario } from '../../mocks/simulation/scenario.js';
import { setUpSimulationServer } from '../../mocks/simulation/simulationServer.js';

const BEN = { phoneIndex: 2, userIndex: 2 };

// More than the steps of an unlock.
const STEP_COUNT = 14;

const server = setUpSimulationServer();

/** Checks every invariant after `operations`, and returns the counts of their effects. */
const checkScenario = async operations => {
  const outcome = await runScenario(server, operations);
  checkInvariants(outcome);
  return countEffects([outcome]);
};

const listUnlocksWithFaultAtEachStep = faultName =>
  times(STEP_COUNT).flatMap(stepIndex => [
    { name: 'unlock', ...BEN, fault: { name: faultName, stepIndex } },
    { name: 'closeByHand' },
  ]);

test('an unlock keeps its person and photo when the app is terminated at any step', async () => {
  const counts = await checkScenario(listUnlocksWithFaultAtEachStep('termination'));

  const uninterruptedCount = STEP_COUNT - counts.termination;
  expect(uninterruptedCount).toBeGreaterThan(0);
  expect(counts.unlockWithPhoto).toBeGreaterThan(uninterruptedCount);
});

test('an unlock is refused or keeps its photo when the disk fills at any step', async () => {
  const counts = await checkScenario(listUnlocksWithFaultAtEachStep('fullDisk'));

  expect(counts.storageFullError + counts.unlockWithPhoto).toBe(STEP_COUNT);
});

test('an unlock keeps its person and photo when the user signs out at any step', async () => {
  const counts = await checkScenario(listUnlocksWithFaultAtEachStep('concurrentSignOut'));

  expect(counts.connectionLostError).toBeGreaterThan(0);
});

test("an unconfirmed unlock keeps its photo after its user's removal", async () => {
  const counts = await checkScenario([
    { name: 'unlock', ...BEN, fault: { name: 'dropAfterCommand', stepIndex: 0 } },
    { name: 'removeMember', ...BEN },
  ]);

  expect(counts).toMatchObject({ connectionLostError: 1, memberRemoval: 1, unlockWithPhoto: 1 });
});

test('a phone that learns of a removal while the camera is open queues nothing', async () => {
  const counts = await checkScenario([
    { name: 'removeMember', ...BEN },
    { name: 'unlock', ...BEN, fault: { name: 'concurrentRefresh', stepIndex: 0 } },
  ]);

  expect(counts).not.toHaveProperty('unlockWithPhoto');
});
