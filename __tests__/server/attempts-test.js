import times from 'lodash-es/times.js';

import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { toRelayedItem } from '../../mocks/server/testLock.js';
import { createTestOrganization, ON_SITE_POSITION } from '../../mocks/server/testOrganization.js';
import { setUpTestServer, START_TIME } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

const server = setUpTestServer();
let organization, manager, lock, lockId, alice;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock, lockId } = organization);
  alice = await organization.addPermittedWorker('Alice');
});

describe('attempts without a record', () => {
  test('a denial is logged once and leaves the lock unchanged', async () => {
    const denial = lock.buildAttempt({ outcome: 'denied', reason: 'outsideSchedule' });
    await alice.uploadItems(denial, denial);
    await alice.uploadItems(denial);

    expect(await manager.listEvents()).toMatchObject([
      { action: 'denied', result: 'failed', reason: 'outsideSchedule', userName: 'Alice' },
    ]);
    expect(await manager.readLock(lockId)).toMatchObject({ state: 'locked', holderUserId: null });
  });

  test('an unconfirmed attempt makes no event', async () => {
    await alice.uploadItems(lock.buildAttempt({ outcome: 'unconfirmed' }));

    expect(await manager.listEvents()).toEqual([]);
  });

  test('a lock that opens after the timeout shows both the failure and the unlock', async () => {
    const failure = lock.buildAttempt({ outcome: 'failed', reason: 'lockTimeout' });
    await alice.uploadItems(failure);
    server.clock.advanceTime(1000);
    await manager.uploadItems(toRelayedItem(lock.recordUnlock(alice, { eventId: failure.id })));

    expect(await manager.listEvents()).toMatchObject([{ result: 'success' }, { result: 'failed' }]);
    expect(await manager.readLock(lockId)).toMatchObject({ holderName: 'Alice' });
  });

  test("a time in the future is replaced by the server's", async () => {
    await alice.uploadItems(lock.buildAttempt({ outcome: 'denied', at: START_TIME + DAY_MS }));

    expect(await manager.listEvents()).toMatchObject([{ at: START_TIME }]);
  });

  test("another person's client id overwrites nothing", async () => {
    const unlock = lock.recordUnlock(manager);
    await alice.uploadItems(lock.buildAttempt({ id: unlock.id, outcome: 'failed' }));
    await manager.uploadItems(unlock);

    expect(await manager.listEvents()).toMatchObject([
      { userName: 'Maria', result: 'success' },
      { userName: 'Alice', result: 'failed' },
    ]);
  });
});

describe('position', () => {
  const position = ON_SITE_POSITION;
  const expectedFields = { ...position, distanceM: 111 };

  test('is filled in when the relayed record came first', async () => {
    const unlock = lock.recordUnlock(alice);
    await manager.uploadItems(toRelayedItem(unlock));
    await alice.uploadItems({ ...unlock, position });

    expect(await manager.listEvents()).toMatchObject([expectedFields]);
  });

  test('is kept for a record that comes later', async () => {
    const attempt = lock.buildAttempt({ outcome: 'unconfirmed', position });
    await alice.uploadItems(attempt);
    await manager.uploadItems(toRelayedItem(lock.recordUnlock(alice, { eventId: attempt.id })));

    expect(await manager.listEvents()).toMatchObject([expectedFields]);
  });

  test('cannot be changed by a second upload', async () => {
    const unlock = lock.recordUnlock(alice);
    await alice.uploadItems({ ...unlock, position });
    await alice.uploadItems({ ...unlock, position: { ...position, lat: 0 } });

    expect(await manager.listEvents()).toMatchObject([expectedFields]);
  });

  test("cannot be attached to another person's unlock", async () => {
    await alice.uploadItems({ ...lock.recordUnlock(manager), position });

    expect(await manager.listEvents()).toMatchObject([{ userName: 'Maria', lat: null }]);
  });

  test('is not reused for a second unlock with the same client id', async () => {
    const unlock = lock.recordUnlock(alice);
    await alice.uploadItems({ ...unlock, position }, lock.recordEntry('manualClose'));
    await alice.uploadItems(lock.recordUnlock(alice, { eventId: unlock.id }));

    expect((await manager.listEvents())[0]).toMatchObject({ sequenceNumber: 3, lat: null });
  });
});

describe('invalid items', () => {
  test('each item gets its own result, and an invalid one blocks no other', async () => {
    const unlock = lock.recordUnlock(alice);
    const results = await alice.uploadItems(null, { id: 'damaged' }, unlock);

    expect(results).toEqual([
      { id: null, status: 'invalid', reason: 'invalidInput' },
      { id: 'damaged', status: 'invalid', reason: 'invalidInput' },
      { id: unlock.id, status: 'stored', reason: null },
    ]);
  });

  test('a success without a record is not stored', async () => {
    const results = await alice.uploadItems(lock.buildAttempt({ outcome: 'confirmed' }));

    expect(results).toMatchObject([{ status: 'invalid' }]);
    expect(await manager.listEvents()).toEqual([]);
  });

  test("one lock's record is not accepted for another", async () => {
    const otherLock = await organization.addLock();
    const results = await alice.uploadItems({ ...otherLock.recordUnlock(alice), lockId });

    expect(results).toMatchObject([{ status: 'invalid', reason: 'invalidRecord' }]);
  });

  test("another organization's lock is not found", async () => {
    const otherOrganization = await createTestOrganization(server);
    const results = await alice.uploadItems(otherOrganization.lock.recordUnlock(alice));

    expect(results).toMatchObject([{ status: 'invalid', reason: 'lockNotFound' }]);
  });

  test('101 items are refused together', async () => {
    const items = times(101, () => lock.buildAttempt({ outcome: 'denied' }));

    await expectRefusal(alice.uploadItems(...items), 'invalidInput');
  });
});

describe('callers outside the team', () => {
  test("a removed member's record is stored", async () => {
    const unlock = lock.recordUnlock(alice);
    server.clock.advanceTime(MINUTE_MS);
    await manager.callFunction('removeMember', { userId: alice.userId });

    expect(await alice.uploadItems(unlock)).toMatchObject([{ status: 'stored' }]);
    expect(await manager.listEvents()).toMatchObject([{ userName: 'Alice', auditFlags: [] }]);
  });

  test("a removed member's failed attempt is refused and logged as one denial", async () => {
    await manager.callFunction('removeMember', { userId: alice.userId });
    const attempt = lock.buildAttempt({ outcome: 'failed', reason: 'outOfRange' });
    await alice.uploadItems(attempt);

    expect(await alice.uploadItems(attempt)).toMatchObject([
      { status: 'refused', reason: 'notMember' },
    ]);
    expect(await manager.listEvents()).toMatchObject([{ action: 'denied', reason: 'notMember' }]);
  });

  test("a non-member's attempt is refused and not logged", async () => {
    const nonMember = organization.createUser('Nina');
    const results = await nonMember.uploadItems(lock.buildAttempt({ outcome: 'denied' }));

    expect(results).toMatchObject([{ status: 'refused', reason: 'notMember' }]);
    expect(await manager.listEvents()).toEqual([]);
  });
});
