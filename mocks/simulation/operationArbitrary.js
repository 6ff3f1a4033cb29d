import fc from 'fast-check';
import pick from 'lodash-es/pick.js';

import { BLUETOOTH_FAULTS, CONCURRENCY_FAULTS, NETWORK_FAULTS } from './faults.js';
import { LOCK_COUNT, PHONE_COUNT, USER_COUNT } from './jobsite.js';

const SHARED_PHONE_INDEX = PHONE_COUNT - 1;

const PLAIN_OBJECT = { noNullPrototype: true };

const createIndexArbitrary = count => fc.nat(count - 1);

const createNameArbitrary = faults => fc.constantFrom(...Object.keys(faults));

/** Half of the values are null. The others are a fault within the first `stepCount` steps. */
const createFaultArbitrary = (linkFaults, stepCount) => {
  const name = fc.oneof(
    { weight: 4, arbitrary: fc.constant('termination') },
    { weight: 1, arbitrary: fc.constant('fullDisk') },
    { weight: 2, arbitrary: createNameArbitrary(CONCURRENCY_FAULTS) },
    { weight: 7, arbitrary: createNameArbitrary(linkFaults) },
  );
  const stepIndex = createIndexArbitrary(stepCount);
  return fc.option(fc.record({ name, stepIndex }, PLAIN_OBJECT), { freq: 2 });
};

const COMMAND_FAULT = createFaultArbitrary(BLUETOOTH_FAULTS, 12);
const RELAY_FAULT = createFaultArbitrary(BLUETOOTH_FAULTS, 24);
const SIGN_IN_FAULT = createFaultArbitrary(NETWORK_FAULTS, 32);
const SYNC_FAULT = createFaultArbitrary(NETWORK_FAULTS, 7);
const CALL_FAULT = createFaultArbitrary(NETWORK_FAULTS, 2);

// Most operations pick a lock on which they can succeed.
const LOCKED = fc.option(fc.constant('locked'), { freq: 8 });
const UNLOCKED = fc.option(fc.constant('unlocked'), { freq: 8 });

const OPERATION_MIX = {
  unlock: { weight: 36, fault: COMMAND_FAULT, preferredState: LOCKED },
  override: { weight: 6, fault: COMMAND_FAULT, preferredState: UNLOCKED },
  lock: { weight: 20, fault: COMMAND_FAULT, preferredState: UNLOCKED },
  closeByHand: { weight: 12, preferredState: UNLOCKED },
  refresh: { weight: 10, fault: SYNC_FAULT },
  relayLog: { weight: 12, fault: RELAY_FAULT },
  uploadEvents: { weight: 18, fault: SYNC_FAULT },
  uploadPhotos: { weight: 10, fault: SYNC_FAULT },
  restartApp: { weight: 2 },
  switchUser: { weight: 6, fault: SIGN_IN_FAULT, phoneIndex: fc.constant(SHARED_PHONE_INDEX) },
  createCode: { weight: 6, fault: SYNC_FAULT },
  revokeCode: { weight: 3, fault: CALL_FAULT },
  typeCode: { weight: 12, preferredState: LOCKED },
  requestTransfer: { weight: 2, fault: SYNC_FAULT, preferredState: UNLOCKED },
  acceptTransfer: { weight: 2, fault: CALL_FAULT },
  declineTransfer: { weight: 1, fault: CALL_FAULT },
  withdrawTransfer: { weight: 1, fault: CALL_FAULT },
  expireTransfers: { weight: 1 },
  reassignLock: { weight: 5, fault: CALL_FAULT, preferredState: UNLOCKED },
  revokePermissions: { weight: 2, fault: CALL_FAULT },
  removeMember: { weight: 2, fault: CALL_FAULT },
  restoreAccess: { weight: 8 },
  passMinutes: { weight: 2 },
  passHalfDay: { weight: 2 },
  driftLockClock: { weight: 2 },
};

/** Generates { name, phoneIndex, lockIndex, userIndex, preferredState, fault }. */
const createOperationArbitrary = names =>
  fc.oneof(
    ...Object.entries(pick(OPERATION_MIX, names)).map(([name, { weight, ...fields }]) => ({
      weight,
      arbitrary: fc.record(
        {
          name: fc.constant(name),
          phoneIndex: createIndexArbitrary(PHONE_COUNT),
          lockIndex: createIndexArbitrary(LOCK_COUNT),
          userIndex: createIndexArbitrary(USER_COUNT),
          ...fields,
        },
        PLAIN_OBJECT,
      ),
    })),
  );

const operationArbitrary = createOperationArbitrary(Object.keys(OPERATION_MIX));

// Left to chance, the lock would nearly always change before anyone answered a request.
const transferSequenceArbitrary = fc.tuple(
  createOperationArbitrary(['requestTransfer']),
  fc.array(operationArbitrary, { maxLength: 3 }),
  createOperationArbitrary([
    'acceptTransfer',
    'declineTransfer',
    'withdrawTransfer',
    'expireTransfers',
  ]),
);

const generateOperations = ({ seed, operationCount }) => {
  const arbitrary = fc.oneof(
    { weight: 7, arbitrary: operationArbitrary },
    { weight: 1, arbitrary: transferSequenceArbitrary },
  );
  const samples = fc.sample(arbitrary, { seed, numRuns: operationCount, unbiased: true });
  return samples.flat(Infinity).slice(0, operationCount);
};

export { generateOperations, operationArbitrary };
