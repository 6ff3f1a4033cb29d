import sortBy from 'lodash-es/sortBy.js';

import { LOG_CAPACITY } from '../protocol/logRecord.js';

/*
 * A lock's `logProgress` tracks which records have arrived. Every sequence number up to
 * `settledSequenceNumber` has arrived or has been reported as a gap. `unsettledRecords` lists the
 * later ones, which arrived ahead of a missing record.
 */

const isFirstArrival = ({ settledSequenceNumber, unsettledRecords }, { sequenceNumber }) =>
  sequenceNumber > settledSequenceNumber &&
  !unsettledRecords.some(record => record.sequenceNumber === sequenceNumber);

/**
 * Adds `newRecords`, which pass isFirstArrival, to `logProgress`. A run of missing records becomes
 * one of `gaps` once the lock's ring buffer has overwritten all of it.
 */
const advanceLogProgress = (logProgress, newRecords) => {
  const records = sortBy([...logProgress.unsettledRecords, ...newRecords], 'sequenceNumber');
  const oldestBufferedNumber = (records.at(-1)?.sequenceNumber ?? 0) - LOG_CAPACITY + 1;
  const gaps = [];
  let { settledSequenceNumber } = logProgress;

  for (const { sequenceNumber, at } of records) {
    const missingRecordCount = sequenceNumber - settledSequenceNumber - 1;
    if (missingRecordCount > 0) {
      if (sequenceNumber > oldestBufferedNumber) {
        break;
      }
      gaps.push({ firstSequenceNumber: settledSequenceNumber + 1, missingRecordCount, at });
    }
    settledSequenceNumber = sequenceNumber;
  }

  const unsettledRecords = records
    .filter(({ sequenceNumber }) => sequenceNumber > settledSequenceNumber)
    .map(({ sequenceNumber, at }) => ({ sequenceNumber, at }));
  return {
    logProgress: { settledSequenceNumber, unsettledRecords },
    nextLogSequenceNumber: Math.max(settledSequenceNumber + 1, oldestBufferedNumber),
    gaps,
  };
};

export { advanceLogProgress, isFirstArrival };
