import { isInService } from '../domain/lockService.js';
import {
  describeFlaggedEvent,
  describeKeypadLockout,
  describeLowBattery,
  describeRemovedHolder,
} from '../messages/notifications.js';
import { omitTransaction } from '../store/context.js';
import { readActiveMembership } from '../store/memberships.js';
import { notifyManagers } from '../store/push.js';

const isNewlyHeldByFormerMember = async (context, lock, { holderUserId }) =>
  holderUserId !== null &&
  holderUserId !== lock.holderUserId &&
  !(await readActiveMembership(omitTransaction(context), holderUserId));

/** Tells the managers what needs attention in an upload that turned `lock` into `nextLock`. */
const sendUploadAlerts = async (context, { lock, nextLock, site, recordEvents, newRecords }) => {
  const notifications = recordEvents
    .filter(({ auditFlags }) => auditFlags.length > 0)
    .map(describeFlaggedEvent);

  const lockout = newRecords.findLast(({ type }) => type === 'keypadLockout');
  if (lockout) {
    notifications.push(describeKeypadLockout(lock, site, lockout.at));
  }
  if (nextLock.isLowBatteryAlerted && !lock.isLowBatteryAlerted) {
    notifications.push(describeLowBattery(nextLock));
  }
  if (isInService(lock) && (await isNewlyHeldByFormerMember(context, lock, nextLock))) {
    notifications.push(describeRemovedHolder(nextLock));
  }
  await notifyManagers(context, notifications);
};

export { sendUploadAlerts };
