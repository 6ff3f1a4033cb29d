import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { toRelayedItem } from '../../mocks/server/testLock.js';
import { createTestOrganization } from '../../mocks/server/testOrganization.js';
import { setUpTestServer } from '../../mocks/server/testServer.js';

const server = setUpTestServer();
let organization, manager, lock, alice;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock } = organization);
  alice = await organization.addPermittedWorker('Alice');
});

const revokePermission = async () => {
  await manager.callFunction('revokePermission', { permissionId: alice.permissionId });
  server.clock.advanceTime(MINUTE_MS);
};

const readLatestFlags = async () => (await manager.listEvents())[0].auditFlags;

test('an unlock after a revocation is flagged, however late it is uploaded', async () => {
  await revokePermission();
  const unlock = lock.recordUnlock(alice);
  server.clock.advanceTime(5 * DAY_MS);
  await alice.uploadItems(unlock);

  expect(await readLatestFlags()).toEqual(['accessRevoked']);
});

test('managers are told of a flagged unlock once', async () => {
  await revokePermission();
  const unlock = lock.recordUnlock(alice);
  await alice.uploadItems(unlock);
  await manager.uploadItems(toRelayedItem(unlock));

  const [event] = await manager.listEvents();
  expect(await manager.listNotifications('flaggedEvent')).toMatchObject([
    { eventId: event.id, body: 'Alice opened Main gate Tue, Jan 12 at 8:01 AM CST.' },
  ]);
});

test('an unlock from before the revocation is not flagged', async () => {
  const unlock = lock.recordUnlock(alice);
  server.clock.advanceTime(MINUTE_MS);
  await revokePermission();
  await alice.uploadItems(unlock);

  expect(await readLatestFlags()).toEqual([]);
});

test('locking after a revocation is not flagged', async () => {
  await revokePermission();
  await alice.uploadItems(lock.recordLock(alice));

  expect(await readLatestFlags()).toEqual([]);
});

test('an unlock after access was granted again is not flagged', async () => {
  await revokePermission();
  await organization.addPermission(alice);
  await alice.uploadItems(lock.recordUnlock(alice));

  expect(await readLatestFlags()).toEqual([]);
});

test('a later permission does not excuse an unlock without one', async () => {
  await revokePermission();
  const unlock = lock.recordUnlock(alice);
  server.clock.advanceTime(MINUTE_MS);
  await organization.addPermission(alice);
  await alice.uploadItems(unlock);

  expect(await readLatestFlags()).toEqual(['accessRevoked']);
});

test('an unlock after the permission was edited to end is flagged', async () => {
  await manager.callFunction('updatePermission', {
    permissionId: alice.permissionId,
    lockIds: [lock.lockId],
    schedule: { type: 'timeBound', startsAt: 0, endsAt: server.clock.getNow() },
  });
  await alice.uploadItems(lock.recordUnlock(alice));

  expect(await readLatestFlags()).toEqual(['accessRevoked']);
});

test("a demoted manager's unlock is flagged", async () => {
  const dana = await organization.addMember('Dana', 'manager');
  await manager.callFunction('changeMemberRole', { userId: dana.userId, role: 'worker' });
  await dana.uploadItems(lock.recordUnlock(dana));

  expect(await readLatestFlags()).toEqual(['accessRevoked']);
});

test("a removed member's unlock is flagged, and managers learn that they hold the lock", async () => {
  await manager.callFunction('removeMember', { userId: alice.userId });
  await alice.uploadItems(lock.recordUnlock(alice));

  expect(await readLatestFlags()).toEqual(['accessRevoked']);
  expect(await manager.listNotifications('removedHolder')).toHaveLength(1);
});

test('the use of a revoked code is flagged', async () => {
  const { codeId } = await organization.addCode();
  await manager.callFunction('revokeCode', { codeId });
  await alice.uploadItems(lock.recordEntry('codeUnlock', { codeId }));

  expect(await readLatestFlags()).toEqual(['codeRevoked']);
});

test('the use of a code before its revocation is not flagged', async () => {
  const { codeId } = await organization.addCode();
  const codeUse = lock.recordEntry('codeUnlock', { codeId });
  server.clock.advanceTime(MINUTE_MS);
  await manager.callFunction('revokeCode', { codeId });
  await alice.uploadItems(codeUse);

  expect(await readLatestFlags()).toEqual([]);
});
