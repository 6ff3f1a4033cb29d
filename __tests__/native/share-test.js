import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { createNativeFileSystem } from '../../mocks/nativeFileSystem.js';
import { setUpNativePlatform } from '../../mocks/nativePlatform.js';

const CSV_FILE = { fileName: 'North Yard.csv', mimeType: 'text/csv', text: '\uFEFFName\r\nJosé' };

let open;
let rootDirectory;
let share;

const listExportedFiles = () => readdirSync(`${rootDirectory}/Caches/exports`);

beforeEach(() => {
  rootDirectory = mkdtempSync(`${tmpdir()}/yardkey-share-`);
  open = jest.fn().mockResolvedValue({ success: true, message: 'OK' });
  setUpNativePlatform({
    os: 'android',
    version: 34,
    nativeModules: {
      ReactNativeFs: createNativeFileSystem(rootDirectory),
      RNShare: { getConstants: () => ({}), isBase64File: async () => false, open },
    },
  });
  ({ share } = require('../../src/native/share.js'));
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

test('shares text as a message', async () => {
  await share.shareText('Main gate');

  expect(open).toHaveBeenCalledWith(expect.objectContaining({ message: 'Main gate' }));
});

test('resolves when the share sheet is cancelled', async () => {
  open.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(share.shareFile(CSV_FILE)).resolves.toBeUndefined();
});

test('shares a UTF-8 file with its byte order mark', async () => {
  await share.shareFile(CSV_FILE);

  const [{ url }] = open.mock.lastCall;
  expect(readFileSync(fileURLToPath(url), 'utf8')).toBe(CSV_FILE.text);
});

test('keeps only the latest export in the cache', async () => {
  await share.shareFile(CSV_FILE);
  await share.shareFile({ ...CSV_FILE, fileName: 'latest.csv' });

  expect(listExportedFiles()).toEqual(['latest.csv']);
});

test('replaces path and URI delimiters in the file name', async () => {
  await share.shareFile({ ...CSV_FILE, fileName: 'Lot #4 1/12.csv' });

  expect(listExportedFiles()).toEqual(['Lot -4 1-12.csv']);
});
