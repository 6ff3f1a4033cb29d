import { FieldValue } from 'firebase-admin/firestore';
import difference from 'lodash-es/difference.js';
import uniq from 'lodash-es/uniq.js';

import { hasScheduledAccess } from '../domain/access.js';
import { hasScheduleEnded } from '../domain/schedule.js';
import { readDocuments, readQuery } from './documents.js';
import { queryLockPermissions, readRecentPermissions } from './grants.js';
import { getLiveCodes } from './lockConfig.js';
import { queryPairedLocks } from './locks.js';
import { revokeOnLock } from './revocations.js';
import { cancelTransfer, readLockTransfer, readUserTransfers } from './transfers.js';

// The side effects of taking access away. Each function reads and then writes, so a handler calls
// it after its own reads and before its own writes.

/** Cancels those of `transfers` that `userId` could no longer accept. */
const cancelUnacceptableTransfers = (context, transfers, { userId, role, permissions }) => {
  const isUnacceptable = ({ toUserId, lockId, site }) =>
    toUserId === userId &&
    !hasScheduledAccess({ role, permissions, lockId, site, now: context.now });
  for (const transfer of transfers.filter(isUnacceptable)) {
    cancelTransfer(context, transfer, 'accessLost');
  }
};

/** Applies the edit of `permission` to `replacement`, which is null for a revocation. */
const applyPermissionChange = async (context, { userId, role }, permission, replacement) => {
  const [recentPermissions, transfers] = await Promise.all([
    readRecentPermissions(context, userId),
    readUserTransfers(context, userId),
  ]);
  const permissions = recentPermissions
    .filter(({ id }) => id !== permission.id)
    .concat(replacement ?? [])
    .filter(remaining => !hasScheduleEnded(remaining, context.now));
  const keptLockIds = permissions.flatMap(({ lockIds }) => lockIds);
  // No valid credential rests on a manager's permission, or on one that ended over 24 hours ago.
  const hasCredentials =
    role !== 'manager' && recentPermissions.some(({ id }) => id === permission.id);
  const lostLockIds = hasCredentials ? difference(permission.lockIds, keptLockIds) : [];

  for (const lock of await readDocuments(context, context.organization.locks, lostLockIds)) {
    revokeOnLock(context, lock, { userIds: [userId] });
  }
  cancelUnacceptableTransfers(context, transfers, { userId, role, permissions });
};

/** Applies the demotion of the manager `userId` to `role`. */
const applyDemotion = async (context, userId, role) => {
  const [locks, permissions, transfers] = await Promise.all([
    readQuery(context, queryPairedLocks(context)),
    readRecentPermissions(context, userId),
    readUserTransfers(context, userId),
  ]);
  for (const lock of locks) {
    revokeOnLock(context, lock, { userIds: [userId] });
  }
  cancelUnacceptableTransfers(context, transfers, { userId, role, permissions });
};

/** Removes `lock` from all permissions, revokes its codes and cancels its transfer for `reason`. */
const clearLockAccess = async (context, lock, reason) => {
  const { now, organization, transaction } = context;
  const [permissions, transfer] = await Promise.all([
    readQuery(context, queryLockPermissions(context, lock.id).select('userId')),
    readLockTransfer(context, lock),
  ]);
  for (const { id } of permissions) {
    transaction.update(organization.permissions.doc(id), {
      lockIds: FieldValue.arrayRemove(lock.id),
    });
  }
  revokeOnLock(context, lock, {
    userIds: uniq(permissions.map(({ userId }) => userId)),
    codeIds: getLiveCodes(lock, now).map(({ codeId }) => codeId),
  });
  if (transfer) {
    cancelTransfer(context, transfer, reason);
  }
};

export { applyDemotion, applyPermissionChange, clearLockAccess };
