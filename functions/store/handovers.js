import groupBy from 'lodash-es/groupBy.js';
import orderBy from 'lodash-es/orderBy.js';

import { hasScheduledAccess } from '../domain/access.js';
import { Refusal } from '../refusal.js';
import { readDocuments, readQuery } from './documents.js';
import { formatSiteDate, getHolderOrder, queryEvents } from './events.js';
import { queryLockPermissions, readRecentPermissions } from './grants.js';
import { updateLock } from './locks.js';
import { isActiveMembership, readActiveMembership, readManagerIds } from './memberships.js';

// A handover changes the holder of an open lock: an accepted transfer or a reassignment.

/** The membership of `userId`. Refuses unless they may open `lockId` on `site` now. */
const requireRecipient = async (context, { userId, lockId, site }) => {
  const [recipient, permissions] = await Promise.all([
    readActiveMembership(context, userId),
    readRecentPermissions(context, userId),
  ]);
  const { now } = context;
  if (!recipient || !hasScheduledAccess({ role: recipient.role, permissions, lockId, site, now })) {
    throw new Refusal('recipientHasNoAccess');
  }
  return recipient;
};

/** The users who have unlocked, locked or taken over a lock on `site` today. */
const readActiveUserIds = async (context, site) => {
  const today = formatSiteDate(context.now, site.timeZone);
  const query = queryEvents(context, { siteId: site.id, fromDate: today, toDate: today });
  const events = await readQuery(context, query.select('userId', 'action', 'sequenceNumber'));
  const provesPresence = event =>
    event.sequenceNumber !== null || event.action === 'transferAccepted';
  return new Set(events.filter(provesPresence).map(({ userId }) => userId));
};

/** The members other than its holder who may open `lock` now, those active today first. */
const readRecipients = async (context, lock, site) => {
  const { now, organization } = context;
  const [lockPermissions, managerIds, activeUserIds] = await Promise.all([
    readQuery(context, queryLockPermissions(context, lock.id)),
    readManagerIds(context),
    readActiveUserIds(context, site),
  ]);
  const permittedUserIds = Object.entries(groupBy(lockPermissions, 'userId'))
    .filter(([, permissions]) => hasScheduledAccess({ permissions, lockId: lock.id, site, now }))
    .map(([userId]) => userId);
  const userIds = [...managerIds, ...permittedUserIds];
  const recipients = (await readDocuments(context, organization.memberships, userIds))
    .filter(member => isActiveMembership(member) && member.userId !== lock.holderUserId)
    .map(({ userId, displayName, role }) => ({
      userId,
      displayName,
      role,
      isActiveToday: activeUserIds.has(userId),
    }));
  return orderBy(recipients, ['isActiveToday', 'displayName'], ['desc', 'asc']);
};

/** Makes `recipient` the holder of `lock`. Returns the `holderOrder` for the handover's event. */
const handOverLock = (context, lock, recipient) => {
  const handoverCount = lock.handoverCount + 1;
  updateLock(context, lock.id, {
    holderUserId: recipient.userId,
    holderName: recipient.displayName,
    handoverCount,
  });
  return getHolderOrder(lock.stateSequenceNumber, handoverCount);
};

export { handOverLock, readRecipients, requireRecipient };
