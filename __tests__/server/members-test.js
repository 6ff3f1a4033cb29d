import { createTestOrganization } from '../../mocks/server/testOrganization.js';
import { setUpTestServer } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

const server = setUpTestServer();
let organization, manager, lock, lockId, alice;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock, lockId } = organization);
  alice = await organization.addPermittedWorker('Alice');
});

const removeMember = ({ userId }) => manager.callFunction('removeMember', { userId });

const demoteMember = (caller, { userId }) =>
  caller.callFunction('changeMemberRole', { userId, role: 'worker' });

describe('removing a member', () => {
  test('takes them off the team and revokes their permissions', async () => {
    await removeMember(alice);

    expect(await organization.listMembers()).toMatchObject([{ displayName: 'Maria' }]);
    expect(await organization.listPermissions({ lockId })).toEqual([]);
  });

  test("revokes their credentials and codes in the lock's next config", async () => {
    await organization.addCode({ assignedUserId: alice.userId });
    const { codeId: managerCodeId } = await organization.addCode();
    await removeMember(alice);

    expect(await lock.readPendingConfig()).toMatchObject({
      configVersion: 3,
      codes: [{ codeId: managerCodeId }],
      revocations: [{ userId: alice.userId, configVersion: 3 }],
    });
  });

  test('who holds a lock alerts managers once and leaves them the holder', async () => {
    await alice.uploadItems(lock.recordUnlock(alice));
    await removeMember(alice);
    await removeMember(alice);

    expect(await manager.listNotifications('removedHolder')).toMatchObject([{ lockId }]);
    expect(await manager.readLock(lockId)).toMatchObject({ holderName: 'Alice' });
  });

  test('leaves the config of a lock that they could not open unchanged', async () => {
    const toolBox = await organization.addLock();
    await removeMember(alice);

    expect(await toolBox.readPendingConfig()).toBeNull();
  });
});

test('leaving succeeds when it is retried', async () => {
  await alice.callFunction('leaveOrganization');
  await alice.callFunction('leaveOrganization');

  expect((await alice.callFunction('getAccount')).organizations).toEqual([]);
});

test('a promoted worker gets every lock', async () => {
  await organization.addLock();
  await manager.callFunction('changeMemberRole', { userId: alice.userId, role: 'manager' });

  expect((await alice.callFunction('getSnapshot')).locks).toHaveLength(2);
});

test.each([
  ['demoting', member => demoteMember(manager, member)],
  ['removing', removeMember],
])('%s a manager revokes their credential on every lock', async (_description, applyChange) => {
  const toolBox = await organization.addLock();
  const dana = await organization.addMember('Dana', 'manager');
  await applyChange(dana);

  const revocations = [{ userId: dana.userId, configVersion: 1 }];
  expect(await lock.readPendingConfig()).toMatchObject({ revocations });
  expect(await toolBox.readPendingConfig()).toMatchObject({ revocations });
});

test('alerts follow promotion, demotion and removal', async () => {
  const dana = await organization.addMember('Dana', 'manager');
  const erik = await organization.addMember('Erik', 'manager');
  await manager.callFunction('changeMemberRole', { userId: alice.userId, role: 'manager' });
  await demoteMember(manager, dana);
  await removeMember(erik);
  await manager.uploadItems(lock.recordEntry('keypadLockout'));

  const alerts = await Promise.all(
    [manager, alice, dana, erik].map(user => user.listNotifications('keypadLockout')),
  );
  expect(alerts.map(({ length }) => length)).toEqual([1, 1, 0, 0]);
});

describe('the last manager', () => {
  test.each([
    ['be demoted', () => demoteMember(manager, manager)],
    ['be removed', () => removeMember(manager)],
    ['leave', () => manager.callFunction('leaveOrganization')],
    ['delete their account', () => manager.callFunction('deleteAccount')],
  ])('cannot %s', async (_description, applyChange) => {
    await expectRefusal(applyChange(), 'lastManager');
  });

  test('cannot leave while only a lock remains', async () => {
    await removeMember(alice);

    await expectRefusal(manager.callFunction('leaveOrganization'), 'lastManager');
  });

  test('can leave an empty organization, which cancels its invites', async () => {
    await removeMember(alice);
    await organization.inviteMembers([alice.email]);
    await manager.callFunction('retireLock', { lockId });
    await manager.callFunction('leaveOrganization');

    expect((await alice.callFunction('getAccount')).invites).toEqual([]);
  });

  test('remains when two managers demote each other at the same time', async () => {
    const dana = await organization.addMember('Dana', 'manager');
    const results = await Promise.allSettled([
      demoteMember(manager, dana),
      demoteMember(dana, manager),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
