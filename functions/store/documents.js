import { createHash } from 'node:crypto';

import compact from 'lodash-es/compact.js';
import uniq from 'lodash-es/uniq.js';

import { Refusal } from '../refusal.js';

// Every read here joins the context's transaction, if it has one, and yields `{ id, ...fields }`.

const DERIVED_ID_LENGTH = 24;

/** A document id that depends only on `parts`, which may hold any characters. */
const deriveId = (...parts) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, DERIVED_ID_LENGTH);

const toEntity = snapshot => ({ ...snapshot.data(), id: snapshot.id });

const fetchSnapshot = ({ transaction }, source) =>
  transaction ? transaction.get(source) : source.get();

const readDocument = async (context, ref) => {
  const snapshot = await fetchSnapshot(context, ref);
  return snapshot.exists ? toEntity(snapshot) : null;
};

const requireDocument = async (context, ref, missingReason) => {
  const entity = await readDocument(context, ref);
  if (!entity) {
    throw new Refusal(missingReason);
  }
  return entity;
};

/** Reads `ids` in one round trip. Repeated ids, null ids and missing documents are left out. */
const readDocuments = async ({ firestore, transaction }, collection, ids) => {
  const refs = uniq(compact(ids)).map(id => collection.doc(id));
  const snapshots = refs.length > 0 ? await (transaction ?? firestore).getAll(...refs) : [];
  return snapshots.filter(snapshot => snapshot.exists).map(toEntity);
};

const readDocumentMap = async (context, collection, ids) => {
  const entities = await readDocuments(context, collection, ids);
  return new Map(entities.map(entity => [entity.id, entity]));
};

const readQuery = async (context, query) => {
  const snapshot = await fetchSnapshot(context, query);
  return snapshot.docs.map(toEntity);
};

const readPage = async (context, query, pageSize) => {
  const entities = await readQuery(context, query.limit(pageSize + 1));
  return { entities: entities.slice(0, pageSize), hasMore: entities.length > pageSize };
};

const countDocuments = async (context, query) => {
  const snapshot = await fetchSnapshot(context, query.count());
  return snapshot.data().count;
};

export {
  countDocuments,
  deriveId,
  readDocument,
  readDocumentMap,
  readDocuments,
  readPage,
  readQuery,
  requireDocument,
};
