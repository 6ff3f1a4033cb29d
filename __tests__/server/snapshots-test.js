import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { decodeClaims, deriveCredentialKey } from '../../functions/protocol/credential.js';
import { createTestOrganization } from '../../mocks/server/testOrganization.js';
import { setUpTestServer, START_TIME } from '../../mocks/server/testServer.js';

const server = setUpTestServer();
let organization, manager, lock, lockId, alice;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock, lockId } = organization);
  alice = await organization.addMember('Alice');
});

const readClaims = async user => {
  const { credentials } = await user.callFunction('getSnapshot');
  return decodeClaims(credentials[lockId].credential);
};

describe('a credential', () => {
  test('has the key that the lock derives from it', async () => {
    const { credentials } = await manager.callFunction('getSnapshot');
    const { credential, credentialKey } = credentials[lockId];

    expect(credentialKey).toBe(deriveCredentialKey(lock.lockKey, credential));
  });

  test('of a manager covers the next 24 hours', async () => {
    expect(await readClaims(manager)).toEqual({
      userId: manager.userId,
      userName: 'Maria',
      isManager: true,
      configVersion: 0,
      issuedAt: START_TIME,
      expiresAt: START_TIME + DAY_MS,
      accessIntervals: [[START_TIME, START_TIME + DAY_MS]],
    });
  });

  test('of a worker covers their hours in site time', async () => {
    const schedule = { type: 'recurring', weekdays: [2, 3], startTime: '07:00', endTime: '17:00' };
    await organization.addPermission(alice, { schedule });

    expect(await readClaims(alice)).toMatchObject({
      isManager: false,
      accessIntervals: [
        [START_TIME, Date.parse('2027-01-12T17:00:00-06:00')],
        [Date.parse('2027-01-13T07:00:00-06:00'), START_TIME + DAY_MS],
      ],
    });
  });

  test('of a holder whose access was revoked allows no unlock', async () => {
    const permissionId = await organization.addPermission(alice);
    await alice.uploadItems(lock.recordUnlock(alice));
    await manager.callFunction('revokePermission', { permissionId });

    expect(await readClaims(alice)).toMatchObject({ configVersion: 1, accessIntervals: [] });
  });

  test('carries the first 40 whole characters of a long name', async () => {
    const member = await organization.addMember(`a${'👷'.repeat(45)}`, 'manager');

    expect((await readClaims(member)).userName).toBe(`a${'👷'.repeat(39)}`);
  });
});

test('a worker sees only their locks and the sites of those', async () => {
  await organization.addLock({ siteId: await organization.addSite() });
  await organization.addPermission(alice);

  expect(await alice.callFunction('getSnapshot')).toMatchObject({
    locks: [{ id: lockId }],
    sites: [{ id: organization.siteId }],
  });
});

test('a member with only a code sees the lock but cannot unlock it by phone', async () => {
  await organization.addCode({ assignedUserId: alice.userId });

  expect(await alice.readLock(lockId)).toMatchObject({ hasAssignedCode: true });
  expect((await readClaims(alice)).accessIntervals).toEqual([]);
});

test('a lock stays visible for 24 hours after its permission ends', async () => {
  const endsAt = START_TIME + MINUTE_MS;
  await organization.addPermission(alice, { schedule: { type: 'timeBound', startsAt: 0, endsAt } });

  server.clock.setNow(endsAt + DAY_MS - 1);
  expect(await alice.readLock(lockId)).toBeDefined();
  server.clock.setNow(endsAt + DAY_MS);
  expect(await alice.readLock(lockId)).toBeUndefined();
});
