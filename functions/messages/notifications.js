import moment from 'moment-timezone';

import { getAuditFlagLabel, getReasonLabel } from '../domain/eventLabels.js';
import { MINUTE_MS, TRANSFER_TIMEOUT_MS } from '../domain/limits.js';
import { getLockName } from '../store/locks.js';

const TRANSFER_TEXTS = {
  transferRequested: ({ lockName, userName }) => ({
    title: `Take over ${lockName}?`,
    body:
      `${userName} wants to hand you responsibility. ` +
      `Answer within ${TRANSFER_TIMEOUT_MS / MINUTE_MS} minutes.`,
  }),
  transferAccepted: ({ lockName, userName }) => ({
    title: 'Transfer accepted',
    body: `${userName} is now responsible for ${lockName}.`,
  }),
  transferDeclined: ({ lockName, userName }) => ({
    title: 'Transfer declined',
    body: `${userName} declined. You are still responsible for ${lockName}.`,
  }),
  transferExpired: ({ lockName, userName, counterpartName }) => ({
    title: 'Transfer expired',
    body: `${lockName} did not pass from ${userName} to ${counterpartName}: no answer in time.`,
  }),
  transferCancelled: ({ lockName, userName, counterpartName, reason }) => ({
    title: 'Transfer canceled',
    body:
      `${lockName} did not pass from ${userName} to ${counterpartName}: ` +
      `${getReasonLabel(reason)}.`,
  }),
};

const formatSiteTime = (at, timeZone) => moment.tz(at, timeZone).format('ddd, MMM D [at] h:mm A z');

const getEventReferences = event => ({
  lockId: event.lockId,
  eventId: event.id,
  transferId: event.transferId,
});

const describeTransfer = event => ({
  type: event.action,
  ...getEventReferences(event),
  ...TRANSFER_TEXTS[event.action](event),
});

const describeReassignment = event => ({
  type: 'holderReassigned',
  ...getEventReferences(event),
  title: `${event.lockName} was reassigned`,
  body: `${event.userName} made ${event.counterpartName} responsible: ${event.note}`,
});

const describeOverride = event => ({
  type: 'override',
  ...getEventReferences(event),
  title: `${event.userName} took over ${event.lockName}`,
  body: `Your responsibility for it ended ${formatSiteTime(event.at, event.timeZone)}.`,
});

const describeFlaggedEvent = event => ({
  type: 'flaggedEvent',
  ...getEventReferences(event),
  title: getAuditFlagLabel(event.auditFlags[0]),
  body:
    `${event.userName}${event.codeId ? "'s code" : ''} opened ${event.lockName} ` +
    `${formatSiteTime(event.at, event.timeZone)}.`,
});

const describeRemovedHolder = lock => ({
  type: 'removedHolder',
  lockId: lock.id,
  title: `${getLockName(lock)} needs a new holder`,
  body: `${lock.holderName} is no longer on the team but still holds it. Lock it or reassign it.`,
});

const describeKeypadLockout = (lock, site, at) => ({
  type: 'keypadLockout',
  lockId: lock.id,
  title: `Wrong codes at ${getLockName(lock)}`,
  body: `Too many wrong codes paused the keypad ${formatSiteTime(at, site?.timeZone ?? 'UTC')}.`,
});

const describeLeftOpenLock = (lock, site) => ({
  type: 'leftOpen',
  lockId: lock.id,
  title: `${lock.name} is still open`,
  body:
    `${site.name} has closed and ${lock.holderName} is responsible. ` +
    `Last confirmed open ${formatSiteTime(lock.lastSeenAt, site.timeZone)}.`,
});

const describeLowBattery = lock => ({
  type: 'lowBattery',
  lockId: lock.id,
  title: `${getLockName(lock)} has a low battery`,
  body: `The battery is at ${lock.battery}%. Replace it soon.`,
});

export {
  describeFlaggedEvent,
  describeKeypadLockout,
  describeLeftOpenLock,
  describeLowBattery,
  describeOverride,
  describeReassignment,
  describeRemovedHolder,
  describeTransfer,
};
