import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { BACKEND_PORTS, HOST } from './addresses.js';
import { startBackend } from './backend/startBackend.js';
import { runScript } from './runScript.js';

const JEST_PATH = 'node_modules/jest/bin/jest.js';

await runScript(async addCleanup => {
  await startBackend(addCleanup);

  const jestProcess = spawn(process.execPath, [JEST_PATH, ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: {
      ...process.env,
      FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${BACKEND_PORTS.auth}`,
      FIRESTORE_EMULATOR_HOST: `${HOST}:${BACKEND_PORTS.firestore}`,
      METADATA_SERVER_DETECTION: 'none',
    },
  });
  addCleanup(() => jestProcess.kill());

  const [exitCode] = await once(jestProcess, 'exit');
  return exitCode ?? 1;
});
