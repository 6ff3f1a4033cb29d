import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_ID } from '../addresses.js';
import { StartupError } from '../startupError.js';
import { getStatePath, STATE_DIRECTORY, writeStateFile } from './stateDirectory.js';

const READY_PATTERN = /All emulators ready/;
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;
const ERROR_PATTERN = /Failed to load function|"severity":"ERROR"/;

const CLI_ENVIRONMENT = {
  // A private configuration keeps the developer's Firebase login away from the emulators.
  XDG_CONFIG_HOME: STATE_DIRECTORY,
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

// The CLI downloads a message of the day unless its configuration has a recent one.
const writeCliConfiguration = () =>
  writeStateFile(
    getStatePath('configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );

/** Resolves when the emulators serve the functions. From then on only their errors are printed. */
const startEmulators = addCleanup => {
  writeCliConfiguration();
  const cliProcess = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${path.resolve('firebase.dev.json')}`,
    ],
    {
      // The CLI writes its log files to its working directory.
      cwd: STATE_DIRECTORY,
      env: { ...process.env, ...CLI_ENVIRONMENT },
      stdio: ['ignore', 'pipe', 'pipe'],
      // A second SIGINT makes the CLI exit without stopping Java, so Ctrl-C must not reach it.
      detached: true,
    },
  );
  const exitPromise = once(cliProcess, 'exit');
  addCleanup(async () => {
    cliProcess.kill('SIGINT');
    await exitPromise;
  });

  return new Promise((resolve, reject) => {
    const startupLines = [];
    let isReady = false;

    const rejectStartup = () =>
      reject(new StartupError(`${startupLines.join('\n')}\nThe emulators did not start.`));

    const handleLine = line => {
      if (isReady) {
        if (ERROR_PATTERN.test(line)) {
          console.error(line);
        }
        return;
      }
      startupLines.push(line);
      if (LOAD_FAILURE_PATTERN.test(line)) {
        rejectStartup();
      } else if (READY_PATTERN.test(line)) {
        isReady = true;
        resolve();
      }
    };

    createInterface(cliProcess.stdout).on('line', handleLine);
    createInterface(cliProcess.stderr).on('line', handleLine);
    exitPromise.then(rejectStartup, reject);
  });
};

export { startEmulators };
