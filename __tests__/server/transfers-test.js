import { MINUTE_MS, TRANSFER_TIMEOUT_MS } from '../../functions/domain/limits.js';
import {
  acceptTransfer,
  createTestOrganization,
  ON_SITE_POSITION,
  requestTransfer,
} from '../../mocks/server/testOrganization.js';
import { setUpTestServer, START_TIME } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

const server = setUpTestServer();
let organization, manager, lock, lockId, alice, bruno, transferId;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock, lockId } = organization);
  alice = await organization.addPermittedWorker('Alice');
  bruno = await organization.addPermittedWorker('Bruno');
  await alice.uploadItems(lock.recordUnlock(alice));
  transferId = await requestTransfer(alice, bruno, lockId);
});

const readHolderName = async () => (await manager.readLock(lockId)).holderName;

const listFinalEvents = async () =>
  (await manager.listEvents()).filter(
    event => event.transferId === transferId && event.action !== 'transferRequested',
  );

const runExpiry = () => server.functions.expireTransfers.run({});

describe('a request', () => {
  test('reaches the recipient and leaves the holder unchanged', async () => {
    const { transfers } = await bruno.callFunction('getSnapshot');

    expect(transfers).toMatchObject([{ id: transferId, fromUserName: 'Alice', status: 'pending' }]);
    expect(await readHolderName()).toBe('Alice');
  });

  test('notifies the recipient once when it is retried', async () => {
    await alice.callFunction('requestTransfer', { transferId, lockId, toUserId: bruno.userId });

    expect(await bruno.listNotifications('transferRequested')).toMatchObject([{ transferId }]);
  });

  test('is refused while another is pending', async () => {
    await expectRefusal(requestTransfer(alice, manager, lockId), 'transferPending');
  });

  test('is refused from anyone but the holder', async () => {
    await expectRefusal(requestTransfer(bruno, manager, lockId), 'notHolder');
  });

  test('is refused for a recipient without a permission', async () => {
    await alice.callFunction('withdrawTransfer', { transferId });
    const carla = await organization.addMember('Carla');

    await expectRefusal(requestTransfer(alice, carla, lockId), 'recipientHasNoAccess');
  });
});

describe('accepting', () => {
  test('makes the recipient the holder and tells the sender', async () => {
    await acceptTransfer(bruno, transferId, { position: ON_SITE_POSITION });

    expect(await readHolderName()).toBe('Bruno');
    expect(await alice.listNotifications('transferAccepted')).toHaveLength(1);
  });

  test('twice logs one event that names both people', async () => {
    await acceptTransfer(bruno, transferId);
    await acceptTransfer(bruno, transferId);

    expect(await listFinalEvents()).toMatchObject([
      { action: 'transferAccepted', userName: 'Bruno', counterpartName: 'Alice' },
    ]);
  });

  test.each([
    ['no position', null],
    ['a position off site', { ...ON_SITE_POSITION, lat: 41.9 }],
    ['an inaccurate position', { ...ON_SITE_POSITION, accuracyM: 400 }],
  ])('is refused out of Bluetooth range with %s', async (_description, position) => {
    await expectRefusal(acceptTransfer(bruno, transferId, { position }), 'notOnSite');
  });

  test('is refused to anyone but the recipient', async () => {
    await expectRefusal(acceptTransfer(manager, transferId), 'transferNotFound');
  });

  test("is refused once the recipient's hours have ended", async () => {
    await manager.callFunction('updatePermission', {
      permissionId: bruno.permissionId,
      lockIds: [lockId],
      schedule: { type: 'timeBound', startsAt: 0, endsAt: START_TIME + MINUTE_MS },
    });
    server.clock.advanceTime(MINUTE_MS);

    await expectRefusal(acceptTransfer(bruno, transferId), 'recipientHasNoAccess');
  });
});

test('declining leaves the holder unchanged and tells the sender', async () => {
  await bruno.callFunction('answerTransfer', { transferId, isAccepted: false });

  expect(await readHolderName()).toBe('Alice');
  expect(await alice.listNotifications('transferDeclined')).toHaveLength(1);
});

describe('expiry', () => {
  test('accepting works in the last millisecond', async () => {
    server.clock.advanceTime(TRANSFER_TIMEOUT_MS - 1);
    await runExpiry();
    await acceptTransfer(bruno, transferId);

    expect(await readHolderName()).toBe('Bruno');
  });

  test('accepting fails at 15 minutes, before the scheduled function has run', async () => {
    server.clock.advanceTime(TRANSFER_TIMEOUT_MS);

    await expectRefusal(acceptTransfer(bruno, transferId), 'transferExpired');
  });

  test('the scheduled function logs it once and leaves the holder unchanged', async () => {
    server.clock.advanceTime(TRANSFER_TIMEOUT_MS);
    await runExpiry();
    await runExpiry();

    expect(await listFinalEvents()).toMatchObject([{ action: 'transferExpired' }]);
    expect(await alice.listNotifications('transferExpired')).toHaveLength(1);
    expect(await readHolderName()).toBe('Alice');
  });

  test('an overdue request does not block a new one', async () => {
    server.clock.advanceTime(TRANSFER_TIMEOUT_MS + MINUTE_MS);
    await acceptTransfer(manager, await requestTransfer(alice, manager, lockId));

    expect(await listFinalEvents()).toMatchObject([
      { action: 'transferExpired', at: START_TIME + TRANSFER_TIMEOUT_MS },
    ]);
  });
});

describe('cancellation', () => {
  test.each([
    [
      'the sender withdraws it',
      'withdrawn',
      () => alice.callFunction('withdrawTransfer', { transferId }),
    ],
    ['the lock is closed', 'lockStateChanged', () => alice.uploadItems(lock.recordLock(alice))],
    [
      'the recipient loses access',
      'accessLost',
      () => manager.callFunction('revokePermission', { permissionId: bruno.permissionId }),
    ],
    [
      'the sender is removed',
      'memberRemoved',
      () => manager.callFunction('removeMember', { userId: alice.userId }),
    ],
    ['the recipient leaves', 'memberRemoved', () => bruno.callFunction('leaveOrganization')],
    ['the lock is retired', 'lockRetired', () => manager.callFunction('retireLock', { lockId })],
  ])('follows when %s', async (_description, reason, applyChange) => {
    await applyChange();

    expect(await listFinalEvents()).toMatchObject([{ action: 'transferCancelled', reason }]);
  });

  test('makes a later acceptance fail', async () => {
    await alice.uploadItems(lock.recordLock(alice), lock.recordUnlock(alice));

    await expectRefusal(acceptTransfer(bruno, transferId), 'transferClosed');
  });

  test('does not follow when only the sender loses access', async () => {
    await manager.callFunction('revokePermission', { permissionId: alice.permissionId });
    await acceptTransfer(bruno, transferId);

    expect(await readHolderName()).toBe('Bruno');
  });
});

describe('races', () => {
  test('an acceptance and a withdrawal end in one outcome', async () => {
    const [acceptance, withdrawal] = await Promise.allSettled([
      acceptTransfer(bruno, transferId),
      alice.callFunction('withdrawTransfer', { transferId }),
    ]);

    expect([acceptance.status, withdrawal.status].sort()).toEqual(['fulfilled', 'rejected']);
    expect(await listFinalEvents()).toHaveLength(1);
    expect(await readHolderName()).toBe(acceptance.status === 'fulfilled' ? 'Bruno' : 'Alice');
  });

  test('an acceptance and a closing record leave no holder', async () => {
    await Promise.allSettled([
      acceptTransfer(bruno, transferId),
      alice.uploadItems(lock.recordLock(alice)),
    ]);

    expect(await listFinalEvents()).toHaveLength(1);
    expect(await readHolderName()).toBeNull();
  });
});
