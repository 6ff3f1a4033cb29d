import { describeLeftOpenLock } from '../messages/notifications.js';
import { processDueDocuments } from '../store/dueDocuments.js';
import { updateLock } from '../store/locks.js';
import { notifyManagers } from '../store/push.js';
import { requireSite } from '../store/sites.js';

const alertIfDue = async (context, lock) => {
  if (lock.leftOpenAlertAt === null || lock.leftOpenAlertAt > context.now) {
    return;
  }
  const site = await requireSite(context, lock.siteId);
  updateLock(context, lock.id, { leftOpenAlertAt: null, isLeftOpenAlerted: true });
  await notifyManagers(context, [describeLeftOpenLock(lock, site)]);
};

const alertLeftOpenLocks = context =>
  processDueDocuments(
    context,
    context.firestore.collectionGroup('locks').where('leftOpenAlertAt', '<=', context.now),
    alertIfDue,
  );

export { alertLeftOpenLocks };
