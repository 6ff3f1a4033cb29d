import { LOG_CAPACITY, encryptLogRecord } from '../../functions/protocol/logRecord.js';
import { generateKeyPair } from '../../functions/protocol/pairing.js';
import { createObservableState } from '../fakes/observableState.js';

const createFactoryState = () => ({
  keyPair: generateKeyPair(),
  lockKey: null,
  confirmationTag: null,
  isPaired: false,
  state: 'locked',
  userId: null,
  userName: null,
  eventId: null,
  stateChangedAt: null,
  stateSequenceNumber: 0,
  lastSequenceNumber: 0,
  logEntries: [],
  appliedConfigVersion: 0,
  codes: [],
  revocations: [],
  wrongCodeCount: 0,
  lockoutCount: 0,
  keypadLockedUntil: null,
  isShackleOpen: false,
});

/** What a lock stores: its keys, state, config, log and clock. `hardwareState` outlives a reset. */
const createLockMemory = (clock, hardwareState) => {
  const { getState, setState, subscribe } = createObservableState({
    ...hardwareState,
    ...createFactoryState(),
  });

  const getTime = () => Math.round(clock.getNow() + getState().clockDriftMs);

  const setTime = timeMs => setState({ clockDriftMs: timeMs - clock.getNow() });

  const advanceTimeTo = timeMs => {
    if (timeMs > getTime()) {
      setTime(timeMs);
    }
  };

  const appendRecord = fields => {
    const { lockKey, battery, lastSequenceNumber, logEntries } = getState();
    const sequenceNumber = lastSequenceNumber + 1;
    const record = encryptLogRecord(lockKey, { ...fields, sequenceNumber, battery, at: getTime() });
    const entry = { sequenceNumber, record };
    setState({
      lastSequenceNumber: sequenceNumber,
      logEntries: [...logEntries, entry].slice(-LOG_CAPACITY),
    });
    return entry;
  };

  const appendAccessRecord = (fields, stateChanges) => {
    const entry = appendRecord(fields);
    setState({
      ...stateChanges,
      stateChangedAt: getTime(),
      stateSequenceNumber: entry.sequenceNumber,
    });
    return entry;
  };

  const recordOpening = ({ userId = null, userName = null, eventId = null, ...fields }) =>
    appendAccessRecord(
      { ...fields, userId, eventId },
      { state: 'unlocked', userId, userName, eventId },
    );

  const recordClosing = fields =>
    appendAccessRecord(fields, { state: 'locked', isShackleOpen: false });

  return {
    getState,
    setState,
    subscribe,
    getTime,
    setTime,
    advanceTimeTo,
    appendRecord,
    recordOpening,
    recordClosing,
    restoreFactoryState: () => setState(createFactoryState()),
  };
};

export { createLockMemory };
