import difference from 'lodash-es/difference.js';

import { describeOverride } from '../messages/notifications.js';
import { readQuery } from '../store/documents.js';
import {
  getHolderAfter,
  getHolderOrder,
  getParticipantIds,
  queryHolderEvents,
} from '../store/events.js';
import { requireLock, updateLock } from '../store/locks.js';
import { readActiveMembership } from '../store/memberships.js';
import { sendPush } from '../store/push.js';

/*
 * An override's record does not say whom it displaced, and while an earlier record is missing the
 * server's holder may be the wrong person. So its sequence number waits in the lock's
 * `unresolvedOverrides` until the log before it is complete.
 */

const getResolvableOverrides = ({ unresolvedOverrides, logProgress }) =>
  unresolvedOverrides.filter(sequenceNumber => sequenceNumber <= logProgress.settledSequenceNumber);

const readOverride = async (context, lockId, sequenceNumber) => {
  const [event, previousEvent] = await readQuery(
    context,
    queryHolderEvents(context, lockId, 'desc').startAt(getHolderOrder(sequenceNumber)).limit(2),
  );
  const formerHolder = previousEvent && getHolderAfter(previousEvent);
  if (!formerHolder?.userId) {
    return null;
  }
  const membership = await readActiveMembership(context, formerHolder.userId);
  return { event, formerHolder, isStillMember: membership !== null };
};

const nameFormerHolder = (context, { event, formerHolder, isStillMember }) => {
  const { userId: counterpartUserId, userName: counterpartName } = formerHolder;
  context.transaction.update(context.organization.events.doc(event.id), {
    counterpartUserId,
    counterpartName,
    participantIds: getParticipantIds({ ...event, counterpartUserId }),
  });
  if (isStillMember && counterpartUserId !== event.userId) {
    sendPush(context, [counterpartUserId], describeOverride(event));
  }
};

/** Names and tells the former holder of each override of `lockId` that can be resolved now. */
const resolveOverrides = async (context, lockId) => {
  const lock = await requireLock(context, lockId);
  const sequenceNumbers = getResolvableOverrides(lock);
  const overrides = await Promise.all(
    sequenceNumbers.map(sequenceNumber => readOverride(context, lockId, sequenceNumber)),
  );
  for (const override of overrides.filter(Boolean)) {
    nameFormerHolder(context, override);
  }
  updateLock(context, lockId, {
    unresolvedOverrides: difference(lock.unresolvedOverrides, sequenceNumbers),
  });
};

export { getResolvableOverrides, resolveOverrides };
