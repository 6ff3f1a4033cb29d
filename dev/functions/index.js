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
import { bindToCallerClock, requestClock } from './requestClock.js';

const app = initializeApp();
const firestore = getFirestore(app);

const services = {
  firestore,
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
};

// Scheduled functions find their work with collection group queries.
const limitToOrganization = orgId =>
  Object.assign(Object.create(firestore), {
    collectionGroup: name => firestore.collection(`organizations/${orgId}/${name}`),
  });

const runScheduledFunction = ({ name, now, orgId }) =>
  createFunctions({
    ...services,
    clock: { getNow: () => now },
    firestore: orgId ? limitToOrganization(orgId) : firestore,
  })[name].run({});

const devFunctions = {
  ...mapValues(createFunctions(services), bindToCallerClock),
  runScheduledFunction: onCall(request => runScheduledFunction(request.data)),
};

// The emulator loads this module with require(), which returns the export of this name.
export { devFunctions as 'module.exports' };
