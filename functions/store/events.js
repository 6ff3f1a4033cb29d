import compact from 'lodash-es/compact.js';
import uniq from 'lodash-es/uniq.js';
import moment from 'moment-timezone';

import { getDistanceM } from '../domain/geography.js';
import { getLockName } from './locks.js';

// A lock can write records before a manager has given it a site.
const NO_SITE = { id: null, name: null, timeZone: 'UTC' };

const OPTIONAL_FIELDS = {
  userId: null,
  userName: null,
  counterpartUserId: null,
  counterpartName: null,
  codeId: null,
  codeLabel: null,
  result: 'success',
  reason: null,
  note: null,
  accessMethod: null,
  sequenceNumber: null,
  clientEventId: null,
  transferId: null,
  auditFlags: [],
  isPhotoExpected: false,
  photoEvidenceId: null,
  lat: null,
  lng: null,
  accuracyM: null,
  distanceM: null,
  missingRecordCount: null,
};

/** Pads `number` so that the order of the strings is the order of the numbers. */
const padNumber = number => String(number).padStart(10, '0');

// Each source of events has its own id prefix, so no client id can name the event of a record.
const getRecordEventId = (lockId, sequenceNumber) =>
  `record_${lockId}_${padNumber(sequenceNumber)}`;
const getGapEventId = (lockId, sequenceNumber) => `gap_${lockId}_${padNumber(sequenceNumber)}`;
const getAttemptEventId = evidenceId => `attempt_${evidenceId}`;
const getTransferEventId = (transferId, stage) => `transfer_${transferId}_${stage}`;
const getReassignmentEventId = clientEventId => `reassignment_${clientEventId}`;

/**
 * The sort key of an event that changes a lock's holder. Records follow the lock's sequence
 * numbers, and a handover follows the record that was current when the server accepted it.
 */
const getHolderOrder = (sequenceNumber, handoverCount = 0) =>
  `${padNumber(sequenceNumber)}_${padNumber(handoverCount)}`;

/** The holder after `event`, which has a `holderOrder`, or null if there is none. */
const getHolderAfter = event => {
  if (event.action === 'holderReassigned') {
    return { userId: event.counterpartUserId, userName: event.counterpartName };
  }
  const isHeldByActor = event.action === 'unlock' || event.action === 'transferAccepted';
  return isHeldByActor ? { userId: event.userId, userName: event.userName } : null;
};

const formatSiteDate = (at, timeZone) => moment.tz(at, timeZone).format('YYYY-MM-DD');

const getPositionFields = (position, site) =>
  position ? { ...position, distanceM: site ? getDistanceM(position, site) : null } : {};

const getParticipantIds = ({ userId, counterpartUserId }) =>
  uniq(compact([userId, counterpartUserId]));

/** Names are copied onto the event, so a page of the log needs no further reads. */
const buildEvent = ({ now, organization }, { lock, site = NO_SITE, at = now, ...fields }) => ({
  ...OPTIONAL_FIELDS,
  ...fields,
  orgId: organization.id,
  lockId: lock.id,
  lockName: getLockName(lock),
  siteId: site.id,
  siteName: site.name,
  timeZone: site.timeZone,
  siteDate: formatSiteDate(at, site.timeZone),
  participantIds: getParticipantIds(fields),
  at,
  syncedAt: now,
});

/** Fails the transaction if the id exists, so no event is ever overwritten. */
const appendEvent = ({ organization, transaction }, { id, ...fields }) => {
  transaction.create(organization.events.doc(id), fields);
};

/** The events that match every given filter: the latest site day first, then the latest time. */
const queryEvents = ({ organization }, { siteId, lockId, userId, fromDate, toDate }) =>
  [
    ['siteId', '==', siteId],
    ['lockId', '==', lockId],
    ['participantIds', 'array-contains', userId],
    ['siteDate', '>=', fromDate],
    ['siteDate', '<=', toDate],
  ]
    .filter(([, , value]) => value)
    .reduce((query, condition) => query.where(...condition), organization.events)
    .orderBy('siteDate', 'desc')
    .orderBy('at', 'desc');

/** The events that changed the holder of `lockId`. No other event has a `holderOrder`. */
const queryHolderEvents = ({ organization }, lockId, direction) =>
  organization.events.where('lockId', '==', lockId).orderBy('holderOrder', direction);

export {
  appendEvent,
  buildEvent,
  formatSiteDate,
  getAttemptEventId,
  getGapEventId,
  getHolderAfter,
  getHolderOrder,
  getParticipantIds,
  getPositionFields,
  getReassignmentEventId,
  getRecordEventId,
  getTransferEventId,
  queryEvents,
  queryHolderEvents,
};
