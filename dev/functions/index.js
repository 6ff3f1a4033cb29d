import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import mapValues from 'lodash-es/mapValues.js';
import { generateCodeDigits } from '../../functions/adapters/codeGenerator.js';
import { createSmtpMailer } from '../../functions/adapters/smtpMailer.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { BACKEND_PORTS, getFunctionUrl, HOST } from '../addresses.js';
import { createFilePhotoStore } from './filePhotoStore.js';
import { bindToCallerClock, requestClock, runAtTime } from './requestClock.js';

const app = initializeApp();

const cloudFunctions = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  clock: requestClock,
  photoStore: createFilePhotoStore(),
  mailer: createSmtpMailer({
    getSmtpUrl: () => `smtp://${HOST}:${BACKEND_PORTS.smtp}`,
    getSender: () => 'Yardkey <invites@yardkey.example>',
  }),
  getLockKeySecret: () => 'development-only-lock-key-secret-of-yardkey',
  getPhotoEndpoint: () => getFunctionUrl('getPhoto'),
  generateCodeDigits,
});

const devFunctions = {
  ...mapValues(cloudFunctions, bindToCallerClock),
  runScheduledFunction: onCall(({ data: { name, now } }) =>
    runAtTime(now, () => cloudFunctions[name].run({})),
  ),
};

// The emulator loads this module with require(), which returns the export of this name.
export { devFunctions as 'module.exports' };
