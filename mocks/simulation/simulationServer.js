import { createFunctions } from '../../functions/createFunctions.js';
import { setUpTestServer } from '../server/testServer.js';

jest.mock('firebase-functions/logger');

/** The test server with a mailer that discards mail, because SMTP stalls on fake timers. */
const setUpSimulationServer = () => {
  const server = setUpTestServer();
  const mailer = { sendMail: async () => {} };
  return { ...server, functions: createFunctions({ ...server, mailer }) };
};

export { setUpSimulationServer };
