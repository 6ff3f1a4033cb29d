import { screen, waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { runScheduledFunction } from '../../dev/backend/scheduledFunctions.js';
import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization } from '../../mocks/app/scenario.js';
import {
  findText,
  lockCurrentLock,
  openLock,
  openTab,
  pressButton,
  pressControl,
  waitForNotice,
} from '../../mocks/app/interactions.js';

const OVERRIDE_TITLE = 'Mia took over Main Gate';

let yard;
let ana;

beforeEach(async () => {
  yard = await createOrganization();
  ana = await yard.addWorker('Ana');
  await ana.unlock(yard.gate.id);
});

const overrideGate = () => yard.manager.unlock(yard.gate.id, { isOverride: true });

const switchOffTopic = async label => {
  await openTab('Settings');
  await pressButton('Notifications');
  await pressControl('switch', label);
  await screen.findByRole('switch', { name: label, checked: false });
};

const waitForReminderCount = (phone, expectedCount) =>
  waitFor(() => expect(phone.getState().scheduledNotices).toHaveLength(expectedCount));

test('an override notification opens the lock, which shows its new holder', async () => {
  const phone = await signInOnPhone(yard, ana);
  await overrideGate();
  yard.gate.hardware.setInRange(false);

  phone.localNotifications.pressNotice((await waitForNotice(phone, OVERRIDE_TITLE)).id);

  expect(await screen.findByLabelText('Responsible: Mia')).toBeVisible();
});

test('a notification does not show again after a restart', async () => {
  const phone = await signInOnPhone(yard, ana);
  await overrideGate();
  await waitForNotice(phone, OVERRIDE_TITLE);
  await phone.localNotifications.cancelAllNotices();

  await phone.restartApp();
  await yard.manager.callFunction('reassignLock', {
    eventId: createUuid(),
    lockId: yard.gate.id,
    toUserId: ana.userId,
    note: 'Back',
  });

  await waitForNotice(phone, 'Main Gate was reassigned');
  expect(phone.getState().notices).toHaveLength(1);
});

test('an alert shows as a banner when system notifications are denied', async () => {
  await signInOnPhone(yard, ana, { state: { notificationsPermission: 'denied' } });

  await overrideGate();

  expect(await findText(OVERRIDE_TITLE)).toBeVisible();
});

test('a topic that is switched off refreshes the lock and shows nothing', async () => {
  const phone = await signInOnPhone(yard, ana);
  await switchOffTopic('Overrides');
  await pressButton('Back');
  await openTab('Locks');

  await overrideGate();

  await findText('Unlocked · Mia');
  expect(phone.getState().notices).toEqual([]);
});

test('a holder is reminded at closing time, offline and with the app closed', async () => {
  const phone = await signInOnPhone(yard, ana);
  await waitForReminderCount(phone, 1);
  await phone.terminateApp();
  phone.setState({ networkMode: 'airplane' });

  yard.setSiteTime('2027-01-12T17:01');

  expect(phone.getState().notices).toMatchObject([{ title: 'Main Gate is still unlocked' }]);
});

test('locking cancels the reminder', async () => {
  const phone = await signInOnPhone(yard, ana);
  await waitForReminderCount(phone, 1);
  await openLock('Main Gate');

  await lockCurrentLock();

  await waitForReminderCount(phone, 0);
});

test('switching off "Locks left open" cancels the reminder', async () => {
  const phone = await signInOnPhone(yard, ana);
  await waitForReminderCount(phone, 1);

  await switchOffTopic('Locks left open');

  await waitForReminderCount(phone, 0);
});

test('switching organization keeps the reminder', async () => {
  await (await createOrganization(yard, 'South Yard')).invitePerson(ana.account);
  const phone = await signInOnPhone(yard, ana);
  await waitForReminderCount(phone, 1);

  await pressButton('Accept');

  await findText('No locks yet');
  expect(phone.getState().scheduledNotices).toHaveLength(1);
});

test('a manager is told of a lock that is open 30 minutes after closing', async () => {
  const phone = await signInOnPhone(yard, yard.manager);
  yard.setSiteTime('2027-01-12T17:30');

  await runScheduledFunction('alertLeftOpenLocks', yard.clock.getNow(), yard.orgId);

  expect((await waitForNotice(phone, 'Main Gate is still open')).body).toContain(
    'Ana is responsible',
  );
});
