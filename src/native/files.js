import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { AppError } from '../errors.js';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

// Callers store relative names because the iOS container path changes with each app update.
const resolvePath = name => `${DocumentDirectoryPath}/${name}`;

// unlink rejects on a missing path, with no distinct error code on Android.
const deletePath = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

/** Moves a temporary file to storage that the system neither purges nor backs up. */
const importFile = async (temporaryPath, name) => {
  const path = resolvePath(name);
  const directory = path.slice(0, path.lastIndexOf('/'));
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  // iOS refuses to move onto an existing file.
  await deletePath(path);
  await moveFile(temporaryPath, path);
};

const readBase64 = async name => {
  try {
    return await readFile(resolvePath(name), 'base64');
  } catch (error) {
    throw error.code === 'ENOENT' ? new AppError('fileMissing', { cause: error }) : error;
  }
};

const getUri = name => `file://${resolvePath(name)}`;

const deleteFile = name => deletePath(resolvePath(name));

const listFileNames = async directory => {
  const path = resolvePath(directory);
  const baseNames = (await exists(path)) ? await readdir(path) : [];
  return baseNames.map(baseName => `${directory}/${baseName}`);
};

/**
 * Writes `text` to the cache and returns its URI. Each export deletes the previous one, not its
 * own file: the receiving app may read that after the share sheet has closed.
 */
const writeExportFile = async (fileName, text) => {
  const path = `${EXPORT_DIRECTORY}/${fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-')}`;
  await deletePath(EXPORT_DIRECTORY);
  await mkdir(EXPORT_DIRECTORY);
  await writeFile(path, text, 'utf8');
  return encodeURI(`file://${path}`);
};

const files = { importFile, readBase64, getUri, deleteFile, listFileNames };

export { files, writeExportFile };
