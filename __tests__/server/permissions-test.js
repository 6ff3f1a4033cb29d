import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../functions/domain/limits.js';
import { ALWAYS_ON, createTestOrganization } from '../../mocks/server/testOrganization.js';
import { setUpTestServer, START_TIME } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

const UNTIL_FRIDAY = { type: 'timeBound', startsAt: START_TIME, endsAt: START_TIME + 3 * DAY_MS };

const server = setUpTestServer();
let organization, manager, lock, lockId, alice;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock, lockId } = organization);
  alice = await organization.addMember('Alice');
});

describe('creating permissions', () => {
  const buildInput = fields => ({
    requestId: randomUUID(),
    userIds: [alice.userId],
    lockIds: [lockId],
    schedule: ALWAYS_ON,
    ...fields,
  });

  test('makes one for each person, also when it is retried', async () => {
    const input = buildInput({ userIds: [alice.userId, manager.userId] });
    await manager.callFunction('createPermissions', input);
    await manager.callFunction('createPermissions', input);

    expect(await organization.listPermissions({ lockId })).toHaveLength(2);
  });

  test('does not restore a revoked one when it is retried late', async () => {
    const input = buildInput();
    const permissionId = await organization.addPermission(alice, input);
    await manager.callFunction('revokePermission', { permissionId });
    await manager.callFunction('createPermissions', input);

    expect(await organization.listPermissions({ lockId })).toEqual([]);
  });

  test('makes none if one person is not on the team', async () => {
    const input = buildInput({ userIds: [alice.userId, 'nonMember'] });

    await expectRefusal(manager.callFunction('createPermissions', input), 'memberNotFound');
    expect(await organization.listPermissions({ lockId })).toEqual([]);
  });

  test('is refused for a time-bound schedule without an end', async () => {
    const input = buildInput({ schedule: { type: 'timeBound', startsAt: START_TIME } });

    await expectRefusal(manager.callFunction('createPermissions', input), 'invalidInput');
  });
});

describe('an existing permission', () => {
  let permissionId;

  const updatePermission = fields =>
    manager.callFunction('updatePermission', {
      permissionId,
      lockIds: [lockId],
      schedule: UNTIL_FRIDAY,
      ...fields,
    });

  const revokePermission = () => manager.callFunction('revokePermission', { permissionId });

  beforeEach(async () => {
    permissionId = await organization.addPermission(alice, { schedule: UNTIL_FRIDAY });
  });

  test('keeps its end when only its locks are edited', async () => {
    const [storedPermission] = await organization.listPermissions({ lockId });
    const lockIds = [lockId, (await organization.addLock()).lockId];
    await updatePermission({ lockIds, schedule: storedPermission });

    expect(await organization.listPermissions({ lockId })).toMatchObject([
      { lockIds, ...UNTIL_FRIDAY },
    ]);
  });

  test('loses the fields of its former type', async () => {
    await updatePermission({ schedule: { ...UNTIL_FRIDAY, type: 'alwaysOn' } });

    expect(await organization.listPermissions({ lockId })).toMatchObject([
      { type: 'alwaysOn', startsAt: null, endsAt: null },
    ]);
  });

  test('needs no new config for a change of schedule', async () => {
    await updatePermission({ schedule: ALWAYS_ON });

    expect(await lock.readPendingConfig()).toBeNull();
  });

  test('is revoked on a lock that is edited out of it', async () => {
    await updatePermission({ lockIds: [(await organization.addLock()).lockId] });

    expect((await lock.readPendingConfig()).revocations).toHaveLength(1);
  });

  test('no longer shows its lock once it is revoked', async () => {
    await revokePermission();

    expect(await alice.callFunction('getSnapshot')).toMatchObject({ locks: [], permissions: [] });
  });

  test('adds one revocation to the config when it is revoked twice', async () => {
    await revokePermission();
    await revokePermission();

    expect(await lock.readPendingConfig()).toMatchObject({
      configVersion: 1,
      revocations: [{ userId: alice.userId, configVersion: 1 }],
    });
  });

  test('adds no revocation while another permission covers the lock', async () => {
    await organization.addPermission(alice);
    await revokePermission();

    expect(await lock.readPendingConfig()).toBeNull();
  });

  test('adds a revocation when the only other permission has ended', async () => {
    await organization.addPermission(alice, {
      schedule: { type: 'timeBound', startsAt: 0, endsAt: START_TIME },
    });
    await revokePermission();

    expect((await lock.readPendingConfig()).revocations).toHaveLength(1);
  });

  test('adds no revocation when it ended over 24 hours ago', async () => {
    server.clock.setNow(UNTIL_FRIDAY.endsAt + DAY_MS);
    await revokePermission();

    expect(await lock.readPendingConfig()).toBeNull();
  });

  test('has its revocation dropped from the config after 24 hours', async () => {
    await revokePermission();
    server.clock.advanceTime(DAY_MS);

    expect((await lock.readPendingConfig()).revocations).toEqual([]);
    expect(await manager.readLock(lockId)).toMatchObject({ hasPendingRevocation: false });
  });

  test('cannot be edited once it is revoked', async () => {
    await revokePermission();

    await expectRefusal(updatePermission(), 'permissionNotFound');
  });
});
