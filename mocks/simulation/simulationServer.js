import { Mutex } from 'async-mutex';

import { createFunctions } from '../../functions/createFunctions.js';
import { setUpTestServer } from '../server/testServer.js';

jest.mock('firebase-functions/logger');

/** One upload runs a transaction per lock, and on the emulator those can time each other out. */
const serializeTransactions = firestore => {
  const mutex = new Mutex();
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (...args) => mutex.runExclusive(() => runTransaction(...args));
};

/** The test server with a mailer that discards mail, because SMTP stalls on fake timers. */
const setUpSimulationServer = () => {
  const server = setUpTestServer();
  serializeTransactions(server.firestore);
  const mailer = { sendMail: async () => {} };
  return { ...server, functions: createFunctions({ ...server, mailer }) };
};

export { setUpSimulationServer };
