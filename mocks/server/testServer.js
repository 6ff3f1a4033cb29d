import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { HOST } from '../../dev/addresses.js';
import { startSmtpServer } from '../../dev/backend/smtpServer.js';
import { generateCodeDigits } from '../../functions/adapters/codeGenerator.js';
import { createSmtpMailer } from '../../functions/adapters/smtpMailer.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { listMissingIndexes } from './indexCoverage.js';

jest.mock('firebase-functions/logger');

/** Tuesday, 08:00 in Chicago. */
const START_TIME = Date.parse('2027-01-12T14:00:00Z');

/** A clock that moves only when told to, so that tests can hit a boundary exactly. */
const createStoppedClock = () => {
  let now = START_TIME;
  return {
    getNow: () => now,
    setNow: time => {
      now = time;
    },
    advanceTime: durationMs => {
      now += durationMs;
    },
  };
};

/**
 * Runs the real functions in this process, against the Firestore and Auth emulators under a project
 * of the test file's own. The file fails if one of its queries needs an undeclared index.
 */
const setUpTestServer = () => {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('The emulator hosts are not set. Run these tests with `npm test`.');
  }
  const projectId = `demo-server-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const mailbox = [];
  const photos = new Map();
  let smtpServer;

  const services = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: createStoppedClock(),
    photoStore: {
      savePhoto: async (path, bytes) => photos.set(path, bytes),
      readPhoto: async path => photos.get(path),
    },
    mailer: createSmtpMailer({
      getSmtpUrl: () => `smtp://${HOST}:${smtpServer.port}`,
      getSender: () => 'Yardkey <invites@yardkey.example>',
    }),
    getLockKeySecret: () => 'lock key secret of the server tests',
    getPhotoEndpoint: () => 'https://functions.example/getPhoto',
    generateCodeDigits: jest.fn(generateCodeDigits),
  };

  beforeAll(async () => {
    smtpServer = await startSmtpServer({ port: 0, onMessage: message => mailbox.push(message) });
  });
  beforeEach(() => {
    services.clock.setNow(START_TIME);
    mailbox.length = 0;
  });
  afterAll(async () => {
    await Promise.all([smtpServer.stop(), services.firestore.terminate()]);
    await deleteApp(app);
    expect(await listMissingIndexes(projectId)).toEqual([]);
  });

  return { ...services, projectId, mailbox, functions: createFunctions(services) };
};

export { setUpTestServer, START_TIME };
