import { verifyClock } from '../../functions/protocol/clock.js';
import { generateKeyPair } from '../../functions/protocol/pairing.js';
import { pairTestLock } from '../../mocks/server/testLock.js';
import { createTestOrganization } from '../../mocks/server/testOrganization.js';
import { setUpTestServer, START_TIME } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

const server = setUpTestServer();
let organization, manager, lock, lockId, alice;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock, lockId } = organization);
  alice = await organization.addPermittedWorker('Alice');
});

describe('pairing', () => {
  const pairLock = lockPublicKey =>
    manager.callFunction('pairLock', { serial: 'YK-7', lockPublicKey });

  test('resumes with the same response for the same public key', async () => {
    const { publicKey } = generateKeyPair();

    expect(await pairLock(publicKey)).toEqual(await pairLock(publicKey));
  });

  test('makes a new lock for a new key under the same serial', async () => {
    const firstPairing = await pairLock(generateKeyPair().publicKey);
    const secondPairing = await pairLock(generateKeyPair().publicKey);

    expect(secondPairing.lockId).not.toBe(firstPairing.lockId);
  });

  test('refuses a malformed public key', async () => {
    await expectRefusal(pairLock('AAAA'), 'invalidLockKey');
  });

  test('leaves a locked lock that waits for its name', async () => {
    const newLock = await pairTestLock(server, manager);

    expect(await manager.readLock(newLock.lockId)).toMatchObject({
      name: null,
      siteId: null,
      state: 'locked',
    });
  });

  test('lets a lock without a name log under its serial', async () => {
    const newLock = await pairTestLock(server, manager);
    await manager.uploadItems(newLock.recordUnlock(manager));

    expect(await manager.listEvents()).toMatchObject([{ lockName: 'YK-1001', siteId: null }]);
  });

  test('does not store the lock key in plain text', async () => {
    const document = await organization.ref.collection('lockKeys').doc(lockId).get();
    const storedBytes = Buffer.from(document.get('encryptedLockKey'), 'base64');

    expect(storedBytes.includes(lock.lockKey)).toBe(false);
  });
});

test('renaming a lock keeps its permissions', async () => {
  await organization.saveLock(lockId, { name: 'East gate' });

  expect(await alice.readLock(lockId)).toMatchObject({ name: 'East gate', pendingConfig: null });
});

describe.each([
  ['moving', async () => organization.saveLock(lockId, { siteId: await organization.addSite() })],
  ['retiring', () => manager.callFunction('retireLock', { lockId })],
])('%s a lock', (_description, applyChange) => {
  test('removes it from permissions and leaves their other locks', async () => {
    const toolBox = await organization.addLock();
    await organization.addPermission(alice, { lockIds: [lockId, toolBox.lockId] });
    await applyChange();

    expect(await organization.listPermissions({ userId: alice.userId })).toMatchObject([
      { lockIds: [toolBox.lockId] },
    ]);
    expect(await alice.readLock(lockId)).toBeUndefined();
  });

  test('revokes its codes and the credentials already issued', async () => {
    await organization.addCode();
    await applyChange();

    expect(await lock.readPendingConfig()).toMatchObject({
      codes: [],
      revocations: [{ userId: alice.userId }],
    });
  });
});

describe('a retired lock', () => {
  beforeEach(() => manager.callFunction('retireLock', { lockId }));

  test("keeps the manager's credential, which can reset it", async () => {
    expect((await manager.callFunction('getSnapshot')).credentials).toHaveProperty([lockId]);
  });

  test('takes no new permission', async () => {
    await expectRefusal(organization.addPermission(alice), 'lockNotInService');
  });

  test('returns to service when it is saved', async () => {
    await organization.saveLock(lockId);

    expect(await manager.readLock(lockId)).toMatchObject({ retiredAt: null });
  });
});

describe('a reset lock', () => {
  beforeEach(() => manager.callFunction('confirmLockReset', { lockId }));

  test('gets no more credentials', async () => {
    expect((await manager.callFunction('getSnapshot')).credentials).toEqual({});
  });

  test('cannot return to service', async () => {
    await expectRefusal(organization.saveLock(lockId), 'lockNotInService');
  });

  test('still has its earlier records accepted', async () => {
    const unlock = lock.recordUnlock(alice, { at: START_TIME - 1 });

    expect(await alice.uploadItems(unlock)).toMatchObject([{ status: 'stored' }]);
  });
});

test("the server signs its own time for the lock's challenge", async () => {
  const challenge = Buffer.alloc(17, 1).toString('base64');
  const signedTime = await alice.callFunction('signLockClock', {
    lockId,
    challenge,
    serverTimeMs: 0,
  });

  expect(signedTime.serverTimeMs).toBe(START_TIME);
  expect(() => verifyClock(lock.lockKey, { challenge, ...signedTime })).not.toThrow();
});
