import { randomUUID } from 'node:crypto';

import times from 'lodash-es/times.js';

import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import {
  acceptTransfer,
  createTestOrganization,
  requestTransfer,
} from '../../mocks/server/testOrganization.js';
import { setUpTestServer, START_TIME } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

const server = setUpTestServer();
let organization, manager, lock, lockId, alice, bruno;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager, lock, lockId } = organization);
  alice = await organization.addPermittedWorker('Alice');
  bruno = await organization.addPermittedWorker('Bruno');
  await alice.uploadItems(lock.recordUnlock(alice));
  server.clock.advanceTime(MINUTE_MS);
});

const reassignTo = ({ userId }, eventId = randomUUID()) =>
  manager.callFunction('reassignLock', { eventId, lockId, toUserId: userId, note: 'Went home' });

describe('recipients', () => {
  const listRecipientNames = async () => {
    const { recipients } = await alice.callFunction('listTransferRecipients', { lockId });
    return recipients.map(({ displayName }) => displayName);
  };

  test('are the managers and the other members who may open the lock now', async () => {
    const schedule = { type: 'recurring', weekdays: [6], startTime: '07:00', endTime: '17:00' };
    await organization.addPermission(await organization.addMember('Carla'), { schedule });

    expect(await listRecipientNames()).toEqual(['Bruno', 'Maria']);
  });

  test('who used a lock on the site today come first', async () => {
    const toolBox = await organization.addLock();
    await manager.uploadItems(toolBox.recordUnlock(manager));

    expect(await listRecipientNames()).toEqual(['Maria', 'Bruno']);
  });

  test('are hidden from a worker who is not the holder', async () => {
    await expectRefusal(bruno.callFunction('listTransferRecipients', { lockId }), 'notHolder');
  });
});

describe('reassignment', () => {
  test('gives the lock of a removed holder to another member', async () => {
    await manager.callFunction('removeMember', { userId: alice.userId });
    await reassignTo(bruno);

    expect(await manager.readLock(lockId)).toMatchObject({ holderName: 'Bruno' });
    expect(await bruno.listNotifications('holderReassigned')).toHaveLength(1);
  });

  test('is logged once with its reason when it is retried', async () => {
    const eventId = randomUUID();
    await reassignTo(bruno, eventId);
    await reassignTo(bruno, eventId);

    expect(await bruno.listEvents()).toMatchObject([
      { action: 'holderReassigned', userName: 'Maria', note: 'Went home' },
    ]);
  });

  test('cancels a pending transfer', async () => {
    const transferId = await requestTransfer(alice, bruno, lockId);
    await reassignTo(manager);

    await expectRefusal(acceptTransfer(bruno, transferId), 'transferClosed');
  });

  test('is refused for a locked lock', async () => {
    await alice.uploadItems(lock.recordLock(alice));

    await expectRefusal(reassignTo(bruno), 'lockNotOpen');
  });
});

describe('holder periods', () => {
  const readPage = input => manager.callFunction('listHolderPeriods', { lockId, ...input });

  const listPeriods = async input => {
    const { periods } = await readPage(input);
    return periods.map(period => [
      period.userName,
      period.startEvent.action,
      period.endEvent?.action,
    ]);
  };

  test('say how each began and ended, newest first', async () => {
    await acceptTransfer(bruno, await requestTransfer(alice, bruno, lockId));
    await reassignTo(manager);
    await bruno.uploadItems(lock.recordLock(bruno), lock.recordUnlock(bruno));

    expect(await listPeriods()).toEqual([
      ['Bruno', 'unlock', undefined],
      ['Maria', 'holderReassigned', 'lock'],
      ['Bruno', 'transferAccepted', 'holderReassigned'],
      ['Alice', 'unlock', 'transferAccepted'],
    ]);
  });

  test("follow the sequence numbers when the lock's clock was set back", async () => {
    const at = START_TIME - 30 * MINUTE_MS;
    await bruno.uploadItems(lock.recordLock(bruno, { at }), lock.recordUnlock(bruno, { at }));

    expect(await listPeriods()).toEqual([
      ['Bruno', 'unlock', undefined],
      ['Alice', 'unlock', 'lock'],
    ]);
  });

  test('are not ended by a failed attempt', async () => {
    await alice.uploadItems(lock.buildAttempt({ action: 'lock', outcome: 'failed' }));

    expect(await listPeriods()).toEqual([['Alice', 'unlock', undefined]]);
  });

  test('end at a gap in the log', async () => {
    await bruno.uploadItems(
      lock.recordEntry('manualClose', { sequenceNumber: 501 }),
      lock.recordEntry('clockSet', { sequenceNumber: 2500 }),
    );

    expect(await listPeriods()).toEqual([['Alice', 'unlock', 'logGap']]);
  });

  test.each([
    ['2027-01-11', []],
    ['2027-01-12', ['Alice']],
    ['2027-01-13', ['Alice']],
    ['2027-01-14', ['Bruno', 'Alice']],
    ['2027-01-15', []],
  ])('of %s are those that overlap the day: %j', async (date, expectedNames) => {
    server.clock.advanceTime(2 * DAY_MS);
    await bruno.uploadItems(
      lock.recordLock(bruno),
      lock.recordUnlock(bruno),
      lock.recordLock(bruno),
    );

    expect(await listPeriods({ date })).toEqual(
      expectedNames.map(name => [name, 'unlock', 'lock']),
    );
  });

  test('keep their end across a page boundary', async () => {
    const items = times(40, () => [lock.recordLock(bruno), lock.recordUnlock(bruno)]).flat();
    await bruno.uploadItems(...items, lock.recordLock(bruno));
    const firstPage = await readPage({ date: '2027-01-12' });
    const secondPage = await readPage({ date: '2027-01-12', cursor: firstPage.nextCursor });

    const periods = [...firstPage.periods, ...secondPage.periods];
    expect(periods.map(({ endEvent }) => endEvent.sequenceNumber)).toEqual(
      times(41, index => 82 - 2 * index),
    );
    expect(secondPage.nextCursor).toBeNull();
  });
});
