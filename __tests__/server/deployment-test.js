import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import difference from 'lodash-es/difference.js';

import { readProjectFile, resolveProjectPath } from '../../mocks/projectFiles.js';

const { source } = JSON.parse(readProjectFile('firebase.json')).functions;
const DEPENDENCIES = Object.keys(
  JSON.parse(readProjectFile(`${source}/package.json`)).dependencies,
);

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'yardkey-deployment-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

/** Evaluates `expression` in a copy of the uploaded files that can import only `packageNames`. */
const evaluateInUpload = (expression, packageNames = DEPENDENCIES) => {
  cpSync(resolveProjectPath(source), directory, {
    recursive: true,
    filter: filePath => path.basename(filePath) !== 'node_modules',
  });
  for (const name of packageNames) {
    const linkPath = path.join(directory, 'node_modules', name);
    mkdirSync(path.dirname(linkPath), { recursive: true });
    symlinkSync(resolveProjectPath(`node_modules/${name}`), linkPath, 'junction');
  }
  const script = `console.log(JSON.stringify(${expression}))`;
  return JSON.parse(
    execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
      cwd: directory,
      env: { GCLOUD_PROJECT: 'demo-deployment', METADATA_SERVER_DETECTION: 'none' },
    }),
  );
};

const listEndpoints = () =>
  evaluateInUpload(
    "Object.values(await import('./index.js')).map(exported => exported.__endpoint)",
  );

describe('the production entry', () => {
  test('exports every function', () => {
    const [exportedNames, createdNames] = evaluateInUpload(`[
      Object.keys(await import('./index.js')),
      Object.keys((await import('./createFunctions.js')).createFunctions({})),
    ]`);

    expect(exportedNames.sort()).toEqual(createdNames.sort());
  });

  test('loads without the heavy libraries, which only some requests need', () => {
    const packageNames = difference(DEPENDENCIES, ['geo-tz', 'nodemailer', 'sharp']);

    expect(packageNames).toHaveLength(DEPENDENCIES.length - 3);
    expect(evaluateInUpload("Object.keys(await import('./index.js'))", packageNames)).toContain(
      'uploadPhoto',
    );
  });

  test('caps the memory, time and instances of every function', () => {
    for (const endpoint of listEndpoints()) {
      expect(endpoint).toMatchObject({
        availableMemoryMb: expect.any(Number),
        timeoutSeconds: expect.any(Number),
        maxInstances: expect.any(Number),
      });
    }
  });

  test('gives callables their secrets from Secret Manager', () => {
    const endpoint = listEndpoints().find(({ callableTrigger }) => callableTrigger);

    expect(endpoint.secretEnvironmentVariables).toEqual([
      { key: 'LOCK_KEY_SECRET' },
      { key: 'SMTP_URL' },
    ]);
  });
});

test("the derived lockfile pins the root's versions of the server's packages only", () => {
  const lockfilePath = path.join(directory, 'package-lock.json');
  execFileSync(process.execPath, ['scripts/deriveFunctionsLockfile.js', lockfilePath], {
    cwd: resolveProjectPath('.'),
    env: { ...process.env, npm_config_offline: 'true' },
  });
  const listPins = lockfileText =>
    Object.entries(JSON.parse(lockfileText).packages)
      .filter(([location]) => location !== '')
      .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);

  const pins = listPins(readFileSync(lockfilePath, 'utf8'));
  expect(difference(pins, listPins(readProjectFile('package-lock.json')))).toEqual([]);
  expect(pins).toContainEqual(expect.stringMatching(/^@img\/sharp-linux-x64@/));
  expect(pins).not.toContainEqual(expect.stringMatching(/^react-native@/));
});
