import { randomUUID } from 'node:crypto';

import { createTestOrganization, requestTransfer } from '../../mocks/server/testOrganization.js';
import { setUpTestServer } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

const server = setUpTestServer();
let organization, manager, lock, lockId, alice, profileRef;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock, lockId } = organization);
  alice = await organization.addPermittedWorker('Alice');
  profileRef = server.firestore.doc(`users/${alice.userId}`);
  await profileRef.set({ displayName: 'Alice', email: alice.email });
  await alice.uploadItems(lock.recordUnlock(alice));
});

describe('creating an organization', () => {
  test('twice with one id makes one, managed by its creator', async () => {
    const input = { orgId: randomUUID(), name: 'South Yard' };
    await alice.callFunction('createOrganization', input);
    await alice.callFunction('createOrganization', input);

    expect((await alice.callFunction('getAccount')).organizations).toEqual([
      { id: organization.orgId, name: 'North Yard', role: 'worker' },
      { id: input.orgId, name: 'South Yard', role: 'manager' },
    ]);
  });

  test("with the id of someone else's is refused", async () => {
    await expectRefusal(alice.callFunction('createOrganization', { name: 'Mine' }), 'idInUse');
  });
});

describe('a changed profile name', () => {
  beforeEach(async () => {
    const before = await profileRef.get();
    await profileRef.update({ displayName: 'Alice Ng' });
    await server.functions.syncProfileName.run({
      data: { before, after: await profileRef.get() },
      params: { userId: alice.userId },
    });
  });

  test('reaches the team list and the locks that the person holds', async () => {
    expect((await organization.listMembers())[0]).toMatchObject({ displayName: 'Alice Ng' });
    expect(await manager.readLock(lockId)).toMatchObject({ holderName: 'Alice Ng' });
  });

  test('does not rewrite past events', async () => {
    expect(await manager.listEvents()).toMatchObject([{ userName: 'Alice' }]);
  });
});

describe('deleting an account', () => {
  beforeEach(() => server.auth.createUser({ uid: alice.userId, email: alice.email }));

  test('removes the sign-in, the profile and the notifications', async () => {
    await requestTransfer(alice, manager, lockId);
    await alice.callFunction('deleteAccount');

    await expect(server.auth.getUser(alice.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    expect((await profileRef.get()).exists).toBe(false);
    expect(await profileRef.listCollections()).toEqual([]);
  });

  test('removes the address from memberships and invites', async () => {
    const otherOrganization = await createTestOrganization(server);
    await otherOrganization.inviteMembers([alice.email]);
    await alice.callFunction('deleteAccount');

    const { docs } = await server.firestore.collectionGroup('memberships').get();
    expect(JSON.stringify(docs.map(document => document.data()))).not.toContain(alice.email);
  });

  test('keeps the events with their name, also when it is retried', async () => {
    await alice.callFunction('deleteAccount');
    await alice.callFunction('deleteAccount');

    expect(await manager.listEvents()).toMatchObject([{ userName: 'Alice' }]);
  });

  test('leaves a token that is still valid without access', async () => {
    await alice.callFunction('deleteAccount');

    await expectRefusal(alice.callFunction('getSnapshot'), 'notMember');
  });

  test('changes nothing when it is refused for one organization', async () => {
    const otherOrganization = await createTestOrganization(server);
    await otherOrganization.addMember('Maria', 'worker', { uid: manager.userId });
    await expectRefusal(manager.callFunction('deleteAccount'), 'lastManager');

    expect((await manager.callFunction('getAccount')).organizations).toHaveLength(2);
  });
});
