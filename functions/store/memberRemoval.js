import { describeRemovedHolder } from '../messages/notifications.js';
import { Refusal } from '../refusal.js';
import { countDocuments, readQuery } from './documents.js';
import { queryUserPermissions, readAssignedCodes, readGrantedLocks } from './grants.js';
import { queryPairedLocks, queryUnretiredLocks, readHeldLocks } from './locks.js';
import { queryActiveMembers, readManagerIds, updateMembership } from './memberships.js';
import { sendPush } from './push.js';
import { revokeOnLock } from './revocations.js';
import { cancelTransfer, readUserTransfers } from './transfers.js';

/**
 * The ids of the managers who remain once `userId` leaves. Refuses if there is none while the
 * organization still has other members or locks.
 */
const requireRemainingManagers = async (context, userId) => {
  const managerIds = (await readManagerIds(context)).filter(managerId => managerId !== userId);
  if (managerIds.length === 0) {
    const [memberCount, lockCount] = await Promise.all([
      countDocuments(context, queryActiveMembers(context)),
      countDocuments(context, queryUnretiredLocks(context)),
    ]);
    if (memberCount > 1 || lockCount > 0) {
      throw new Refusal('lastManager');
    }
  }
  return managerIds;
};

/** Ends an active membership with all its access. A lock that the member holds stays theirs. */
const endMembership = async (context, membership) => {
  const { userId, role } = membership;
  const { now, organization, transaction } = context;
  const [managerIds, permissions, codes, transfers, heldLocks] = await Promise.all([
    requireRemainingManagers(context, userId),
    readQuery(context, queryUserPermissions(context, userId)),
    readAssignedCodes(context, userId),
    readUserTransfers(context, userId),
    readHeldLocks(context, userId),
  ]);
  const locks =
    role === 'manager'
      ? await readQuery(context, queryPairedLocks(context))
      : await readGrantedLocks(context, permissions, codes);

  // Nobody may join an organization that has no manager left.
  if (managerIds.length === 0) {
    const inviteQuery = organization.memberships.where('status', '==', 'invited');
    for (const invite of await readQuery(context, inviteQuery)) {
      transaction.delete(organization.memberships.doc(invite.id));
    }
  }
  updateMembership(context, membership, { status: 'removed', invitedEmail: null });
  for (const { id } of permissions) {
    transaction.update(organization.permissions.doc(id), { revokedAt: now });
  }
  for (const lock of locks) {
    const codeIds = codes.filter(({ lockId }) => lockId === lock.id).map(({ id }) => id);
    revokeOnLock(context, lock, { userIds: [userId], codeIds });
  }
  for (const transfer of transfers) {
    cancelTransfer(context, transfer, 'memberRemoved');
  }
  for (const lock of heldLocks) {
    sendPush(context, managerIds, describeRemovedHolder(lock));
  }
};

export { endMembership, requireRemainingManagers };
