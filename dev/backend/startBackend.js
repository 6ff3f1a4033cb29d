import { BACKEND_PORTS } from '../addresses.js';
import { assertPortsFree, assertPrerequisites } from '../prerequisites.js';
import { startEmulators } from './emulators.js';
import { appendToMailbox } from './mailbox.js';
import { startSmtpServer } from './smtpServer.js';
import { deleteStateDirectory } from './stateDirectory.js';

/** Starts an empty backend. `addCleanup` receives the functions that stop it. */
const startBackend = async addCleanup => {
  assertPrerequisites();
  await assertPortsFree(BACKEND_PORTS);

  deleteStateDirectory();
  addCleanup(deleteStateDirectory);

  const smtpServer = await startSmtpServer({
    port: BACKEND_PORTS.smtp,
    onMessage: appendToMailbox,
  });
  addCleanup(smtpServer.stop);

  console.log('Starting the Firebase emulators…');
  await startEmulators(addCleanup);
};

export { startBackend };
