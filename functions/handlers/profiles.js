import { runTransaction, scopeToOrganization } from '../store/context.js';
import { readHeldLocks, updateLock } from '../store/locks.js';
import { readUserMemberships } from '../store/memberships.js';
import { readProfileName } from '../store/profiles.js';

// The profile is read again because triggers can arrive late and out of order.
const copyProfileName = async (context, userId) => {
  const [displayName, heldLocks] = await Promise.all([
    readProfileName(context, userId),
    readHeldLocks(context, userId),
  ]);
  if (displayName === null) {
    return;
  }
  context.transaction.update(context.organization.memberships.doc(userId), { displayName });
  for (const lock of heldLocks) {
    updateLock(context, lock.id, { holderName: displayName });
  }
};

/** Copies a changed profile name to the user's memberships and held locks. Events keep theirs. */
const syncProfileName = async (context, { data: { before, after }, params: { userId } }) => {
  if (before.get('displayName') === after.get('displayName')) {
    return;
  }
  for (const { orgId } of await readUserMemberships(context, userId)) {
    await runTransaction(scopeToOrganization(context, orgId), scope =>
      copyProfileName(scope, userId),
    );
  }
};

export { syncProfileName };
