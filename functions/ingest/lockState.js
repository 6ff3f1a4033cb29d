import sortBy from 'lodash-es/sortBy.js';

import { LOW_BATTERY_PERCENT, normalizeBattery } from '../domain/lockHealth.js';
import { getHolderAfter } from '../store/events.js';
import { getLeftOpenAlertTime } from '../store/locks.js';

// Well above the low mark, so that a reading that wavers with the temperature alerts only once.
const REPLACED_BATTERY_PERCENT = 50;

// Each function returns `lock` with the changes that an upload causes. Records and their events
// are in sequence order.

const isOverride = event => event.reason === 'override';

/** Only an event above `stateSequenceNumber` changes the state, so upload order never matters. */
const applyRecordEvents = (lock, recordEvents, { site, now }) => {
  const laterEvents = recordEvents.filter(event => event.sequenceNumber > lock.stateSequenceNumber);
  const lastEvent = laterEvents.at(-1);
  if (!lastEvent) {
    return lock;
  }
  const holder = getHolderAfter(lastEvent);
  const isSameOpening = lock.state === 'unlocked' && laterEvents.every(isOverride);
  const changedLock = {
    ...lock,
    state: holder ? 'unlocked' : 'locked',
    stateSequenceNumber: lastEvent.sequenceNumber,
    stateChangedAt: isSameOpening ? lock.stateChangedAt : lastEvent.at,
    holderUserId: holder?.userId ?? null,
    holderName: holder?.userName ?? null,
    lastSeenAt: Math.max(lock.lastSeenAt, Math.min(lastEvent.at, now)),
    isLeftOpenAlerted: isSameOpening && lock.isLeftOpenAlerted,
  };
  return isSameOpening
    ? changedLock
    : { ...changedLock, leftOpenAlertAt: getLeftOpenAlertTime(changedLock, site) };
};

/** A status report confirms the stored state only if the lock had not changed since. */
const applyStatusReports = (lock, statusReports) => {
  const confirmationTimes = statusReports
    .filter(({ stateSequenceNumber }) => stateSequenceNumber === lock.stateSequenceNumber)
    .map(({ at }) => at);
  return { ...lock, lastSeenAt: Math.max(lock.lastSeenAt, ...confirmationTimes) };
};

const applyBatteryReadings = (lock, readings, now) => {
  const getReadTime = reading => Math.min(reading.at, now);
  const lastReading = sortBy(readings, getReadTime).at(-1);
  if (!lastReading || getReadTime(lastReading) < lock.batteryReadAt) {
    return lock;
  }
  const battery = normalizeBattery(lastReading.battery);
  const threshold = lock.isLowBatteryAlerted ? REPLACED_BATTERY_PERCENT : LOW_BATTERY_PERCENT;
  return {
    ...lock,
    battery,
    batteryReadAt: getReadTime(lastReading),
    isLowBatteryAlerted: battery === null ? lock.isLowBatteryAlerted : battery < threshold,
  };
};

const applyUpload = (lock, { recordEvents, newRecords, statusReports, site, now }) => {
  const withState = applyRecordEvents(lock, recordEvents, { site, now });
  const withStatusReports = applyStatusReports(withState, statusReports);
  const appliedVersions = newRecords
    .filter(({ type }) => type === 'configApplied')
    .map(({ configVersion }) => configVersion);
  const newOverrides = recordEvents.filter(isOverride).map(event => event.sequenceNumber);
  return {
    ...applyBatteryReadings(withStatusReports, [...newRecords, ...statusReports], now),
    appliedConfigVersion: Math.max(lock.appliedConfigVersion, ...appliedVersions),
    unresolvedOverrides: [...lock.unresolvedOverrides, ...newOverrides],
  };
};

export { applyUpload };
