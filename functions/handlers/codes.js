import { MAX_LIVE_CODES_PER_LOCK } from '../domain/limits.js';
import { hasScheduleEnded } from '../domain/schedule.js';
import { codeRequestSchema, createCodeSchema } from '../domain/schemas/codeSchemas.js';
import { lockRequestSchema } from '../domain/schemas/lockSchemas.js';
import { hashCode } from '../protocol/config.js';
import { Refusal } from '../refusal.js';
import { presentCode } from '../responses.js';
import {
  countDocuments,
  readDocument,
  readDocumentMap,
  readQuery,
  requireDocument,
} from '../store/documents.js';
import { getEffectiveUntil } from '../store/grants.js';
import { getLiveCodes, updateLockConfig } from '../store/lockConfig.js';
import { readLockKey } from '../store/lockKeys.js';
import { requireLock, requireLockInService } from '../store/locks.js';
import { requireActiveMembership } from '../store/memberships.js';
import { revokeOnLock } from '../store/revocations.js';

const MAX_GENERATION_ATTEMPTS = 20;

const queryLockCodes = ({ organization }, lockId) =>
  organization.codes.where('lockId', '==', lockId);

/** Says what the lock has confirmed, not what the server has asked of it. */
const getCodeStatus = (code, { appliedConfigVersion }, now) => {
  const hasEnded = hasScheduleEnded(code, now);
  if (code.revokedAt) {
    const isRemoved = appliedConfigVersion >= code.revokedConfigVersion;
    return isRemoved || hasEnded ? 'revoked' : 'revokePending';
  }
  if (hasEnded) {
    return 'expired';
  }
  return appliedConfigVersion >= code.addedConfigVersion ? 'active' : 'pending';
};

const listCodes = async (context, { lockId }) => {
  const [lock, codes] = await Promise.all([
    requireLock(context, lockId),
    readQuery(context, queryLockCodes(context, lockId).orderBy('createdAt', 'desc')),
  ]);
  const assigneeIds = codes.map(({ assignedUserId }) => assignedUserId);
  const assignees = await readDocumentMap(context, context.organization.memberships, assigneeIds);
  return {
    codes: codes.map(code => ({
      ...presentCode(code),
      assignedUserName: assignees.get(code.assignedUserId).displayName,
      status: getCodeStatus(code, lock, context.now),
    })),
  };
};

/** Digits that no code of this lock has ever had, so an old code never works again. */
const generateUnusedCode = async (context, lockId, digitCount) => {
  const lockKey = await readLockKey(context, lockId);
  for (let attemptCount = 0; attemptCount < MAX_GENERATION_ATTEMPTS; attemptCount += 1) {
    const digits = context.generateCodeDigits(digitCount);
    const codeHash = hashCode(lockKey, digits);
    const duplicateQuery = queryLockCodes(context, lockId).where('codeHash', '==', codeHash);
    if ((await countDocuments(context, duplicateQuery)) === 0) {
      return { digits, codeHash };
    }
  }
  throw new Error(`No unused code for lock ${lockId} after ${MAX_GENERATION_ATTEMPTS} attempts`);
};

const createCode = async (
  context,
  { codeId, lockId, label, assignedUserId, digitCount, schedule },
) => {
  const { caller, now, organization, transaction } = context;
  const ref = organization.codes.doc(codeId);
  if (await readDocument(context, ref)) {
    return { digits: null };
  }
  const lock = await requireLockInService(context, lockId);
  const assignee = await requireActiveMembership(context, assignedUserId ?? caller.uid);
  if (hasScheduleEnded(schedule, now)) {
    throw new Refusal('scheduleEnded');
  }
  if (getLiveCodes(lock, now).length >= MAX_LIVE_CODES_PER_LOCK) {
    throw new Refusal('codeLimitReached');
  }
  const { digits, codeHash } = await generateUnusedCode(context, lockId, digitCount);
  const { type, startsAt = null, endsAt = null } = schedule;
  const addedConfigVersion = updateLockConfig(context, lock, {
    addedCodes: [{ codeId, codeHash, startsAt, endsAt, assignedUserId: assignee.userId }],
  });
  transaction.create(ref, {
    lockId,
    label,
    codeHash,
    digitCount,
    type,
    startsAt,
    endsAt,
    effectiveUntil: getEffectiveUntil(schedule),
    assignedUserId: assignee.userId,
    createdBy: caller.uid,
    createdAt: now,
    addedConfigVersion,
    revokedAt: null,
    revokedConfigVersion: null,
  });
  return { digits };
};

const revokeCode = async (context, { codeId }) => {
  const ref = context.organization.codes.doc(codeId);
  const code = await requireDocument(context, ref, 'codeNotFound');
  if (!code.revokedAt) {
    revokeOnLock(context, await requireLock(context, code.lockId), { codeIds: [codeId] });
  }
};

const codeCallables = {
  listCodes: { handler: listCodes, schema: lockRequestSchema, access: 'manager' },
  createCode: {
    handler: createCode,
    schema: createCodeSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
  revokeCode: {
    handler: revokeCode,
    schema: codeRequestSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
};

export { codeCallables };
