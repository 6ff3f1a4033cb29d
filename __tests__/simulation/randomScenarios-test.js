import fc from 'fast-check';
import chunk from 'lodash-es/chunk.js';
import pickBy from 'lodash-es/pickBy.js';
import { z } from 'zod';

import { DAY_MS } from '../../functions/domain/limits.js';
import { countEffects } from '../../mocks/simulation/effects.js';
import { checkInvariants } from '../../mocks/simulation/invariants.js';
import {
  generateOperations,
  operationArbitrary,
} from '../../mocks/simulation/operationArbitrary.js';
import { runScenario } from '../../mocks/simulation/scenario.js';
import { setUpSimulationServer } from '../../mocks/simulation/simulationServer.js';

const OPERATIONS_PER_SCENARIO = 100;
const QUICK_OPERATION_COUNT = 300;
const TIMEOUT_PER_OPERATION_MS = 1000;

// Every invariant holds for a run in which nothing happens, so a run must also reach these counts.
const MINIMUM_EFFECT_COUNTS = {
  unlockWithPhoto: 12,
  unlockWithoutPhoto: 5,
  override: 2,
  appLock: 8,
  closingByHand: 6,
  denial: 3,
  keypadUnlock: 1,
  codeRevocation: 1,
  transferRequested: 6,
  transferAccepted: 2,
  transferDeclined: 1,
  transferWithdrawn: 1,
  transferExpired: 1,
  transferCancelled: 1,
  holderReassigned: 1,
  permissionRevocation: 1,
  memberRemoval: 1,
  accessRevoked: 1,
  termination: 12,
  lostRequest: 2,
  lostResponse: 2,
  lateRequest: 1,
  slowResponse: 1,
  connectionLostError: 2,
  lockTimeoutError: 1,
  outOfRangeError: 1,
  storageFullError: 1,
};

const {
  SIMULATION_OPERATIONS: operationCount,
  SIMULATION_SEED: seed,
  SIMULATION_SHRINK: shouldShrink,
} = z
  .object({
    SIMULATION_OPERATIONS: z.coerce
      .number()
      .int()
      .min(QUICK_OPERATION_COUNT)
      .default(QUICK_OPERATION_COUNT),
    SIMULATION_SEED: z.coerce.number().int().default(1),
    SIMULATION_SHRINK: z.stringbool().default(false),
  })
  .parse({ ...process.env });

const server = setUpSimulationServer();

const outcomes = [];
let runDetails;

const checkScenario = async operations => {
  const outcome = await runScenario(server, operations);
  outcomes.push(outcome);
  checkInvariants(outcome);
};

// Passing the scenarios as examples gives an exact operation count and still lets a failure shrink.
beforeAll(
  async () => {
    const scenarios = chunk(generateOperations({ seed, operationCount }), OPERATIONS_PER_SCENARIO);
    const operationsArbitrary = fc.array(fc.noShrink(operationArbitrary));
    runDetails = await fc.check(fc.asyncProperty(operationsArbitrary, checkScenario), {
      seed,
      examples: scenarios.map(operations => [operations]),
      numRuns: scenarios.length,
      endOnFailure: !shouldShrink,
    });
    if (operationCount > QUICK_OPERATION_COUNT) {
      console.info(countEffects(outcomes));
    }
  },
  shouldShrink ? DAY_MS : operationCount * TIMEOUT_PER_OPERATION_MS,
);

test(`every invariant holds over ${operationCount} operations with seed ${seed}`, () => {
  if (runDetails.failed) {
    throw new Error(fc.defaultReportMessage(runDetails), { cause: runDetails.errorInstance });
  }
  expect(outcomes).toHaveLength(Math.ceil(operationCount / OPERATIONS_PER_SCENARIO));
});

test('each kind of operation and fault takes effect often enough', () => {
  const counts = countEffects(outcomes);
  const isTooRare = (minimumCount, effectName) => (counts[effectName] ?? 0) < minimumCount;

  expect(pickBy(MINIMUM_EFFECT_COUNTS, isTooRare)).toEqual({});
});
