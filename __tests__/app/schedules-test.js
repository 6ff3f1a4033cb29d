import { screen } from '@testing-library/react-native';

import { signInOnPhone } from '../../mocks/app/phone.js';
import { ALWAYS_ON, createOrganization, WEEKDAY_HOURS } from '../../mocks/app/scenario.js';
import {
  changeAppState,
  findText,
  lockCurrentLock,
  openLock,
  pressButton,
  pullToRefresh,
  waitForServer,
  waitForSync,
} from '../../mocks/app/interactions.js';
import { colors } from '../../src/assets/colors.js';

let yard;
let ana;

beforeEach(async () => {
  yard = await createOrganization();
  ana = await yard.addWorker('Ana', WEEKDAY_HOURS);
});

test('outside the window a lock shows the reason and the next allowed time', async () => {
  yard.setSiteTime('2027-01-16T08:00');

  await signInOnPhone(yard, ana);

  await findText('Outside your hours · opens Mon 7:00 AM');
  expect(screen.getByRole('button', { name: 'Main Gate' })).toHaveStyle({
    backgroundColor: colors.mutedSurface,
  });
});

test('an attempt outside the window logs one denied event and sends no command', async () => {
  yard.setSiteTime('2027-01-16T08:00');
  await signInOnPhone(yard, ana);
  await openLock('Main Gate');

  await pressButton('Unlock');

  await findText('Denied: outside your hours.');
  await waitForSync();
  expect(await yard.listEvents()).toMatchObject([{ action: 'denied', reason: 'outsideSchedule' }]);
  expect(yard.gate.hardware.getState().commandCounts.unlock).toBe(0);
});

test("a denial by schedule does not record the worker's position", async () => {
  yard.setSiteTime('2027-01-16T08:00');
  await signInOnPhone(yard, ana);
  await openLock('Main Gate');

  await pressButton('Unlock');

  await waitForServer(async () =>
    expect(await yard.listEvents()).toMatchObject([{ lat: null, lng: null }]),
  );
});

test('a lock changes when its window opens, without a refresh', async () => {
  yard.setSiteTime('2027-01-13T06:58');
  const phone = await signInOnPhone(yard, ana);
  await findText('Outside your hours · opens 7:00 AM');
  phone.setState({ networkMode: 'airplane' });

  yard.setSiteTime('2027-01-13T07:01');

  expect(await findText(/^Locked/)).toBeVisible();
});

test('a holder whose window has closed can still lock', async () => {
  await ana.unlock(yard.gate.id);
  yard.setSiteTime('2027-01-12T19:00');
  await signInOnPhone(yard, ana);
  await openLock('Main Gate');

  await lockCurrentLock();

  expect(yard.gate.hardware.getState().state).toBe('locked');
});

test('after a revocation and a refresh the worker no longer sees the lock', async () => {
  await signInOnPhone(yard, ana);
  await findText('Main Gate');
  const [permission] = await yard.listPermissions(ana);
  await yard.manager.callFunction('revokePermission', { permissionId: permission.id });

  pullToRefresh();

  expect(await findText('No locks yet')).toBeVisible();
});

test('returning from the background picks up a new permission', async () => {
  await signInOnPhone(yard, ana);
  changeAppState('background');
  await yard.grantAccess(ana, ALWAYS_ON, await yard.addLock({ name: 'Tool Crib' }));

  changeAppState('active');

  expect(await findText('Tool Crib')).toBeVisible();
});
