import uniqBy from 'lodash-es/uniqBy.js';

import { isAccessRecord } from '../protocol/logRecord.js';
import { readDocumentMap } from '../store/documents.js';
import {
  buildEvent,
  getAttemptEventId,
  getGapEventId,
  getHolderOrder,
  getRecordEventId,
} from '../store/events.js';
import { findRevokedUnlocks, getAuditFlags } from './auditFlags.js';
import { getEvidenceId } from './evidence.js';

const FIELDS_BY_RECORD_TYPE = {
  unlock: { action: 'unlock', accessMethod: 'app' },
  lock: { action: 'lock', accessMethod: 'app' },
  codeUnlock: { action: 'unlock', accessMethod: 'keypad' },
  manualClose: { action: 'lock', accessMethod: 'manual' },
};

/** Keeps one of `sources` for each event id that is not stored yet. */
const omitStored = async (context, sources, getEventId) => {
  const { events } = context.organization;
  const storedEvents = await readDocumentMap(context, events, sources.map(getEventId));
  return uniqBy(sources, getEventId).filter(source => !storedEvents.has(getEventId(source)));
};

const wasPhotoRequired = (lock, record) =>
  record.type === 'unlock' && lock.photoRequired && lock.photoRequiredSince <= record.at;

/** The person comes from the record or its code, never from the caller who uploads it. */
const buildRecordEvents = async (context, { lock, getSiteAt }, records) => {
  const { organization } = context;
  const getEventId = record => getRecordEventId(lock.id, record.sequenceNumber);
  const newRecords = await omitStored(context, records.filter(isAccessRecord), getEventId);
  const codeIds = newRecords.map(({ codeId }) => codeId);
  const codes = await readDocumentMap(context, organization.codes, codeIds);
  const getUserId = record => codes.get(record.codeId)?.assignedUserId ?? record.userId;
  const [members, revokedUnlocks] = await Promise.all([
    readDocumentMap(context, organization.memberships, newRecords.map(getUserId)),
    findRevokedUnlocks(context, lock.id, newRecords),
  ]);

  return newRecords.map(record => {
    const code = codes.get(record.codeId);
    const userId = getUserId(record);
    return buildEvent(context, {
      id: getEventId(record),
      lock,
      site: getSiteAt(record.at),
      at: record.at,
      ...FIELDS_BY_RECORD_TYPE[record.type],
      userId,
      userName: members.get(userId)?.displayName ?? null,
      codeId: record.codeId,
      codeLabel: code?.label ?? null,
      reason: record.isOverride ? 'override' : null,
      sequenceNumber: record.sequenceNumber,
      holderOrder: getHolderOrder(record.sequenceNumber),
      clientEventId: record.eventId,
      auditFlags: getAuditFlags(record, { code, revokedUnlocks }),
      isPhotoExpected: wasPhotoRequired(lock, record),
    });
  });
};

/** Events for the caller's failed and denied attempts. Only a record makes a successful one. */
const buildAttemptEvents = async (context, { lock, getSiteAt }, attempts) => {
  const { caller, membership } = context;
  const getEventId = attempt => getAttemptEventId(getEvidenceId(caller.uid, attempt.id));
  const failures = attempts.filter(({ outcome }) => outcome === 'failed' || outcome === 'denied');
  const newFailures = await omitStored(context, failures, getEventId);
  return newFailures.map(attempt =>
    buildEvent(context, {
      id: getEventId(attempt),
      lock,
      site: getSiteAt(attempt.at),
      at: attempt.at,
      action: attempt.outcome === 'denied' ? 'denied' : attempt.action,
      accessMethod: 'app',
      result: 'failed',
      reason: attempt.reason,
      userId: caller.uid,
      userName: membership.displayName,
      clientEventId: attempt.id,
    }),
  );
};

/** A gap has a `holderOrder`, because nobody can be named as the holder across it. */
const buildGapEvents = (context, { lock, getSiteAt }, gaps) =>
  gaps.map(({ firstSequenceNumber, missingRecordCount, at }) =>
    buildEvent(context, {
      id: getGapEventId(lock.id, firstSequenceNumber),
      lock,
      site: getSiteAt(at),
      at,
      action: 'logGap',
      result: 'failed',
      missingRecordCount,
      holderOrder: getHolderOrder(firstSequenceNumber),
    }),
  );

export { buildAttemptEvents, buildGapEvents, buildRecordEvents };
