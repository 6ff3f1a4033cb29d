import { constants } from 'node:os';
import { StartupError } from './startupError.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const printError = error => console.error(error instanceof StartupError ? error.message : error);

/**
 * Runs `script(addCleanup)` until it returns an exit code, fails or is interrupted. Then runs the
 * added cleanups, last first, and exits.
 */
const runScript = async script => {
  const cleanups = [];

  const exitCode = await new Promise((resolve, reject) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
    process.on('uncaughtException', reject);
    script(cleanup => cleanups.push(cleanup)).then(resolve, reject);
  }).catch(error => {
    printError(error);
    return 1;
  });

  while (cleanups.length > 0) {
    const cleanup = cleanups.pop();
    try {
      await cleanup();
    } catch (error) {
      printError(error);
    }
  }
  process.exit(exitCode);
};

export { runScript };
