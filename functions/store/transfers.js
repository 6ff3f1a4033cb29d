import { Filter } from 'firebase-admin/firestore';

import { describeTransfer } from '../messages/notifications.js';
import { readDocument, readQuery } from './documents.js';
import { appendEvent, buildEvent, getTransferEventId } from './events.js';
import { updateLock } from './locks.js';
import { sendPush } from './push.js';

const ACTIONS_BY_STATUS = {
  pending: 'transferRequested',
  accepted: 'transferAccepted',
  declined: 'transferDeclined',
  expired: 'transferExpired',
  cancelled: 'transferCancelled',
};

const isOverdue = (transfer, now) => now >= transfer.expiresAt;

const readLockTransfer = async (context, { pendingTransferId }) =>
  pendingTransferId && readDocument(context, context.organization.transfers.doc(pendingTransferId));

/** The pending transfers from or to `userId`, overdue ones included. */
const readUserTransfers = (context, userId) =>
  readQuery(
    context,
    context.organization.transfers
      .where('status', '==', 'pending')
      .where(
        Filter.or(Filter.where('fromUserId', '==', userId), Filter.where('toUserId', '==', userId)),
      ),
  );

/** Logs the current status of `transfer` and tells each party who did not cause it. */
const announceTransfer = (context, transfer, eventFields) => {
  const { status } = transfer;
  const sender = { id: transfer.fromUserId, name: transfer.fromUserName };
  const recipient = { id: transfer.toUserId, name: transfer.toUserName };
  const isAnswered = status === 'accepted' || status === 'declined';
  const [actor, counterpart] = isAnswered ? [recipient, sender] : [sender, recipient];
  const event = buildEvent(context, {
    // All outcomes share one id, so a transfer cannot have two final events.
    id: getTransferEventId(transfer.id, status === 'pending' ? 'requested' : 'resolved'),
    lock: { id: transfer.lockId, name: transfer.lockName },
    site: transfer.site,
    action: ACTIONS_BY_STATUS[status],
    transferId: transfer.id,
    userId: actor.id,
    userName: actor.name,
    counterpartUserId: counterpart.id,
    counterpartName: counterpart.name,
    ...eventFields,
  });
  appendEvent(context, event);

  const isCausedByActor = status === 'pending' || isAnswered || event.reason === 'withdrawn';
  const userIds = isCausedByActor ? [counterpart.id] : [actor.id, counterpart.id];
  sendPush(context, userIds, describeTransfer(event));
};

const openTransfer = (context, { id, ...fields }) => {
  const transfer = { ...fields, status: 'pending' };
  context.transaction.create(context.organization.transfers.doc(id), transfer);
  updateLock(context, transfer.lockId, { pendingTransferId: id });
  announceTransfer(context, { ...transfer, id });
};

/** Gives a pending `transfer` its final `status`. `eventFields` are added to the logged event. */
const closeTransfer = (context, transfer, status, eventFields) => {
  context.transaction.update(context.organization.transfers.doc(transfer.id), { status });
  updateLock(context, transfer.lockId, { pendingTransferId: null });
  announceTransfer(context, { ...transfer, status }, eventFields);
};

const expireTransfer = (context, transfer) =>
  closeTransfer(context, transfer, 'expired', { at: transfer.expiresAt });

/** An overdue transfer ends as expired, whether or not the scheduled function has seen it. */
const cancelTransfer = (context, transfer, reason) => {
  if (isOverdue(transfer, context.now)) {
    expireTransfer(context, transfer);
  } else {
    closeTransfer(context, transfer, 'cancelled', { reason });
  }
};

export {
  cancelTransfer,
  closeTransfer,
  expireTransfer,
  isOverdue,
  openTransfer,
  readLockTransfer,
  readUserTransfers,
};
