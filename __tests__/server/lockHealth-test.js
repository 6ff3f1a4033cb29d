import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { CHICAGO_SITE, createTestOrganization } from '../../mocks/server/testOrganization.js';
import { setUpTestServer, START_TIME } from '../../mocks/server/testServer.js';

const server = setUpTestServer();
let manager, lock, lockId, siteId;

beforeEach(async () => {
  ({ manager, lock, lockId, siteId } = await createTestOrganization(server));
});

const reportBatteryReadings = async (...readings) => {
  for (const battery of readings) {
    server.clock.advanceTime(MINUTE_MS);
    await manager.uploadItems(lock.buildStatus({ battery }));
  }
};

describe('battery', () => {
  test('a reading of 255 is unknown and raises no alert', async () => {
    await reportBatteryReadings(80, 255);

    expect(await manager.readLock(lockId)).toMatchObject({ battery: null });
    expect(await manager.listNotifications('lowBattery')).toEqual([]);
  });

  test('an old reading does not replace a newer one', async () => {
    const oldStatus = lock.buildStatus({ battery: 90 });
    await reportBatteryReadings(60);
    await manager.uploadItems(oldStatus);

    expect(await manager.readLock(lockId)).toMatchObject({ battery: 60 });
  });

  test('a reading that wavers around 30% notifies once', async () => {
    await reportBatteryReadings(30, 29, 31, -1, 28);

    expect(await manager.listNotifications('lowBattery')).toMatchObject([
      { body: 'The battery is at 29%. Replace it soon.' },
    ]);
  });

  test('a replaced battery notifies again when it runs low', async () => {
    await reportBatteryReadings(20, 100, 20);

    expect(await manager.listNotifications('lowBattery')).toHaveLength(2);
  });
});

describe('last seen', () => {
  test('a status report of the stored state confirms it', async () => {
    server.clock.advanceTime(DAY_MS);
    await manager.uploadItems(lock.buildStatus({ stateSequenceNumber: 0 }));

    expect(await manager.readLock(lockId)).toMatchObject({ lastSeenAt: START_TIME + DAY_MS });
  });

  test('a status report of another state neither confirms nor changes the stored one', async () => {
    server.clock.advanceTime(DAY_MS);
    await manager.uploadItems(lock.buildStatus({ stateSequenceNumber: 7 }));

    expect(await manager.readLock(lockId)).toMatchObject({
      lastSeenAt: START_TIME,
      stateSequenceNumber: 0,
    });
  });
});

test('a keypad lockout notifies managers once, however often it is relayed', async () => {
  const lockout = lock.recordEntry('keypadLockout');
  await manager.uploadItems(lockout);
  await manager.uploadItems(lockout);

  expect(await manager.listNotifications('keypadLockout')).toHaveLength(1);
});

describe('left-open alerts', () => {
  const ALERT_TIME = Date.parse('2027-01-12T17:30:00-06:00');

  const listAlertsAt = async time => {
    server.clock.setNow(time);
    await server.functions.alertLeftOpenLocks.run({});
    return manager.listNotifications('leftOpen');
  };

  const setClosingTime = closingTime =>
    manager.callFunction('saveSite', { ...CHICAGO_SITE, siteId, closingTime });

  beforeEach(() => manager.uploadItems(lock.recordUnlock(manager)));

  test('come 30 minutes after closing, with the time of the last confirmation', async () => {
    expect(await listAlertsAt(ALERT_TIME - 1)).toEqual([]);
    expect(await listAlertsAt(ALERT_TIME)).toMatchObject([
      { lockId, body: expect.stringContaining('Last confirmed open Tue, Jan 12 at 8:00 AM CST') },
    ]);
  });

  test('come once per opening, even after an override and a change of closing time', async () => {
    await listAlertsAt(ALERT_TIME);
    await manager.uploadItems(lock.recordUnlock(manager, { isOverride: true }));
    await setClosingTime('18:00');

    expect(await listAlertsAt(ALERT_TIME + 2 * DAY_MS)).toHaveLength(1);
  });

  test('come again for the next opening', async () => {
    await listAlertsAt(ALERT_TIME);
    await manager.uploadItems(lock.recordLock(manager), lock.recordUnlock(manager));

    expect(await listAlertsAt(ALERT_TIME + DAY_MS)).toHaveLength(2);
  });

  test('follow a changed closing time', async () => {
    await setClosingTime('16:00');

    expect(await listAlertsAt(ALERT_TIME - 60 * MINUTE_MS)).toHaveLength(1);
  });

  test('do not come for a lock that was locked in time', async () => {
    await manager.uploadItems(lock.recordLock(manager));

    expect(await listAlertsAt(ALERT_TIME)).toEqual([]);
  });

  test('do not come for a site without a closing time', async () => {
    await setClosingTime(null);

    expect(await listAlertsAt(ALERT_TIME)).toEqual([]);
  });

  test('do not come for a retired lock', async () => {
    await manager.callFunction('retireLock', { lockId });

    expect(await listAlertsAt(ALERT_TIME)).toEqual([]);
  });
});
