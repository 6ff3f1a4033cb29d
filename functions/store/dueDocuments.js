import chunk from 'lodash-es/chunk.js';

import { runTransaction, scopeToOrganization } from './context.js';
import { readDocument } from './documents.js';

const MAX_DOCUMENTS_PER_RUN = 2000;
const CONCURRENT_TRANSACTION_COUNT = 20;

/**
 * Calls `processDocument(context, entity)` in a transaction for each result of the collection-group
 * `query`. The entity is read again there and may no longer be due. One failure stops no other.
 */
const processDueDocuments = async (context, query, processDocument) => {
  const processInTransaction = ({ ref }) =>
    runTransaction(scopeToOrganization(context, ref.parent.parent.id), async scope =>
      processDocument(scope, await readDocument(scope, ref)),
    );

  const { docs } = await query.select().limit(MAX_DOCUMENTS_PER_RUN).get();
  const results = [];
  for (const batch of chunk(docs, CONCURRENT_TRANSACTION_COUNT)) {
    results.push(...(await Promise.allSettled(batch.map(processInTransaction))));
  }
  const failures = results.filter(({ status }) => status === 'rejected');
  if (failures.length > 0) {
    throw new Error(`${failures.length} of ${docs.length} due documents failed`, {
      cause: failures[0].reason,
    });
  }
};

export { processDueDocuments };
