import { updateLockConfig } from './lockConfig.js';

/**
 * Revokes the codes `codeIds` and the issued credentials of `userIds` on `lock`. The lock learns of
 * it through its next config.
 */
const revokeOnLock = (context, lock, { userIds = [], codeIds = [] }) => {
  if (userIds.length === 0 && codeIds.length === 0) {
    return;
  }
  const { now, organization, transaction } = context;
  const revokedConfigVersion = updateLockConfig(context, lock, {
    revokedUserIds: userIds,
    revokedCodeIds: codeIds,
  });
  for (const codeId of codeIds) {
    transaction.update(organization.codes.doc(codeId), { revokedAt: now, revokedConfigVersion });
  }
  // The config drops a revocation after 24 hours, but a record that it flags can arrive later.
  if (userIds.length > 0) {
    transaction.create(organization.revocations.doc(), {
      lockId: lock.id,
      userIds,
      revokedAt: now,
    });
  }
};

export { revokeOnLock };
