import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

// Each function runs in its own process, so shared state lives in files. The path is fixed so that
// a test process finds the state of a backend that it did not start.
const STATE_DIRECTORY = join(tmpdir(), 'yardkey-dev');

const getStatePath = (...segments) => join(STATE_DIRECTORY, ...segments);

/** Writes atomically, because another process may read `path` at any time. */
const writeStateFile = (path, content) => {
  const temporaryPath = getStatePath(randomUUID());
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, path);
};

const deleteStateDirectory = () => rmSync(STATE_DIRECTORY, { recursive: true, force: true });

export { deleteStateDirectory, getStatePath, STATE_DIRECTORY, writeStateFile };
