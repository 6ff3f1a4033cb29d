import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { toRelayedItem } from '../../mocks/server/testLock.js';
import { createTestOrganization } from '../../mocks/server/testOrganization.js';
import { setUpTestServer, START_TIME } from '../../mocks/server/testServer.js';

const server = setUpTestServer();
let organization, manager, lock, lockId, alice, bruno;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock, lockId } = organization);
  alice = await organization.addPermittedWorker('Alice');
  bruno = await organization.addPermittedWorker('Bruno');
});

describe('state and holder', () => {
  test('an unlock makes its user the holder', async () => {
    await alice.uploadItems(lock.recordUnlock(alice));

    expect(await manager.readLock(lockId)).toMatchObject({
      state: 'unlocked',
      holderUserId: alice.userId,
      holderName: 'Alice',
      stateSequenceNumber: 1,
    });
  });

  test('a lock by someone else clears the holder and names who locked', async () => {
    await alice.uploadItems(lock.recordUnlock(alice));
    await bruno.uploadItems(lock.recordLock(bruno));

    expect(await manager.readLock(lockId)).toMatchObject({ state: 'locked', holderUserId: null });
    expect((await manager.listEvents())[0]).toMatchObject({ action: 'lock', userName: 'Bruno' });
  });

  test('closing by hand is logged with no person', async () => {
    await alice.uploadItems(lock.recordUnlock(alice));
    await bruno.uploadItems(lock.recordEntry('manualClose'));

    expect((await manager.listEvents())[0]).toMatchObject({
      action: 'lock',
      accessMethod: 'manual',
      userId: null,
    });
  });

  test('an unlock that arrives after the later lock does not reopen it', async () => {
    const unlock = lock.recordUnlock(alice);
    await bruno.uploadItems(lock.recordLock(bruno));
    await alice.uploadItems(unlock);

    expect(await manager.readLock(lockId)).toMatchObject({ state: 'locked', holderUserId: null });
    expect(await manager.listEvents()).toHaveLength(2);
  });

  test('a typed code names its assignee, not the last user or the uploader', async () => {
    const { codeId } = await organization.addCode({ assignedUserId: bruno.userId });
    const items = [
      lock.recordUnlock(alice),
      lock.recordLock(alice),
      lock.recordEntry('codeUnlock', { codeId }),
    ];
    await manager.uploadItems(...items.map(toRelayedItem));

    expect((await manager.listEvents())[0]).toMatchObject({
      accessMethod: 'keypad',
      codeLabel: 'Deliveries',
      userName: 'Bruno',
    });
    expect(await manager.readLock(lockId)).toMatchObject({ holderUserId: bruno.userId });
  });

  test('a record that neither opens nor closes makes no event', async () => {
    await alice.uploadItems(lock.recordEntry('clockSet'));

    expect(await manager.listEvents()).toEqual([]);
    expect(await manager.readLock(lockId)).toMatchObject({
      stateSequenceNumber: 0,
      nextLogSequenceNumber: 2,
    });
  });
});

describe('exactly one event per record', () => {
  test('a retried and then relayed unlock is one row', async () => {
    const unlock = lock.recordUnlock(alice);
    await alice.uploadItems(unlock, toRelayedItem(unlock));
    await alice.uploadItems(unlock);
    await bruno.uploadItems(toRelayedItem(unlock));

    expect(await manager.listEvents()).toMatchObject([{ userName: 'Alice', result: 'success' }]);
  });

  test('two phones that upload a record at the same time make one row', async () => {
    const unlock = lock.recordUnlock(alice);
    await Promise.all([alice.uploadItems(unlock), bruno.uploadItems(toRelayedItem(unlock))]);

    expect(await manager.listEvents()).toHaveLength(1);
  });

  test('any order and repetition of uploads ends in the same log and holder', async () => {
    const indexes = [0, 1, 2, 3, 4];
    const batches = fc.array(fc.shuffledSubarray(indexes, { minLength: 1, maxLength: 2 }), {
      maxLength: 5,
    });
    const property = fc.asyncProperty(batches, async partialBatches => {
      const gate = await organization.addLock();
      const items = [
        gate.recordUnlock(alice),
        gate.recordEntry('manualClose'),
        gate.recordEntry('clockSet'),
        gate.recordUnlock(bruno),
        gate.recordUnlock(manager, { isOverride: true }),
      ].map(toRelayedItem);
      for (const batch of [...partialBatches, indexes]) {
        await alice.uploadItems(...batch.map(index => items[index]));
      }

      expect(await manager.listEvents({ lockId: gate.lockId })).toMatchObject([
        { sequenceNumber: 5, userName: 'Maria', counterpartName: 'Bruno' },
        { sequenceNumber: 4, userName: 'Bruno' },
        { sequenceNumber: 2, userName: null },
        { sequenceNumber: 1, userName: 'Alice' },
      ]);
      expect(await manager.readLock(gate.lockId)).toMatchObject({
        holderName: 'Maria',
        nextLogSequenceNumber: 6,
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 10 });
  });
});

describe('time and site', () => {
  test("an event has the lock's time and the time of its upload", async () => {
    const unlock = lock.recordUnlock(alice);
    server.clock.advanceTime(DAY_MS);
    await alice.uploadItems({ ...unlock, at: 0 });

    expect(await manager.listEvents()).toMatchObject([
      { at: START_TIME, syncedAt: START_TIME + DAY_MS },
    ]);
  });

  test('a record uploaded after the lock has moved stays with the former site', async () => {
    const unlock = lock.recordUnlock(alice);
    server.clock.advanceTime(MINUTE_MS);
    await organization.saveLock(lockId, { siteId: await organization.addSite({ name: 'Depot' }) });
    await alice.uploadItems(unlock);

    expect(await manager.listEvents()).toMatchObject([{ siteName: 'Riverside', auditFlags: [] }]);
  });
});

describe('missing records', () => {
  test('phones are asked for the lowest missing record', async () => {
    await alice.uploadItems(
      lock.recordUnlock(alice),
      lock.recordLock(alice, { sequenceNumber: 4 }),
    );

    expect(await manager.readLock(lockId)).toMatchObject({ nextLogSequenceNumber: 2 });
  });

  test('records that the lock has overwritten show as one gap', async () => {
    const oldestItem = lock.recordEntry('clockSet', { sequenceNumber: 501 });
    await alice.uploadItems(oldestItem, lock.recordEntry('clockSet', { sequenceNumber: 2500 }));
    await bruno.uploadItems(oldestItem);

    expect(await manager.listEvents()).toMatchObject([
      { action: 'logGap', missingRecordCount: 500 },
    ]);
  });

  test('a record from inside a gap still becomes an event', async () => {
    const unlock = lock.recordUnlock(alice);
    await bruno.uploadItems(
      lock.recordEntry('manualClose', { sequenceNumber: 501 }),
      lock.recordEntry('clockSet', { sequenceNumber: 2500 }),
    );
    await alice.uploadItems(unlock);

    expect(await alice.listEvents()).toMatchObject([{ action: 'unlock', sequenceNumber: 1 }]);
  });
});

describe('override', () => {
  test('the manager becomes the holder and the row names the former one', async () => {
    await alice.uploadItems(lock.recordUnlock(alice));
    await manager.uploadItems(lock.recordUnlock(manager, { isOverride: true }));

    expect(await manager.readLock(lockId)).toMatchObject({ holderName: 'Maria' });
    expect((await alice.listEvents())[0]).toMatchObject({
      reason: 'override',
      userName: 'Maria',
      counterpartName: 'Alice',
    });
  });

  test('the lock keeps the time at which it was opened', async () => {
    await alice.uploadItems(lock.recordUnlock(alice));
    await manager.uploadItems(
      lock.recordUnlock(manager, { isOverride: true, at: START_TIME + 1000 }),
    );

    expect((await manager.readLock(lockId)).stateChangedAt).toBe(START_TIME);
  });

  test('the former holder is told once', async () => {
    await alice.uploadItems(lock.recordUnlock(alice));
    const override = lock.recordUnlock(manager, { isOverride: true });
    await manager.uploadItems(override);
    await manager.uploadItems(override);

    expect(await alice.listNotifications('override')).toMatchObject([
      { lockId, title: 'Maria took over Main gate' },
    ]);
  });

  test('the real former holder is told when earlier records arrive late', async () => {
    await alice.uploadItems(lock.recordUnlock(alice));
    const lateItems = [lock.recordEntry('manualClose'), lock.recordUnlock(bruno)];
    await manager.uploadItems(lock.recordUnlock(manager, { isOverride: true }));
    await bruno.uploadItems(...lateItems);

    expect(await alice.listNotifications('override')).toHaveLength(0);
    expect(await bruno.listNotifications('override')).toHaveLength(1);
  });
});
