import { OFFLINE_ACCESS_MS } from '../domain/limits.js';
import { readDocuments, readQuery } from './documents.js';

// A grant is a permission or a keypad code. Both have `effectiveUntil` and `revokedAt`.

/** `endsAt` as a number even for a schedule without an end, so that one range query finds both. */
const getEffectiveUntil = ({ endsAt }) => endsAt ?? Number.MAX_SAFE_INTEGER;

const queryUnrevoked = grants => grants.where('revokedAt', '==', null);

const queryUserPermissions = ({ organization }, userId) =>
  queryUnrevoked(organization.permissions).where('userId', '==', userId);

const queryLockPermissions = ({ organization }, lockId) =>
  queryUnrevoked(organization.permissions).where('lockIds', 'array-contains', lockId);

/** Leaves out a permission whose locks have all been moved or retired. */
const readPermissions = async (context, query) => {
  const permissions = await readQuery(context, query);
  return permissions.filter(({ lockIds }) => lockIds.length > 0);
};

/** The unrevoked permissions of `userId`, except those that ended over 24 hours ago. */
const readRecentPermissions = (context, userId) =>
  readPermissions(
    context,
    queryUserPermissions(context, userId).where(
      'effectiveUntil',
      '>',
      context.now - OFFLINE_ACCESS_MS,
    ),
  );

/** The codes assigned to `userId` that are neither revoked nor ended. */
const readAssignedCodes = (context, userId) => {
  const query = queryUnrevoked(context.organization.codes).where('assignedUserId', '==', userId);
  return readQuery(context, query.where('effectiveUntil', '>', context.now));
};

const readGrantedLocks = (context, permissions, codes) =>
  readDocuments(context, context.organization.locks, [
    ...permissions.flatMap(({ lockIds }) => lockIds),
    ...codes.map(({ lockId }) => lockId),
  ]);

export {
  getEffectiveUntil,
  queryLockPermissions,
  queryUserPermissions,
  readAssignedCodes,
  readGrantedLocks,
  readPermissions,
  readRecentPermissions,
};
