import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { createNativeFileSystem } from '../../mocks/nativeFileSystem.js';
import { setUpNativePlatform } from '../../mocks/nativePlatform.js';

const PHOTO_NAME = 'photos/event.jpg';

let files;
let rootDirectory;

const importPhoto = async content => {
  const temporaryPath = `${rootDirectory}/capture.jpg`;
  writeFileSync(temporaryPath, content);
  await files.importFile(temporaryPath, PHOTO_NAME);
  return temporaryPath;
};

beforeEach(() => {
  rootDirectory = mkdtempSync(`${tmpdir()}/yardkey-files-`);
  setUpNativePlatform({
    os: 'ios',
    nativeModules: { ReactNativeFs: createNativeFileSystem(rootDirectory) },
  });
  ({ files } = require('../../src/native/files.js'));
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

test('reads an imported file as base64', async () => {
  await importPhoto('first');

  await expect(files.readBase64(PHOTO_NAME)).resolves.toBe(btoa('first'));
});

test('leaves no temporary file after an import', async () => {
  expect(existsSync(await importPhoto('first'))).toBe(false);
});

test('replaces a file of the same name', async () => {
  await importPhoto('first');
  await importPhoto('second');

  await expect(files.readBase64(PHOTO_NAME)).resolves.toBe(btoa('second'));
});

test('returns a file URI that resolves to the imported file', async () => {
  await importPhoto('first');

  expect(readFileSync(fileURLToPath(files.getUri(PHOTO_NAME)), 'utf8')).toBe('first');
});

test('reports fileMissing for a deleted file', async () => {
  await importPhoto('first');
  await files.deleteFile(PHOTO_NAME);

  await expect(files.readBase64(PHOTO_NAME)).rejects.toMatchObject({ reason: 'fileMissing' });
});

test('does not report other read errors as fileMissing', async () => {
  await importPhoto('first');

  await expect(files.readBase64('photos')).rejects.toMatchObject({ code: 'EISDIR' });
});

test('deletes a missing file without an error', async () => {
  await expect(files.deleteFile(PHOTO_NAME)).resolves.toBeUndefined();
});

test('lists a file under the name that it was imported with', async () => {
  await importPhoto('first');

  await expect(files.listFileNames('photos')).resolves.toEqual([PHOTO_NAME]);
});

test('lists no files for a directory that does not exist', async () => {
  await expect(files.listFileNames('photos')).resolves.toEqual([]);
});
