import chunk from 'lodash-es/chunk.js';
import times from 'lodash-es/times.js';

/**
 * Fills a collection quickly with `count` copies of the document `ref`, each overlaid with
 * `getFields(id)`. Returns their ids, which are the same for the same `count`.
 */
const copyDocument = async (ref, count, getFields = () => ({})) => {
  const fields = (await ref.get()).data();
  const ids = times(count, index => `copy${String(index).padStart(24, '0')}`);
  for (const batchIds of chunk(ids, 500)) {
    const batch = ref.firestore.batch();
    batchIds.forEach(id => batch.set(ref.parent.doc(id), { ...fields, ...getFields(id) }));
    await batch.commit();
  }
  return ids;
};

export { copyDocument };
