import { createFakeBleManager } from '../dev/simulator/fakeBleManager.js';
import { createRadio } from '../dev/simulator/radio.js';
import { createSimulatedLock } from '../dev/simulator/simulatedLock.js';
import { DAY_MS } from '../functions/domain/limits.js';
import { encryptConfig, hashCode } from '../functions/protocol/config.js';
import { issueCredential } from '../functions/protocol/credential.js';
import { decryptLogRecord } from '../functions/protocol/logRecord.js';
import { createPairing } from '../functions/protocol/pairing.js';
import { createLockTransport } from '../src/lock/lockTransport.js';

const SERIAL = 'YK-1001';
const EVENT_ID = '3f2b8c1e-7a4d-4e9b-b6c5-0d1e2f3a4b5c';
const START_TIME = Date.parse('2027-01-12T06:00:00-06:00');

/** Runs each test of the calling file on fake timers, from START_TIME. */
const installFakeTimers = () => {
  beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
  afterEach(() => jest.useRealTimers());
};

/** Advances fake timers until `promise` settles. Returns { value, error, elapsedMs }. */
const runUntilSettled = async promise => {
  const startTime = Date.now();
  let outcome = null;
  const recordOutcome = fields => {
    outcome = { ...fields, elapsedMs: Date.now() - startTime };
  };
  promise.then(
    value => recordOutcome({ value }),
    error => recordOutcome({ error }),
  );
  await jest.advanceTimersByTimeAsync(0);
  while (!outcome) {
    if (jest.getTimerCount() === 0) {
      throw new Error('promise is pending and no timer is left to settle it');
    }
    await jest.advanceTimersToNextTimerAsync();
  }
  return outcome;
};

/** The production transport over a fake BleManager made with `managerOptions`. */
const createPhone = managerOptions => {
  const manager = createFakeBleManager(managerOptions);
  return { manager, transport: createLockTransport({ createBleManager: () => manager }) };
};

const addLock = (radio, serial) => {
  const lock = createSimulatedLock({ serial, clock: { getNow: () => Date.now() } });
  radio.addLock(lock);
  return lock;
};

const registerLock = async lockPublicKey => createPairing({ lockPublicKey, serial: SERIAL });

const setUpUnpairedLock = managerOptions => {
  const radio = createRadio();
  return { radio, lock: addLock(radio, SERIAL), ...createPhone({ radio, ...managerOptions }) };
};

/** A worker's claims for the next 24 hours, with `overrides`. */
const createClaims = overrides => ({
  userId: 'ana',
  userName: 'Ana Ruiz',
  isManager: false,
  configVersion: 0,
  issuedAt: Date.now(),
  expiresAt: Date.now() + DAY_MS,
  accessIntervals: [[Date.now(), Date.now() + DAY_MS]],
  ...overrides,
});

/** A paired lock, a phone beside it, and the server's operations on the lock's key. */
const setUpPairedLock = async managerOptions => {
  const radio = createRadio();
  const lock = addLock(radio, SERIAL);
  const { lockKey } = await createPhone({ radio }).transport.pair(SERIAL, registerLock);

  const createTarget = overrides => ({
    serial: SERIAL,
    ...issueCredential(lockKey, createClaims(overrides)),
  });

  const createConfig = ({ codes = [], ...overrides } = {}) =>
    encryptConfig(lockKey, {
      configVersion: 1,
      issuedAt: Date.now(),
      revocations: [],
      codes: codes.map(({ digits, ...fields }) => ({
        codeId: 'gate-code',
        codeHash: hashCode(lockKey, digits),
        startsAt: null,
        endsAt: null,
        ...fields,
      })),
      ...overrides,
    });

  const readLog = () => lock.getLogEntries().map(({ record }) => decryptLogRecord(lockKey, record));

  return {
    ...createPhone({ radio, ...managerOptions }),
    radio,
    lock,
    lockKey,
    target: createTarget(),
    createTarget,
    createConfig,
    readLog,
  };
};

export {
  EVENT_ID,
  SERIAL,
  START_TIME,
  addLock,
  createClaims,
  createPhone,
  installFakeTimers,
  registerLock,
  runUntilSettled,
  setUpPairedLock,
  setUpUnpairedLock,
};
