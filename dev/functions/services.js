import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { generateCodeDigits } from '../../functions/adapters/codeGenerator.js';
import { createSmtpMailer } from '../../functions/adapters/smtpMailer.js';
import { BACKEND_PORTS, getFunctionUrl, HOST } from '../addresses.js';
import { createFilePhotoStore } from './filePhotoStore.js';
import { requestClock } from './requestClock.js';

const app = initializeApp();

const services = {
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
};

export { services };
