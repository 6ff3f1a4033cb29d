import uniq from 'lodash-es/uniq.js';

import { listHolderPeriodsSchema } from '../domain/schemas/eventSchemas.js';
import { reassignLockSchema } from '../domain/schemas/lockSchemas.js';
import { describeReassignment } from '../messages/notifications.js';
import { Refusal } from '../refusal.js';
import { presentEvent } from '../responses.js';
import { readDocument } from '../store/documents.js';
import { appendEvent, buildEvent, getReassignmentEventId } from '../store/events.js';
import { handOverLock, requireRecipient } from '../store/handovers.js';
import { readHolderPeriods } from '../store/holderPeriods.js';
import { requireLock, requireLockInService } from '../store/locks.js';
import { readActiveMembership } from '../store/memberships.js';
import { sendPush } from '../store/push.js';
import { requireSite } from '../store/sites.js';
import { cancelTransfer, readLockTransfer } from '../store/transfers.js';

const reassignLock = async (context, { eventId, lockId, toUserId, note }) => {
  const { caller, membership, organization } = context;
  const id = getReassignmentEventId(eventId);
  if (await readDocument(context, organization.events.doc(id))) {
    return;
  }
  const lock = await requireLockInService(context, lockId);
  if (lock.state !== 'unlocked') {
    throw new Refusal('lockNotOpen');
  }
  const site = await requireSite(context, lock.siteId);
  const recipient = await requireRecipient(context, { userId: toUserId, lockId, site });
  const [formerHolder, transfer] = await Promise.all([
    lock.holderUserId && readActiveMembership(context, lock.holderUserId),
    readLockTransfer(context, lock),
  ]);

  if (transfer) {
    cancelTransfer(context, transfer, 'holderReassigned');
  }
  const holderOrder = handOverLock(context, lock, recipient);
  const event = buildEvent(context, {
    id,
    lock,
    site,
    action: 'holderReassigned',
    userId: caller.uid,
    userName: membership.displayName,
    counterpartUserId: toUserId,
    counterpartName: recipient.displayName,
    clientEventId: eventId,
    note,
    holderOrder,
  });
  appendEvent(context, event);
  const affectedUserIds = uniq([toUserId, formerHolder?.userId]).filter(
    userId => userId && userId !== caller.uid,
  );
  sendPush(context, affectedUserIds, describeReassignment(event));
};

const listHolderPeriods = async (context, { lockId, date, cursor }) => {
  await requireLock(context, lockId);
  const { periods, nextCursor } = await readHolderPeriods(context, { lockId, date, cursor });
  return {
    periods: periods.map(({ holder, startEvent, endEvent }) => ({
      id: startEvent.id,
      ...holder,
      startEvent: presentEvent(context, startEvent),
      endEvent: endEvent && presentEvent(context, endEvent),
    })),
    nextCursor,
  };
};

const holderCallables = {
  reassignLock: {
    handler: reassignLock,
    schema: reassignLockSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
  listHolderPeriods: {
    handler: listHolderPeriods,
    schema: listHolderPeriodsSchema,
    access: 'manager',
  },
};

export { holderCallables };
