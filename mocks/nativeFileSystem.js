import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { EVENT_EMITTER_METHODS, createNativeError } from './nativePlatform.js';

/** The native module of react-native-fs on `rootDirectory`, as strict as the stricter platform. */
const createNativeFileSystem = rootDirectory => ({
  ...EVENT_EMITTER_METHODS,
  getConstants: () => ({
    CachesDirectoryPath: `${rootDirectory}/Caches`,
    DocumentDirectoryPath: `${rootDirectory}/Documents`,
  }),
  exists: async path => existsSync(path),
  mkdir: path => mkdir(path, { recursive: true }),
  moveFile: async (sourcePath, targetPath) => {
    if (existsSync(targetPath)) {
      throw createNativeError(
        'NSCocoaErrorDomain:516',
        'An item with the same name already exists',
      );
    }
    await rename(sourcePath, targetPath);
  },
  readDir: async path => (await readdir(path)).map(name => ({ name })),
  readFile: path => readFile(path, 'base64'),
  writeFile: (path, base64) => writeFile(path, base64, 'base64'),
  unlink: async path => {
    if (!existsSync(path)) {
      throw createNativeError('RNFS', 'File does not exist');
    }
    await rm(path, { recursive: true });
  },
});

export { createNativeFileSystem };
