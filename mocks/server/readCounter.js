import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import sumBy from 'lodash-es/sumBy.js';

/** Counts the read requests that `operation` sends to Firestore, and the documents they return. */
const countReads = async operation => {
  const spies = [
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  try {
    await operation();
    const responses = await Promise.all(
      spies.flatMap(spy => spy.mock.results.map(({ value }) => value)),
    );
    return {
      requestCount: responses.length,
      documentCount: sumBy(responses, response => response.size ?? response.length ?? 1),
    };
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
};

export { countReads };
