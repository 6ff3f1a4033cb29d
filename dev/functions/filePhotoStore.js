import { readFile } from 'node:fs/promises';
import { getStatePath, writeStateFile } from '../backend/stateDirectory.js';

/** Stands in for Cloud Storage. */
const createFilePhotoStore = () => ({
  savePhoto: async (path, bytes) => writeStateFile(getStatePath('photos', path), bytes),
  readPhoto: path => readFile(getStatePath('photos', path)),
});

export { createFilePhotoStore };
