import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { DAY_MS } from '../../functions/domain/limits.js';
import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization, WEEKDAY_HOURS } from '../../mocks/app/scenario.js';
import {
  findText,
  lockCurrentLock,
  openLock,
  openTab,
  pressButton,
  unlockCurrentLock,
  waitForServer,
  waitForSync,
} from '../../mocks/app/interactions.js';

let yard;
let ana;

beforeEach(async () => {
  yard = await createOrganization();
  ana = await yard.addWorker('Ana', WEEKDAY_HOURS);
});

const openGate = async (person = ana) => {
  await signInOnPhone(yard, person);
  await openLock('Main Gate');
};

test('an unlock inside the recurring window makes the worker the holder and logs one event', async () => {
  await openGate();

  await unlockCurrentLock();

  await waitForServer(async () =>
    expect(await yard.listEvents()).toMatchObject([
      { action: 'unlock', result: 'success', userId: ana.userId },
    ]),
  );
  expect(await yard.readServerLock()).toMatchObject({
    state: 'unlocked',
    holderUserId: ana.userId,
  });
});

test('Activity shows an unlock and the lock that followed it', async () => {
  await openGate();
  await unlockCurrentLock();
  await lockCurrentLock();

  await pressButton('Back');
  await openTab('Activity');

  expect(await findText('Ana unlocked')).toBeVisible();
  expect(await findText('Ana locked')).toBeVisible();
});

test('a second tap on Unlock sends no second command', async () => {
  await openGate();
  const unlockButton = await screen.findByRole('button', { name: 'Unlock', disabled: false });

  fireEvent.press(unlockButton);
  fireEvent.press(unlockButton);
  await screen.findByRole('button', { name: 'Lock', disabled: false });

  expect(yard.gate.hardware.getState().commandCounts.unlock).toBe(1);
});

test('a successful unlock vibrates', async () => {
  await openGate();
  Vibration.vibrate.mockClear();

  await unlockCurrentLock();

  await waitFor(() => expect(Vibration.vibrate).toHaveBeenCalledTimes(1));
});

test('a lock that is out of range says so and logs nothing', async () => {
  yard.gate.hardware.setInRange(false);
  await signInOnPhone(yard, ana);
  await pressButton('Main Gate');

  await pressButton('Unlock');

  expect(await findText(/Out of range/)).toBeVisible();
  await waitForSync();
  expect(await yard.listEvents()).toEqual([]);
});

test('an out-of-range error also changes the Bluetooth reading', async () => {
  await openGate();
  yard.gate.hardware.setInRange(false);

  await pressButton('Unlock');

  await findText(/Out of range/);
  expect(await screen.findByLabelText('Bluetooth: Not nearby')).toBeVisible();
});

test('a successful retry after an out-of-range error reads as in range', async () => {
  await openGate();
  yard.gate.hardware.setInRange(false);
  await pressButton('Unlock');
  await findText(/Out of range/);
  yard.gate.hardware.setInRange(true);

  await unlockCurrentLock();

  expect(await screen.findByLabelText('Bluetooth: In range')).toBeVisible();
});

test('a lock that never responds shows the timeout and logs a failed event', async () => {
  await openGate();
  await waitForServer(async () => expect((await yard.readServerLock()).battery).not.toBeNull());
  yard.gate.hardware.setResponding(false);

  await pressButton('Unlock');

  expect(await findText(/Lock didn't respond/)).toBeVisible();
  await waitForSync();
  expect(await yard.listEvents()).toMatchObject([
    { action: 'unlock', result: 'failed', reason: 'lockTimeout' },
  ]);
});

test('locking with the shackle open tells the worker to push it shut', async () => {
  await openGate();
  await unlockCurrentLock();
  yard.gate.hardware.setShackleOpen(true);

  await pressButton('Lock');

  expect(await findText(/The shackle is open/)).toBeVisible();
});

test('tapping Lock after closing by hand reports the closing', async () => {
  await openGate();
  await unlockCurrentLock();
  await waitForSync();
  yard.gate.hardware.closeByHand();

  await lockCurrentLock();

  await waitForServer(async () => expect((await yard.readServerLock()).state).toBe('locked'));
});

test('an unlock of a lock that someone else holds is denied and names the holder', async () => {
  const ben = await yard.addWorker('Ben');
  await ben.unlock(yard.gate.id);
  await openGate();

  await pressButton('Try to unlock');

  expect(await findText('Already unlocked. Ben is responsible.')).toBeVisible();
  await waitForSync();
  expect((await yard.listEvents()).at(-1)).toMatchObject({ action: 'denied', userId: ana.userId });
});

test('locking a lock that someone else holds clears the holder and names who locked', async () => {
  const ben = await yard.addWorker('Ben');
  await ben.unlock(yard.gate.id);
  await openGate();

  await lockCurrentLock();

  await waitForSync();
  expect((await yard.listEvents()).at(-1)).toMatchObject({ action: 'lock', userId: ana.userId });
  expect((await yard.readServerLock()).holderUserId).toBeNull();
});

test("a manager's override makes them the holder and is logged as an override", async () => {
  await ana.unlock(yard.gate.id);
  await openGate(yard.manager);

  await pressButton('Override');
  await pressButton('Take over');

  await screen.findByLabelText('Responsible: You');
  await waitForServer(async () =>
    expect((await yard.listEvents()).at(-1)).toMatchObject({
      reason: 'override',
      userId: yard.manager.userId,
    }),
  );
});

test('Bluetooth that is off is explained with a link to its settings', async () => {
  const phone = await signInOnPhone(yard, ana, { state: { isBluetoothOn: false } });
  await pressButton('Main Gate');

  await findText(/Bluetooth is off/);
  await pressButton('Open Settings');

  expect(phone.getState().openedSettingsPage).toBe('bluetooth');
});

test.each([
  [255, 'Unknown'],
  [0, 'Empty'],
])('a battery reading of %i shows as %s', async (reading, expectedText) => {
  yard.gate.hardware.setBattery(reading);

  await openGate();

  expect(await screen.findByLabelText(`Battery: ${expectedText}`)).toBeVisible();
});

test('an old battery reading shows with its age', async () => {
  yard.gate.hardware.setBattery(30);
  await ana.syncLock(yard.gate.id);
  yard.gate.hardware.setInRange(false);
  yard.clock.advanceTime(40 * DAY_MS);
  await signInOnPhone(yard, ana);

  await pressButton('Main Gate');

  expect(await screen.findByLabelText('Battery: 30%')).toBeVisible();
  expect(screen.getByText('Confirmed 40 days ago')).toBeVisible();
});
