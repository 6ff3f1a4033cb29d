import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const resolveProjectPath = relativePath => path.join(__dirname, '..', relativePath);

const readProjectFile = relativePath => readFileSync(resolveProjectPath(relativePath), 'utf8');

const listMissingFiles = relativePaths =>
  relativePaths.filter(relativePath => !existsSync(resolveProjectPath(relativePath)));

export { listMissingFiles, readProjectFile, resolveProjectPath };
