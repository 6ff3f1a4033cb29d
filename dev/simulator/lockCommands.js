import pick from 'lodash-es/pick.js';

import { verifyClock } from '../../functions/protocol/clock.js';
import { decryptConfig } from '../../functions/protocol/config.js';
import { ProtocolError } from '../../functions/protocol/errors.js';
import { MIN_MTU } from '../../functions/protocol/gatt.js';

// Without a limit, a phone could withhold a signed time for hours and so set the clock back.
const MAX_SET_CLOCK_CONNECTION_AGE_MS = 60_000;

const STATUS_FIELDS = [
  'state',
  'userId',
  'userName',
  'eventId',
  'stateChangedAt',
  'stateSequenceNumber',
  'lastSequenceNumber',
  'battery',
  'appliedConfigVersion',
];

const findCredentialRefusal = (memory, claims) => {
  const revokesCredential = ({ userId, configVersion }) =>
    userId === claims.userId && claims.configVersion < configVersion;
  if (memory.getState().revocations.some(revokesCredential)) {
    return 'credentialRevoked';
  }
  return memory.getTime() >= claims.expiresAt ? 'credentialExpired' : null;
};

const unlock = (memory, { eventId, isOverride }, { claims }) => {
  const refusal = findCredentialRefusal(memory, claims);
  if (refusal) {
    return { result: refusal };
  }
  const now = memory.getTime();
  if (!claims.accessIntervals.some(([start, end]) => start <= now && now < end)) {
    return { result: 'outsideAccessInterval' };
  }
  const isOpen = memory.getState().state === 'unlocked';
  if (isOpen && !(isOverride && claims.isManager)) {
    return { result: 'alreadyUnlocked' };
  }
  const { userId, userName } = claims;
  const fields = { type: 'unlock', userId, userName, eventId, isOverride: isOpen };
  return { result: 'ok', records: [memory.recordOpening(fields)] };
};

const lock = (memory, { eventId }, { claims }) => {
  const { state, isShackleOpen } = memory.getState();
  if (state === 'locked') {
    return { result: 'alreadyLocked' };
  }
  if (isShackleOpen) {
    return { result: 'shackleOpen' };
  }
  const fields = { type: 'lock', userId: claims.userId, eventId };
  return { result: 'ok', records: [memory.recordClosing(fields)] };
};

const getStatus = () => ({ result: 'ok' });

/** A page takes about the same number of frames at every MTU. */
const readLogRecords = (memory, { fromSequenceNumber }, { mtu }) => {
  const { logEntries } = memory.getState();
  const entries = logEntries.filter(entry => entry.sequenceNumber >= fromSequenceNumber);
  return { result: 'ok', records: entries.slice(0, Math.floor(mtu / MIN_MTU)) };
};

const applyConfig = (memory, { config }) => {
  const { lockKey, appliedConfigVersion } = memory.getState();
  const { configVersion, issuedAt, codes, revocations } = decryptConfig(lockKey, config);
  memory.advanceTimeTo(issuedAt);
  if (configVersion > appliedConfigVersion) {
    memory.setState({ appliedConfigVersion: configVersion, codes, revocations });
    memory.appendRecord({ type: 'configApplied', configVersion });
  }
  return { result: 'ok' };
};

const setClock = (memory, { serverTimeMs, authTag }, { challenge, connectionAgeMs }) => {
  verifyClock(memory.getState().lockKey, { challenge, serverTimeMs, authTag });
  if (connectionAgeMs > MAX_SET_CLOCK_CONNECTION_AGE_MS) {
    return { result: 'notAllowed' };
  }
  memory.setTime(serverTimeMs);
  memory.appendRecord({ type: 'clockSet' });
  return { result: 'ok' };
};

const resetLock = (memory, _command, { claims }) => {
  const refusal = claims.isManager ? findCredentialRefusal(memory, claims) : 'notAllowed';
  if (refusal) {
    return { result: refusal };
  }
  memory.restoreFactoryState();
  return { result: 'ok' };
};

const HANDLERS = { unlock, lock, getStatus, readLogRecords, applyConfig, setClock, resetLock };

const callHandler = (memory, command, context) => {
  try {
    return HANDLERS[command.type](memory, command, context);
  } catch (error) {
    if (error instanceof ProtocolError) {
      return { result: 'notAllowed' };
    }
    throw error;
  }
};

/** `context` describes the connection: { claims, challenge, mtu, connectionAgeMs }. */
const executeCommand = (memory, command, context) => {
  const { result, records = [] } = callHandler(memory, command, context);
  const status = { ...pick(memory.getState(), STATUS_FIELDS), clockMs: memory.getTime() };
  return { result, status, records };
};

export { executeCommand };
