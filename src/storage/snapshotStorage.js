import chunk from 'lodash-es/chunk.js';
import times from 'lodash-es/times.js';

import { removeByPrefix } from './keyPrefixes.js';

const PREFIX = 'snapshot/';
const HEADER_KEY = `${PREFIX}header`;

// Android reads at most 2 MB per value, and a lock with a full pending config is about 20 KB.
const LOCKS_PER_PAGE = 50;

const getPageKey = pageIndex => `${PREFIX}locks/${pageIndex}`;

/** Returns null unless the stored snapshot belongs to `userId`. */
const loadSnapshot = async (keyValueStore, userId) => {
  const header = JSON.parse(await keyValueStore.getItem(HEADER_KEY));
  if (header?.userId !== userId) {
    return null;
  }
  const pageKeys = times(header.pageCount, getPageKey);
  const pagesByKey = await keyValueStore.getMany(pageKeys);
  return { ...header.fields, locks: pageKeys.flatMap(key => JSON.parse(pagesByKey[key])) };
};

/** Writes the header and every page in one transaction. */
const saveSnapshot = (keyValueStore, userId, { locks, ...fields }) => {
  const pages = chunk(locks, LOCKS_PER_PAGE);
  return keyValueStore.setMany({
    [HEADER_KEY]: JSON.stringify({ userId, pageCount: pages.length, fields }),
    ...Object.fromEntries(pages.map((page, index) => [getPageKey(index), JSON.stringify(page)])),
  });
};

const removeSnapshot = keyValueStore => removeByPrefix(keyValueStore, PREFIX);

export { loadSnapshot, removeSnapshot, saveSnapshot };
