import difference from 'lodash-es/difference.js';

import { readProjectFile } from '../projectFiles.js';

const describeIndex = ({ collectionGroup, queryScope, fields }) => {
  const fieldDescriptions = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldDescriptions.join(', ')}`;
};

const listDeclaredIndexes = ({ indexes, fieldOverrides }) => [
  ...indexes,
  ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: fieldIndexes }) =>
    fieldIndexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  ),
];

// The emulator runs every query without an index, but reports the ones that production would use.
const fetchUsedIndexes = async projectId => {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage` +
      `?database=projects/${projectId}/databases/(default)`,
  );
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    ...index,
    collectionGroup: /collectionGroups\/([^/]+)/.exec(index.name)[1],
  }));
};

/** The indexes that queries in `projectId` have needed so far and `configuration` lacks. */
const listMissingIndexes = async (
  projectId,
  configuration = JSON.parse(readProjectFile('firestore.indexes.json')),
) =>
  difference(
    (await fetchUsedIndexes(projectId)).map(describeIndex),
    listDeclaredIndexes(configuration).map(describeIndex),
  );

export { listMissingIndexes };
