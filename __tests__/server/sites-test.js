import { copyDocument } from '../../mocks/server/documentCopies.js';
import { CHICAGO_SITE, createTestOrganization } from '../../mocks/server/testOrganization.js';
import { setUpTestServer } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

const server = setUpTestServer();
let organization, manager, lockId, siteId;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lockId, siteId } = organization);
});

const listSites = async () => (await manager.callFunction('getSnapshot')).sites;

const editSite = fields => manager.callFunction('saveSite', { ...CHICAGO_SITE, siteId, ...fields });

test("a site's time zone comes from its coordinates", async () => {
  expect(await listSites()).toEqual([{ ...CHICAGO_SITE, id: siteId, timeZone: 'America/Chicago' }]);
});

test.each([
  [40.7128, -74.006, 'America/New_York'],
  [0, 0, 'Etc/GMT'],
])('moving the center to %d, %d changes the zone to %s', async (lat, lng, timeZone) => {
  await editSite({ lat, lng });

  expect(await listSites()).toMatchObject([{ id: siteId, timeZone }]);
});

test("an invalid field is refused with the form's message", async () => {
  await expect(editSite({ radiusM: 49 })).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { message: 'Enter a whole number of meters from 50 to 2000.' },
  });
});

test('a site with a lock cannot be deleted', async () => {
  await expectRefusal(manager.callFunction('deleteSite', { siteId }), 'siteHasLocks');
});

describe('a site deleted after its lock was retired', () => {
  beforeEach(async () => {
    await manager.uploadItems(organization.lock.recordUnlock(manager));
    await manager.callFunction('retireLock', { lockId });
    await manager.callFunction('deleteSite', { siteId });
  });

  test('leaves the snapshot and keeps its history', async () => {
    expect(await listSites()).toEqual([]);
    expect(await manager.listEvents({ siteId })).toMatchObject([{ siteName: 'Riverside' }]);
  });

  test('is not restored by a late edit', async () => {
    await expectRefusal(editSite({ name: 'Riverside II' }), 'siteNotFound');
  });

  test('takes no lock', async () => {
    await expectRefusal(organization.saveLock(lockId), 'siteNotFound');
  });
});

test('a 201st site is refused, and the others can still be edited', async () => {
  await copyDocument(organization.ref.collection('sites').doc(siteId), 199);

  await expectRefusal(organization.addSite(), 'siteLimitReached');
  await expect(editSite({ name: 'Riverside II' })).resolves.toEqual({});
});
