import times from 'lodash-es/times.js';

import { measureFirestoreUsage } from '../../dev/bench/firestoreUsage.js';
import { TRANSFER_TIMEOUT_MS } from '../../functions/domain/limits.js';
import { copyDocument } from '../../mocks/server/documentCopies.js';
import {
  createTestOrganization,
  listFilterCombinations,
  requestTransfer,
} from '../../mocks/server/testOrganization.js';
import { setUpTestServer } from '../../mocks/server/testServer.js';

const server = setUpTestServer();
let organization, manager, lock, alice;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock } = organization);
  alice = await organization.addPermittedWorker('Alice');
});

const countReads = async operation => {
  const { queryCount, readCount } = await measureFirestoreUsage(operation);
  return { queryCount, readCount };
};

const addLocks = async lockCount => {
  for (let index = 0; index < lockCount; index += 1) {
    await organization.addCode({ lockId: (await organization.addLock()).lockId });
  }
};

const recordCycles = cycleCount =>
  times(cycleCount, () => [lock.recordUnlock(manager), lock.recordLock(manager)]).flat();

test("a worker's snapshot costs the same in a larger organization", async () => {
  const baseline = await countReads(() => alice.callFunction('getSnapshot'));
  await addLocks(9);
  await organization.addSite();
  await copyDocument(organization.ref.collection('memberships').doc(alice.userId), 20, userId => ({
    userId,
  }));
  await copyDocument(
    organization.ref.collection('permissions').doc(alice.permissionId),
    20,
    userId => ({ userId }),
  );

  expect(await countReads(() => alice.callFunction('getSnapshot'))).toEqual(baseline);
});

test("a manager's snapshot costs two documents and no request per lock", async () => {
  const baseline = await countReads(() => manager.callFunction('getSnapshot'));
  await addLocks(9);

  expect(await countReads(() => manager.callFunction('getSnapshot'))).toEqual({
    queryCount: baseline.queryCount,
    readCount: baseline.readCount + 2 * 9,
  });
});

test('a page of 30 events reads 32 documents with any filter', async () => {
  await manager.uploadItems(...recordCycles(50));

  for (const filters of listFilterCombinations(organization)) {
    expect(await countReads(() => manager.listEvents(filters))).toMatchObject({
      readCount: 32,
    });
  }
});

test('an upload of 100 records takes as many requests as one of 2', async () => {
  const { queryCount } = await countReads(() => manager.uploadItems(...recordCycles(1)));

  expect(await countReads(() => manager.uploadItems(...recordCycles(50)))).toMatchObject({
    queryCount,
  });
});

test.each(['expireTransfers', 'alertLeftOpenLocks'])(
  '%s makes one empty query while nothing is due',
  async functionName => {
    await alice.uploadItems(lock.recordUnlock(alice));
    await requestTransfer(alice, manager, lock.lockId);
    server.clock.advanceTime(TRANSFER_TIMEOUT_MS - 1);

    expect(await countReads(() => server.functions[functionName].run({}))).toEqual({
      queryCount: 1,
      readCount: 1,
    });
  },
);
