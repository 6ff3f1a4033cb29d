import { DAY_MS } from '../../functions/domain/limits.js';
import { hashCode } from '../../functions/protocol/config.js';
import { createTestOrganization } from '../../mocks/server/testOrganization.js';
import { setUpTestServer, START_TIME } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

const ONE_DAY = { type: 'timeBound', startsAt: START_TIME, endsAt: START_TIME + DAY_MS };

const server = setUpTestServer();
let organization, manager, lock, lockId;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock, lockId } = organization);
});

const listCodes = async () => (await manager.callFunction('listCodes', { lockId })).codes;

describe('creating a code', () => {
  test('gives eight digits and assigns it to the manager by default', async () => {
    const { digits } = await organization.addCode();

    expect(digits).toMatch(/^\d{8}$/);
    expect(await listCodes()).toMatchObject([{ digitCount: 8, assignedUserName: 'Maria' }]);
  });

  test('sends the lock its window and the hash of all digits, leading zeros included', async () => {
    server.generateCodeDigits.mockReturnValueOnce('00123456');
    const { codeId, digits } = await organization.addCode({ schedule: ONE_DAY });

    const { startsAt, endsAt } = ONE_DAY;
    expect(digits).toBe('00123456');
    expect((await lock.readPendingConfig()).codes).toEqual([
      { codeId, codeHash: hashCode(lock.lockKey, '00123456'), startsAt, endsAt },
    ]);
  });

  test('does not store the digits', async () => {
    const { codeId, digits } = await organization.addCode();
    const documents = await server.firestore.getAll(
      organization.ref.collection('codes').doc(codeId),
      organization.ref.collection('locks').doc(lockId),
    );

    expect(JSON.stringify(documents.map(document => document.data()))).not.toContain(digits);
  });

  test('again with the same id returns no digits and adds no code', async () => {
    const { codeId } = await organization.addCode();

    expect(await organization.addCode({ codeId })).toEqual({ codeId, digits: null });
    expect(await listCodes()).toHaveLength(1);
  });

  test('never reuses the digits of a revoked code', async () => {
    server.generateCodeDigits
      .mockReturnValueOnce('11111111')
      .mockReturnValueOnce('11111111')
      .mockReturnValueOnce('22222222');
    const { codeId } = await organization.addCode();
    await manager.callFunction('revokeCode', { codeId });

    expect(await organization.addCode()).toMatchObject({ digits: '22222222' });
  });

  test.each([5, 9])('of %i digits is refused with the reason', async digitCount => {
    await expect(organization.addCode({ digitCount })).rejects.toMatchObject({
      details: { message: 'A code has 6 to 8 digits.' },
    });
  });

  test('whose window is over is refused', async () => {
    server.clock.advanceTime(DAY_MS);

    await expectRefusal(organization.addCode({ schedule: ONE_DAY }), 'scheduleEnded');
  });

  test('is refused at 100 live codes, until one of them ends', async () => {
    await organization.addCode({ schedule: ONE_DAY });
    for (let codeCount = 1; codeCount < 100; codeCount += 1) {
      await organization.addCode();
    }
    await expectRefusal(organization.addCode(), 'codeLimitReached');
    server.clock.advanceTime(DAY_MS);
    await organization.addCode();

    expect((await lock.readPendingConfig()).codes).toHaveLength(100);
  });
});

describe('the status of a code', () => {
  test('is pending until the lock confirms it', async () => {
    await organization.addCode();
    expect(await listCodes()).toMatchObject([{ status: 'pending' }]);

    await lock.confirmPendingConfig();
    expect(await listCodes()).toMatchObject([{ status: 'active' }]);
    expect(await lock.readPendingConfig()).toBeNull();
  });

  test('warns after a revocation until the lock confirms it', async () => {
    const { codeId } = await organization.addCode();
    await lock.confirmPendingConfig();
    await manager.callFunction('revokeCode', { codeId });
    server.clock.advanceTime(3 * DAY_MS);
    expect(await listCodes()).toMatchObject([{ status: 'revokePending' }]);
    expect(await manager.readLock(lockId)).toMatchObject({ hasPendingRevocation: true });

    await lock.confirmPendingConfig();
    expect(await listCodes()).toMatchObject([{ status: 'revoked' }]);
    expect(await manager.readLock(lockId)).toMatchObject({ hasPendingRevocation: false });
  });

  test('is not set back by the late record of an older config', async () => {
    await organization.addCode();
    const oldConfirmation = lock.recordEntry('configApplied', { configVersion: 1 });
    await organization.addCode();
    await lock.confirmPendingConfig();
    await manager.uploadItems(oldConfirmation);

    expect(await listCodes()).toMatchObject([{ status: 'active' }, { status: 'active' }]);
  });

  test('is expired from the end of its window', async () => {
    await organization.addCode({ schedule: ONE_DAY });
    server.clock.advanceTime(DAY_MS);

    expect(await listCodes()).toMatchObject([{ status: 'expired' }]);
  });
});
