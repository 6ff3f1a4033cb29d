import { OFFLINE_ACCESS_MS } from '../domain/limits.js';
import { omitTransaction } from '../store/context.js';
import { readQuery } from '../store/documents.js';
import { readActiveMembership } from '../store/memberships.js';

// A credential expires 24 hours after it was issued, so an older revocation cannot concern it.
const couldUseRevokedCredential = (record, { userIds, revokedAt }) =>
  userIds.includes(record.userId) &&
  revokedAt <= record.at &&
  record.at < revokedAt + OFFLINE_ACCESS_MS;

/** Whether `userId` had a role or a permission for `lockId` at the time `at`. */
const hadAccessAt = async (context, lockId, { userId, at }) => {
  const [membership, permissions] = await Promise.all([
    readActiveMembership(context, userId),
    readQuery(context, context.organization.permissions.where('userId', '==', userId)),
  ]);
  const wasManager = membership?.role === 'manager' && membership.roleAssignedAt <= at;
  const wasInEffect = ({ lockIds, createdAt, effectiveUntil, revokedAt }) =>
    lockIds.includes(lockId) &&
    createdAt <= at &&
    at < Math.min(effectiveUntil, revokedAt ?? Infinity);
  return wasManager || permissions.some(wasInEffect);
};

/** The app unlocks among `records` whose user had lost access to `lockId` and not regained it. */
const findRevokedUnlocks = async (transactionContext, lockId, records) => {
  const unlocks = records.filter(({ type }) => type === 'unlock');
  if (unlocks.length === 0) {
    return [];
  }
  const context = omitTransaction(transactionContext);
  const times = unlocks.map(({ at }) => at);
  const revocations = await readQuery(
    context,
    context.organization.revocations
      .where('lockId', '==', lockId)
      .where('revokedAt', '>', Math.min(...times) - OFFLINE_ACCESS_MS)
      .where('revokedAt', '<=', Math.max(...times)),
  );
  const candidates = unlocks.filter(record =>
    revocations.some(revocation => couldUseRevokedCredential(record, revocation)),
  );
  const hadAccess = await Promise.all(
    candidates.map(record => hadAccessAt(context, lockId, record)),
  );
  return candidates.filter((_record, index) => !hadAccess[index]);
};

const getAuditFlags = (record, { code, revokedUnlocks }) => {
  if (code?.revokedAt && code.revokedAt <= record.at) {
    return ['codeRevoked'];
  }
  return revokedUnlocks.includes(record) ? ['accessRevoked'] : [];
};

export { findRevokedUnlocks, getAuditFlags };
