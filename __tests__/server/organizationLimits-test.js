import { randomUUID } from 'node:crypto';

import {
  MAX_LOCKS_PER_ORGANIZATION,
  MAX_MEMBERS_PER_ORGANIZATION,
} from '../../functions/domain/limits.js';
import { MAX_MESSAGE_BYTES } from '../../functions/protocol/frames.js';
import { encryptLockKey } from '../../functions/store/lockKeys.js';
import { copyDocument } from '../../mocks/server/documentCopies.js';
import { ALWAYS_ON, createTestOrganization } from '../../mocks/server/testOrganization.js';
import { setUpTestServer } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

// One organization of 2,000 locks and 5,000 members serves every test here.

const server = setUpTestServer();
let organization, manager, alice, dana, lockIds, userIds;

beforeAll(async () => {
  organization = await createTestOrganization(server);
  ({ manager } = organization);
  alice = await organization.addPermittedWorker('Alice');
  dana = await organization.addMember('Dana', 'manager');

  const { ref, lock, lockId } = organization;
  lockIds = await copyDocument(ref.collection('locks').doc(lockId), MAX_LOCKS_PER_ORGANIZATION - 1);
  await copyDocument(ref.collection('lockKeys').doc(lockId), lockIds.length, id => ({
    encryptedLockKey: encryptLockKey(server, id, lock.lockKey),
  }));
  userIds = await copyDocument(
    ref.collection('memberships').doc(alice.userId),
    MAX_MEMBERS_PER_ORGANIZATION - 3,
    userId => ({ userId }),
  );
});

test('one more lock is refused', async () => {
  await expectRefusal(organization.addLock(), 'lockLimitReached');
});

test('one more invite is refused', async () => {
  await expectRefusal(organization.inviteMembers(['new@example.com']), 'memberLimitReached');
});

test('the team list is complete', async () => {
  expect(await organization.listMembers()).toHaveLength(MAX_MEMBERS_PER_ORGANIZATION);
});

test('a demotion reaches the config of every lock', async () => {
  await manager.callFunction('changeMemberRole', { userId: dana.userId, role: 'worker' });

  const { locks } = await manager.callFunction('getSnapshot');
  expect(locks.filter(({ pendingConfig }) => pendingConfig)).toHaveLength(
    MAX_LOCKS_PER_ORGANIZATION,
  );
});

test('200 people get a permission for 100 locks in one call', async () => {
  await manager.callFunction('createPermissions', {
    requestId: randomUUID(),
    userIds: userIds.slice(0, 200),
    lockIds: lockIds.slice(0, 100),
    schedule: ALWAYS_ON,
  });

  expect(await organization.listPermissions({ lockId: lockIds[99] })).toHaveLength(200);
});

test('the config of a moved lock that 2,500 people could open still fits in one message', async () => {
  const { ref, lockId } = organization;
  await copyDocument(ref.collection('permissions').doc(alice.permissionId), 2500, userId => ({
    userId,
  }));
  await organization.saveLock(lockId, { siteId: await organization.addSite() });

  const { pendingConfig } = await manager.readLock(lockId);
  expect(Buffer.byteLength(pendingConfig, 'base64')).toBeLessThan(MAX_MESSAGE_BYTES);
});
