import chunk from 'lodash-es/chunk.js';

import { isInService } from '../domain/lockService.js';
import {
  createPermissionsSchema,
  listPermissionsSchema,
  permissionRequestSchema,
  updatePermissionSchema,
} from '../domain/schemas/permissionSchemas.js';
import { Refusal } from '../refusal.js';
import { presentPermission } from '../responses.js';
import { applyPermissionChange } from '../store/accessLoss.js';
import { runTransaction } from '../store/context.js';
import { deriveId, readDocumentMap, readDocuments, requireDocument } from '../store/documents.js';
import {
  getEffectiveUntil,
  queryLockPermissions,
  queryUserPermissions,
  readPermissions,
} from '../store/grants.js';
import { isActiveMembership, readMembership } from '../store/memberships.js';

// Each lock id of each permission is an index entry, and a commit may hold only 10 MiB.
const MAX_LOCK_IDS_PER_COMMIT = 10_000;

const getScheduleFields = schedule => ({
  weekdays: null,
  startTime: null,
  endTime: null,
  startsAt: null,
  endsAt: null,
  ...schedule,
  effectiveUntil: getEffectiveUntil(schedule),
});

const checkLocksInService = async (context, lockIds) => {
  const locks = await readDocuments(context, context.organization.locks, lockIds);
  if (locks.length < lockIds.length) {
    throw new Refusal('lockNotFound');
  }
  if (!locks.every(isInService)) {
    throw new Refusal('lockNotInService');
  }
};

const checkActiveMembers = async (context, userIds) => {
  const memberships = await readDocuments(context, context.organization.memberships, userIds);
  if (memberships.filter(isActiveMembership).length < userIds.length) {
    throw new Refusal('memberNotFound');
  }
};

const listPermissions = async (context, { lockId, userId }) => {
  const query = lockId
    ? queryLockPermissions(context, lockId)
    : queryUserPermissions(context, userId);
  return { permissions: (await readPermissions(context, query)).map(presentPermission) };
};

const createMissingPermissions = async (context, { requestId, userIds, lockIds, schedule }) => {
  const { caller, now, organization, transaction } = context;
  const getId = userId => deriveId(requestId, userId);
  await checkActiveMembers(context, userIds);
  const stored = await readDocumentMap(context, organization.permissions, userIds.map(getId));
  for (const userId of userIds.filter(id => !stored.has(getId(id)))) {
    transaction.create(organization.permissions.doc(getId(userId)), {
      userId,
      lockIds,
      ...getScheduleFields(schedule),
      createdBy: caller.uid,
      createdAt: now,
      revokedAt: null,
    });
  }
};

/** A very large request takes several commits. If one fails, a retry adds only what is missing. */
const createPermissions = async (context, input) => {
  await checkLocksInService(context, input.lockIds);
  await checkActiveMembers(context, input.userIds);
  const usersPerCommit = Math.floor(MAX_LOCK_IDS_PER_COMMIT / input.lockIds.length);
  for (const userIds of chunk(input.userIds, usersPerCommit)) {
    await runTransaction(context, scope => createMissingPermissions(scope, { ...input, userIds }));
  }
};

const updatePermission = async (context, { permissionId, lockIds, schedule }) => {
  const ref = context.organization.permissions.doc(permissionId);
  const permission = await requireDocument(context, ref, 'permissionNotFound');
  if (permission.revokedAt) {
    throw new Refusal('permissionNotFound');
  }
  await checkLocksInService(context, lockIds);
  const member = await readMembership(context, permission.userId);
  const fields = { lockIds, ...getScheduleFields(schedule) };
  await applyPermissionChange(context, member, permission, { ...permission, ...fields });
  context.transaction.update(ref, fields);
};

const revokePermission = async (context, { permissionId }) => {
  const ref = context.organization.permissions.doc(permissionId);
  const permission = await requireDocument(context, ref, 'permissionNotFound');
  if (permission.revokedAt) {
    return;
  }
  const member = await readMembership(context, permission.userId);
  await applyPermissionChange(context, member, permission, null);
  context.transaction.update(ref, { revokedAt: context.now });
};

const permissionCallables = {
  listPermissions: { handler: listPermissions, schema: listPermissionsSchema, access: 'manager' },
  createPermissions: {
    handler: createPermissions,
    schema: createPermissionsSchema,
    access: 'manager',
    options: { timeoutSeconds: 300 },
  },
  updatePermission: {
    handler: updatePermission,
    schema: updatePermissionSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
  revokePermission: {
    handler: revokePermission,
    schema: permissionRequestSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
};

export { permissionCallables };
