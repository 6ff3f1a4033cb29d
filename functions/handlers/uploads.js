import compact from 'lodash-es/compact.js';
import groupBy from 'lodash-es/groupBy.js';

import { uploadEventsSchema, uploadItemSchema } from '../domain/schemas/uploadSchemas.js';
import { ingestLockBatch } from '../ingest/lockBatch.js';
import { ProtocolError } from '../protocol/errors.js';
import { decryptLogRecord } from '../protocol/logRecord.js';
import { readLockKeys } from '../store/lockKeys.js';
import { isActiveMembership, readMembership } from '../store/memberships.js';

const STORED = { status: 'stored', reason: null };
const REFUSED = { status: 'refused', reason: 'notMember' };

const rejectAsInvalid = reason => ({ result: { status: 'invalid', reason } });

const decryptIfAuthentic = (lockKey, encryptedRecord) => {
  try {
    return decryptLogRecord(lockKey, encryptedRecord);
  } catch (error) {
    if (error instanceof ProtocolError) {
      return null;
    }
    throw error;
  }
};

/** An authentic record is accepted from anyone, because the lock itself vouches for it. */
const reviewRecordItem = ({ membership }, item, lockKey) => {
  const record = decryptIfAuthentic(lockKey, item.record);
  if (!record) {
    return membership ? rejectAsInvalid('invalidRecord') : { result: REFUSED };
  }
  const attempt = membership && item.type === 'attempt' ? item : null;
  return { result: STORED, lockId: item.lockId, record, attempt };
};

const reviewFormerMemberAttempt = attempt => {
  const { lockId, outcome, hasPhoto } = attempt;
  // The lock may have opened without confirming it, and a refusal would discard the photo.
  if (hasPhoto && outcome !== 'denied') {
    return { result: STORED, lockId, attempt: { ...attempt, outcome: 'unconfirmed' } };
  }
  const denial = { ...attempt, outcome: 'denied', reason: 'notMember', hasPhoto: false };
  return { result: REFUSED, lockId, attempt: denial };
};

/** An item without a record is only the phone's statement, which needs an active membership. */
const reviewStatementItem = ({ membership, now }, item) => {
  const { lockId, type } = item;
  const statement = { ...item, at: Math.min(item.at, now) };
  if (isActiveMembership(membership)) {
    return type === 'attempt'
      ? { result: STORED, lockId, attempt: statement }
      : { result: STORED, lockId, statusReport: statement };
  }
  return membership && type === 'attempt'
    ? reviewFormerMemberAttempt(statement)
    : { result: REFUSED };
};

/** The `result` for `item`, with the `record`, `attempt` or `statusReport` to store for `lockId`. */
const reviewItem = (context, item, lockKeys) => {
  if (!item) {
    return rejectAsInvalid('invalidInput');
  }
  const lockKey = lockKeys.get(item.lockId);
  if (!lockKey) {
    return context.membership ? rejectAsInvalid('lockNotFound') : { result: REFUSED };
  }
  const hasRecord = item.type === 'record' || item.outcome === 'confirmed';
  return hasRecord ? reviewRecordItem(context, item, lockKey) : reviewStatementItem(context, item);
};

const uploadEvents = async (callerContext, { items: rawItems }) => {
  const items = rawItems.map(rawItem => uploadItemSchema.safeParse(rawItem).data);
  const lockIds = items.map(item => item?.lockId);
  const [membership, lockKeys] = await Promise.all([
    readMembership(callerContext, callerContext.caller.uid),
    readLockKeys(callerContext, lockIds),
  ]);
  const context = { ...callerContext, membership };
  const reviews = items.map(item => reviewItem(context, item, lockKeys));

  const storableReviews = reviews.filter(({ lockId }) => lockId);
  await Promise.all(
    Object.entries(groupBy(storableReviews, 'lockId')).map(([lockId, lockReviews]) =>
      ingestLockBatch(context, lockId, {
        records: compact(lockReviews.map(({ record }) => record)),
        attempts: compact(lockReviews.map(({ attempt }) => attempt)),
        statusReports: compact(lockReviews.map(({ statusReport }) => statusReport)),
      }),
    ),
  );
  return {
    results: reviews.map(({ result }, index) => ({ id: rawItems[index]?.id ?? null, ...result })),
  };
};

const uploadCallables = {
  uploadEvents: {
    handler: uploadEvents,
    schema: uploadEventsSchema,
    access: 'signedIn',
    options: { concurrency: 20, maxInstances: 30 },
  },
};

export { uploadCallables };
