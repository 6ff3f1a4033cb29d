import { randomUUID } from 'node:crypto';

import noop from 'lodash-es/noop.js';

import { waitForDelay } from '../../dev/fakes/delay.js';
import { DAY_MS, MINUTE_MS, TRANSFER_TIMEOUT_MS } from '../../functions/domain/limits.js';
import { closeLock, unlockLock } from '../../src/redux/actions/commandActions.js';
import { syncLock } from '../../src/redux/actions/connectionActions.js';
import { callServer } from '../../src/redux/actions/serverActions.js';
import { refreshSnapshot } from '../../src/redux/actions/snapshotActions.js';
import { answerTransfer, callServerAsHolder } from '../../src/redux/actions/transferActions.js';
import { uploadQueuedEvents, uploadQueuedPhotos } from '../../src/redux/actions/uploadActions.js';
import { ALWAYS_ON } from '../server/testOrganization.js';

/*
 * An operation receives the jobsite with one of its phones, locks and users, and
 * `startAs(user, thunk)`, which starts `thunk` on a phone of that user under the operation's fault.
 */

const CAMERA_DURATION_MS = 1000;

/** Like the app's forms, sends the same request again after a connection failure. */
const retryOnce = thunk => dispatch =>
  dispatch(thunk).catch(error => {
    if (error.reason !== 'serverUnreachable') {
      throw error;
    }
    return dispatch(thunk);
  });

const callWithRetry = (functionName, input) => retryOnce(callServer(functionName, input));

const findUser = ({ users }, userId) => users.find(user => user.userId === userId);

/** A decoder ignores the bytes after the end of a JPEG, so they can make each photo unique. */
const createUniquePhoto = ({ camera }) => {
  const jpeg = Buffer.from(camera.previewUri.split(',')[1], 'base64');
  return Buffer.concat([jpeg, Buffer.from(randomUUID())]).toString('base64');
};

const startUnlock = ({ lock, oracle, phone, startAs }, user, isOverride) => {
  const photoBase64 = lock.photoRequired ? createUniquePhoto(phone.device) : null;
  const takePhoto = async () => {
    await waitForDelay(CAMERA_DURATION_MS);
    return `data:image/jpeg;base64,${photoBase64}`;
  };
  oracle.setCause({ userId: user.userId, accessMethod: 'app', photoBase64 });
  return startAs(user, unlockLock({ lockId: lock.lockId, isOverride, onStep: noop, takePhoto }));
};

const LOCK_OPERATIONS = {
  unlock: context => startUnlock(context, context.phone.getUser(), false),
  override: context => startUnlock(context, context.manager, true),
  lock: ({ lock, oracle, phone, startAs }) => {
    oracle.setCause({ userId: phone.getUser().userId, accessMethod: 'app' });
    return startAs(phone.getUser(), closeLock(lock.lockId));
  },
  closeByHand: ({ lock, oracle }) => {
    oracle.setCause({ accessMethod: 'manual' });
    lock.closeByHand();
  },
};

const SYNC_OPERATIONS = {
  refresh: ({ phone, startAs }) => startAs(phone.getUser(), refreshSnapshot()),
  relayLog: ({ lock, phone, startAs }) => startAs(phone.getUser(), syncLock(lock.lockId)),
  uploadEvents: ({ phone, startAs }) => startAs(phone.getUser(), uploadQueuedEvents()),
  uploadPhotos: ({ phone, startAs }) => startAs(phone.getUser(), uploadQueuedPhotos()),
  restartApp: async ({ phone }) => {
    await phone.terminateApp();
    await phone.openAppAs(phone.getUser());
  },
  switchUser: ({ phone, startAs }) => {
    const nextIndex = (phone.users.indexOf(phone.getUser()) + 1) % phone.users.length;
    return startAs(phone.getUser(), phone.switchUser(phone.users[nextIndex]));
  },
};

const CODE_OPERATIONS = {
  /** The manager stands at the lock, so the code reaches it unless a fault intervenes. */
  createCode: ({ codes, lock, manager, startAs, user: { userId } }) =>
    startAs(manager, async dispatch => {
      const codeId = randomUUID();
      const fields = { label: 'Deliveries', assignedUserId: userId, schedule: ALWAYS_ON };
      const input = { ...fields, codeId, lockId: lock.lockId };
      const { digits } = await dispatch(callWithRetry('createCode', input));
      if (digits) {
        codes.push({ codeId, lock, userId, digits });
      }
      await dispatch(refreshSnapshot());
      await dispatch(syncLock(lock.lockId));
    }),
  revokeCode: async ({ codes, manager, recordEffect, startAs }) => {
    if (codes.length > 0) {
      await startAs(manager, async dispatch => {
        await dispatch(callWithRetry('revokeCode', { codeId: codes.at(-1).codeId }));
        recordEffect('codeRevocation');
      });
    }
  },
  typeCode: ({ codes, lock, oracle }) => {
    const code = codes.findLast(candidate => candidate.lock === lock) ?? codes.at(-1);
    if (code) {
      oracle.setCause({ userId: code.userId, accessMethod: 'keypad', codeId: code.codeId });
      code.lock.enterCode(code.digits);
    }
  },
};

/** The latest transfer may have ended already, which makes this a late or second answer. */
const answerLatestTransfer = async (context, isAccepted) => {
  const transfer = context.oracle.listTransfers().at(-1);
  if (transfer) {
    const recipient = findUser(context, transfer.toUserId);
    await context.startAs(recipient, retryOnce(answerTransfer({ ...transfer, isAccepted })));
  }
};

const HANDOVER_OPERATIONS = {
  requestTransfer: context => {
    const { lock, oracle, phone, startAs, user, users } = context;
    const sender = findUser(context, oracle.getHolderId(lock.lockId)) ?? phone.getUser();
    const recipient = [user, ...users].find(candidate => candidate !== sender);
    const input = { transferId: randomUUID(), lockId: lock.lockId, toUserId: recipient.userId };
    return startAs(sender, retryOnce(callServerAsHolder('requestTransfer', input)));
  },
  acceptTransfer: context => answerLatestTransfer(context, true),
  declineTransfer: context => answerLatestTransfer(context, false),
  withdrawTransfer: async context => {
    const transfer = context.oracle.listTransfers().at(-1);
    if (transfer) {
      const { fromUserId, transferId } = transfer;
      const sender = findUser(context, fromUserId);
      await context.startAs(sender, callWithRetry('withdrawTransfer', { transferId }));
    }
  },
  expireTransfers: ({ server }) => {
    server.clock.advanceTime(TRANSFER_TIMEOUT_MS);
    return server.functions.expireTransfers.run();
  },
  reassignLock: ({ lock: { lockId }, manager, startAs, user }) => {
    const input = { eventId: randomUUID(), lockId, toUserId: user.userId, note: 'Went home' };
    return startAs(manager, callWithRetry('reassignLock', input));
  },
};

const ACCESS_OPERATIONS = {
  revokePermissions: ({ manager, recordEffect, startAs, user: { userId } }) =>
    startAs(manager, async dispatch => {
      const { permissions } = await dispatch(callWithRetry('listPermissions', { userId }));
      for (const { id } of permissions) {
        await dispatch(callWithRetry('revokePermission', { permissionId: id }));
        recordEffect('permissionRevocation');
      }
    }),
  removeMember: ({ manager, recordEffect, removedUsers, startAs, user }) => {
    removedUsers.push(user);
    return startAs(manager, async dispatch => {
      await dispatch(callWithRetry('removeMember', { userId: user.userId }));
      recordEffect('memberRemoval');
    });
  },
  /** Goes straight to the server. Without it, a long scenario would run out of workers. */
  restoreAccess: async ({ locks, manager, user }) => {
    const invite = { requestId: randomUUID(), emails: [user.email], role: 'worker' };
    await manager.callFunction('inviteMembers', invite);
    await user.callFunction('answerInvite', { isAccepted: true });
    await manager.callFunction('createPermissions', {
      requestId: randomUUID(),
      userIds: [user.userId],
      lockIds: locks.map(({ lockId }) => lockId),
      schedule: ALWAYS_ON,
    });
  },
};

const TIME_OPERATIONS = {
  passMinutes: ({ server }) => server.clock.advanceTime(10 * MINUTE_MS),
  passHalfDay: ({ server }) => server.clock.advanceTime(DAY_MS / 2),
  driftLockClock: ({ lock }) => lock.setClockDrift(10 * MINUTE_MS),
};

const OPERATIONS = {
  ...LOCK_OPERATIONS,
  ...SYNC_OPERATIONS,
  ...CODE_OPERATIONS,
  ...HANDOVER_OPERATIONS,
  ...ACCESS_OPERATIONS,
  ...TIME_OPERATIONS,
};

export { OPERATIONS };
