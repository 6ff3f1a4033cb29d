import isEqual from 'lodash-es/isEqual.js';
import omit from 'lodash-es/omit.js';
import sortBy from 'lodash-es/sortBy.js';
import uniqBy from 'lodash-es/uniqBy.js';

import { runTransaction } from '../store/context.js';
import { readDocumentMap } from '../store/documents.js';
import { appendEvent } from '../store/events.js';
import { getSiteIdAt, requireLock, updateLock } from '../store/locks.js';
import { cancelTransfer, readLockTransfer } from '../store/transfers.js';
import { sendUploadAlerts } from './alerts.js';
import { applyEvidence, readChangedEvidence } from './evidence.js';
import { applyUpload } from './lockState.js';
import { advanceLogProgress, isFirstArrival } from './logProgress.js';
import { buildAttemptEvents, buildGapEvents, buildRecordEvents } from './newEvents.js';
import { getResolvableOverrides, resolveOverrides } from './overrides.js';

/** The current site of `lock`, and a lookup of its site at the time of any of `items`. */
const readLockSites = async (context, lock, items) => {
  const siteIds = [lock.siteId, ...items.map(({ at }) => getSiteIdAt(lock, at))];
  const sites = await readDocumentMap(context, context.organization.sites, siteIds);
  return { site: sites.get(lock.siteId), getSiteAt: at => sites.get(getSiteIdAt(lock, at)) };
};

const storeBatch = async (context, lockId, { records, attempts, statusReports }) => {
  const lock = await requireLock(context, lockId);
  const newRecords = records.filter(record => isFirstArrival(lock.logProgress, record));
  const { gaps, ...logFields } = advanceLogProgress(lock.logProgress, newRecords);
  const [{ site, getSiteAt }, transfer] = await Promise.all([
    readLockSites(context, lock, [...records, ...attempts, ...gaps]),
    readLockTransfer(context, lock),
  ]);
  const [recordEvents, attemptEvents] = await Promise.all([
    buildRecordEvents(context, { lock, getSiteAt }, records),
    buildAttemptEvents(context, { lock, getSiteAt }, attempts),
  ]);
  const gapEvents = buildGapEvents(context, { lock, getSiteAt }, gaps);
  const newEvents = [...recordEvents, ...attemptEvents, ...gapEvents];
  const changedEvidence = await readChangedEvidence(context, { attempts, newEvents, getSiteAt });

  for (const event of applyEvidence(context, changedEvidence, newEvents)) {
    appendEvent(context, event);
  }
  const nextLock = {
    ...applyUpload(lock, { recordEvents, newRecords, statusReports, site, now: context.now }),
    ...logFields,
  };
  if (!isEqual(nextLock, lock)) {
    updateLock(context, lockId, omit(nextLock, 'id'));
  }
  if (transfer && nextLock.stateSequenceNumber > lock.stateSequenceNumber) {
    cancelTransfer(context, transfer, 'lockStateChanged');
  }
  await sendUploadAlerts(context, { lock, nextLock, site, recordEvents, newRecords });
  return nextLock;
};

/**
 * Stores one lock's share of an upload in one transaction: decrypted `records`, and the caller's
 * `attempts` and `statusReports`. Repeating any part of it, in any order, changes nothing further.
 */
const ingestLockBatch = async (context, lockId, batch) => {
  const records = sortBy(uniqBy(batch.records, 'sequenceNumber'), 'sequenceNumber');
  const lock = await runTransaction(context, scope =>
    storeBatch(scope, lockId, { ...batch, records }),
  );
  if (getResolvableOverrides(lock).length > 0) {
    await runTransaction(context, scope => resolveOverrides(scope, lockId));
  }
};

export { ingestLockBatch };
