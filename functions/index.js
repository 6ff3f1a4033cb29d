import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getStorage } from 'firebase-admin/storage';
import { defineSecret, defineString, projectID } from 'firebase-functions/params';

import { createCloudPhotoStore } from './adapters/cloudPhotoStore.js';
import { generateCodeDigits } from './adapters/codeGenerator.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createFunctions, REGION } from './createFunctions.js';

const lockKeySecret = defineSecret('LOCK_KEY_SECRET');
const smtpUrl = defineSecret('SMTP_URL');
const mailSender = defineString('MAIL_SENDER', {
  description: 'From address of invite mail, such as Yardkey <invites@example.com>',
});

initializeApp();

const functions = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  clock: { getNow: Date.now },
  photoStore: createCloudPhotoStore({ getBucket: () => getStorage().bucket() }),
  mailer: createSmtpMailer({
    getSmtpUrl: () => smtpUrl.value(),
    getSender: () => mailSender.value(),
  }),
  getLockKeySecret: () => lockKeySecret.value(),
  getPhotoEndpoint: () => `https://${REGION}-${projectID.value()}.cloudfunctions.net/getPhoto`,
  generateCodeDigits,
  secrets: [lockKeySecret, smtpUrl],
});

// Firebase deploys each named export as one function.
export const {
  alertLeftOpenLocks,
  answerInvite,
  answerTransfer,
  cancelInvite,
  changeMemberRole,
  confirmLockReset,
  createCode,
  createOrganization,
  createPermissions,
  deleteAccount,
  deleteSite,
  expireTransfers,
  exportEvents,
  getAccount,
  getEvent,
  getPhoto,
  getSnapshot,
  inviteMembers,
  leaveOrganization,
  listCodes,
  listEvents,
  listHolderPeriods,
  listMembers,
  listPermissions,
  listTransferRecipients,
  pairLock,
  reassignLock,
  removeMember,
  requestTransfer,
  resendInvite,
  retireLock,
  revokeCode,
  revokePermission,
  saveLock,
  saveSite,
  signLockClock,
  syncProfileName,
  updatePermission,
  uploadEvents,
  uploadPhoto,
  withdrawTransfer,
} = functions;
