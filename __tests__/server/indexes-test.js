import { listMissingIndexes } from '../../mocks/server/indexCoverage.js';
import {
  createTestOrganization,
  listFilterCombinations,
} from '../../mocks/server/testOrganization.js';
import { setUpTestServer } from '../../mocks/server/testServer.js';

// Every server test file checks the indexes of its own queries when it ends. This one adds the
// queries that differ only in their filters.

const server = setUpTestServer();

beforeAll(async () => {
  const organization = await createTestOrganization(server);
  for (const filters of listFilterCombinations(organization)) {
    await organization.manager.callFunction('listEvents', { filters });
    await organization.manager.callFunction('exportEvents', { filters });
  }
});

test('every combination of log filters has an index', async () => {
  expect(await listMissingIndexes(server.projectId)).toEqual([]);
});

test('the check reports the indexes that a configuration lacks', async () => {
  const emptyConfiguration = { indexes: [], fieldOverrides: [] };

  expect(await listMissingIndexes(server.projectId, emptyConfiguration)).toHaveLength(8);
});
