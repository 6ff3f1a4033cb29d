import times from 'lodash-es/times.js';

import { createTestOrganization, ON_SITE_POSITION } from '../../mocks/server/testOrganization.js';
import { copyDocument } from '../../mocks/server/documentCopies.js';
import { setUpTestServer } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

const server = setUpTestServer();
let organization, manager, lock, alice;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock } = organization);
  alice = await organization.addPermittedWorker('Alice');
});

describe('the log', () => {
  test('pages through events of the same millisecond without loss or repetition', async () => {
    await alice.uploadItems(...times(45, () => lock.recordEntry('manualClose')));
    const firstPage = await manager.callFunction('listEvents');
    const secondPage = await manager.callFunction('listEvents', { cursor: firstPage.nextCursor });

    const events = [...firstPage.events, ...secondPage.events];
    expect(events.map(({ sequenceNumber }) => sequenceNumber)).toEqual(
      times(45, index => 45 - index),
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  test('applies the site and person filters together', async () => {
    const siteId = await organization.addSite({ name: 'Depot' });
    const depotGate = await organization.addLock({ siteId });
    await alice.uploadItems(lock.recordUnlock(alice), depotGate.recordUnlock(alice));
    await manager.uploadItems(depotGate.recordLock(manager));

    expect(await manager.listEvents({ siteId, userId: alice.userId })).toMatchObject([
      { siteName: 'Depot', userName: 'Alice' },
    ]);
  });

  test("filters by the day in each event's site time", async () => {
    const siteId = await organization.addSite({ name: 'Queens', lat: 40.7128, lng: -74.006 });
    const queensGate = await organization.addLock({ siteId });
    server.clock.setNow(Date.parse('2027-01-12T23:30:00-06:00'));
    await manager.uploadItems(lock.recordUnlock(manager), queensGate.recordUnlock(manager));

    expect(
      await manager.listEvents({ fromDate: '2027-01-12', toDate: '2027-01-12' }),
    ).toMatchObject([{ siteName: 'Riverside' }]);
    expect(await manager.listEvents({ fromDate: '2027-01-13' })).toMatchObject([
      { siteName: 'Queens' },
    ]);
  });

  test('refuses a date range that ends before it starts', async () => {
    await expectRefusal(
      manager.listEvents({ fromDate: '2027-01-13', toDate: '2027-01-12' }),
      'invalidInput',
    );
  });

  test('shows a worker their own events only, whatever the filter', async () => {
    await alice.uploadItems(lock.recordUnlock(alice));
    await manager.uploadItems(lock.recordLock(manager));

    expect(await alice.listEvents({ userId: manager.userId })).toMatchObject([
      { userName: 'Alice' },
    ]);
  });

  test("hides the detail of another person's event from a worker", async () => {
    await manager.uploadItems(lock.recordUnlock(manager));
    const [event] = await manager.listEvents();

    expect(await manager.callFunction('getEvent', { eventId: event.id })).toEqual({ event });
    await expectRefusal(alice.callFunction('getEvent', { eventId: event.id }), 'eventNotFound');
  });

  test('keeps the name that a lock had at the time', async () => {
    await alice.uploadItems(lock.recordUnlock(alice));
    await organization.saveLock(lock.lockId, { name: 'East gate' });

    expect(await manager.listEvents()).toMatchObject([{ lockName: 'Main gate' }]);
  });
});

describe('the export', () => {
  const exportUnlockBy = async (user, fields) => {
    await user.uploadItems({ ...lock.recordUnlock(user), ...fields });
    const { csv } = await manager.callFunction('exportEvents');
    return csv.split('\r\n')[1];
  };

  test('of an empty log is a byte order mark and the header', async () => {
    const { csv, totalRowCount } = await manager.callFunction('exportEvents');

    expect(csv).toMatch(/^\uFEFFSite time,Time zone,UTC time,[^\n]+\r\n$/);
    expect(totalRowCount).toBe(0);
  });

  test('gives site and UTC times', async () => {
    expect(await exportUnlockBy(alice)).toContain(
      '2027-01-12 08:00:00,America/Chicago,2027-01-12 14:00:00,Riverside,Main gate,Alice,Unlocked',
    );
  });

  test('keeps a negative longitude a number', async () => {
    expect(await exportUnlockBy(alice, { position: ON_SITE_POSITION })).toContain(
      ',41.8791,-87.6298,111,',
    );
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+Ann', "'+Ann"],
    ['-Ann', "'-Ann"],
    ['@Ann', "'@Ann"],
    ['Muñoz, José "Pepe"', '"Muñoz, José ""Pepe"""'],
  ])('writes the name %s as the text cell %s', async (name, expectedCell) => {
    expect(await exportUnlockBy(await organization.addMember(name))).toContain(`,${expectedCell},`);
  });

  test('comes in chunks of 1,000 rows with one header', async () => {
    await alice.uploadItems(lock.recordUnlock(alice));
    const [{ id }] = await manager.listEvents();
    await copyDocument(organization.ref.collection('events').doc(id), 1000);
    const firstChunk = await manager.callFunction('exportEvents');
    const lastChunk = await manager.callFunction('exportEvents', { cursor: firstChunk.nextCursor });

    expect(firstChunk).toMatchObject({ rowCount: 1000, totalRowCount: 1001 });
    expect(lastChunk).toMatchObject({
      rowCount: 1,
      nextCursor: null,
      csv: expect.stringMatching(/^2027-01-12 /),
    });
  });
});
