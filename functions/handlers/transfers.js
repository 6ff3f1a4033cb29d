import pick from 'lodash-es/pick.js';

import { isOnSite } from '../domain/geography.js';
import { TRANSFER_TIMEOUT_MS } from '../domain/limits.js';
import { lockRequestSchema } from '../domain/schemas/lockSchemas.js';
import {
  answerTransferSchema,
  requestTransferSchema,
  transferRequestSchema,
} from '../domain/schemas/transferSchemas.js';
import { Refusal } from '../refusal.js';
import { readDocument } from '../store/documents.js';
import { processDueDocuments } from '../store/dueDocuments.js';
import { getPositionFields } from '../store/events.js';
import { handOverLock, readRecipients, requireRecipient } from '../store/handovers.js';
import { requireLock, requireLockInService } from '../store/locks.js';
import { requireSite } from '../store/sites.js';
import {
  closeTransfer,
  expireTransfer,
  isOverdue,
  openTransfer,
  readLockTransfer,
} from '../store/transfers.js';

/** The transfer whose `partyField` is the caller. To anyone else it does not exist. */
const requireOwnTransfer = async (context, transferId, partyField) => {
  const transfer = await readDocument(context, context.organization.transfers.doc(transferId));
  if (transfer?.[partyField] !== context.caller.uid) {
    throw new Refusal('transferNotFound');
  }
  return transfer;
};

const checkStillPending = (transfer, now) => {
  if (transfer.status !== 'pending') {
    throw new Refusal(transfer.status === 'expired' ? 'transferExpired' : 'transferClosed');
  }
  if (isOverdue(transfer, now)) {
    throw new Refusal('transferExpired');
  }
};

const listTransferRecipients = async (context, { lockId }) => {
  const { caller, membership } = context;
  const lock = await requireLockInService(context, lockId);
  if (lock.holderUserId !== caller.uid && membership.role !== 'manager') {
    throw new Refusal('notHolder');
  }
  const site = await requireSite(context, lock.siteId);
  return { recipients: await readRecipients(context, lock, site) };
};

const requestTransfer = async (context, { transferId, lockId, toUserId }) => {
  const { caller, membership, now, organization } = context;
  const storedTransfer = await readDocument(context, organization.transfers.doc(transferId));
  if (storedTransfer?.fromUserId === caller.uid) {
    return;
  }
  if (storedTransfer) {
    throw new Refusal('idInUse');
  }
  const lock = await requireLockInService(context, lockId);
  if (lock.holderUserId !== caller.uid) {
    throw new Refusal('notHolder');
  }
  if (toUserId === caller.uid) {
    throw new Refusal('invalidInput', { message: 'Choose someone other than yourself.' });
  }
  const previousTransfer = await readLockTransfer(context, lock);
  if (previousTransfer && !isOverdue(previousTransfer, now)) {
    throw new Refusal('transferPending');
  }
  const site = await requireSite(context, lock.siteId);
  const recipient = await requireRecipient(context, { userId: toUserId, lockId, site });

  if (previousTransfer) {
    expireTransfer(context, previousTransfer);
  }
  openTransfer(context, {
    id: transferId,
    lockId,
    lockName: lock.name,
    site: pick(site, ['id', 'name', 'timeZone']),
    fromUserId: caller.uid,
    fromUserName: membership.displayName,
    toUserId,
    toUserName: recipient.displayName,
    createdAt: now,
    expiresAt: now + TRANSFER_TIMEOUT_MS,
  });
};

const withdrawTransfer = async (context, { transferId }) => {
  const transfer = await requireOwnTransfer(context, transferId, 'fromUserId');
  if (transfer.status === 'cancelled') {
    return;
  }
  checkStillPending(transfer, context.now);
  closeTransfer(context, transfer, 'cancelled', { reason: 'withdrawn' });
};

const acceptTransfer = async (context, transfer, { position, isLockInRange }) => {
  const { lockId, fromUserId, toUserId } = transfer;
  const lock = await requireLock(context, lockId);
  if (lock.holderUserId !== fromUserId) {
    throw new Refusal('transferClosed');
  }
  const site = await requireSite(context, lock.siteId);
  const recipient = await requireRecipient(context, { userId: toUserId, lockId, site });
  if (!isLockInRange && !isOnSite(position, site)) {
    throw new Refusal('notOnSite');
  }
  const holderOrder = handOverLock(context, lock, recipient);
  const eventFields = { holderOrder, ...getPositionFields(position, site) };
  closeTransfer(context, transfer, 'accepted', eventFields);
};

const answerTransfer = async (context, { transferId, isAccepted, position, isLockInRange }) => {
  const transfer = await requireOwnTransfer(context, transferId, 'toUserId');
  if (transfer.status === (isAccepted ? 'accepted' : 'declined')) {
    return;
  }
  checkStillPending(transfer, context.now);
  if (isAccepted) {
    await acceptTransfer(context, transfer, { position, isLockInRange });
  } else {
    closeTransfer(context, transfer, 'declined');
  }
};

const expireIfPending = (context, transfer) => {
  if (transfer.status === 'pending') {
    expireTransfer(context, transfer);
  }
};

const expireTransfers = context =>
  processDueDocuments(
    context,
    context.firestore
      .collectionGroup('transfers')
      .where('status', '==', 'pending')
      .where('expiresAt', '<=', context.now),
    expireIfPending,
  );

const transferCallables = {
  listTransferRecipients: {
    handler: listTransferRecipients,
    schema: lockRequestSchema,
    access: 'member',
  },
  requestTransfer: {
    handler: requestTransfer,
    schema: requestTransferSchema,
    access: 'member',
    transaction: 'readWrite',
  },
  withdrawTransfer: {
    handler: withdrawTransfer,
    schema: transferRequestSchema,
    access: 'member',
    transaction: 'readWrite',
  },
  answerTransfer: {
    handler: answerTransfer,
    schema: answerTransferSchema,
    access: 'member',
    transaction: 'readWrite',
  },
};

export { expireTransfers, transferCallables };
