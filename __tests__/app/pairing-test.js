import { screen, within } from '@testing-library/react-native';

import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization } from '../../mocks/app/scenario.js';
import {
  enterText,
  findText,
  openLock,
  pressButton,
  pressControl,
} from '../../mocks/app/interactions.js';

let yard;

beforeEach(async () => {
  yard = await createOrganization();
});

const pairNewLock = async () => {
  yard.addUnpairedLock('YK-NEW');
  const phone = await signInOnPhone(yard, yard.manager);
  await pressButton('Add lock');
  await pressButton('YK-NEW');
  await findText('Set Up Lock');
  return phone;
};

const openGateEditor = async () => {
  await signInOnPhone(yard, yard.manager);
  await openLock('Main Gate');
  await pressButton('Edit lock');
};

test('a paired and named lock appears in My Locks as locked', async () => {
  await pairNewLock();

  await enterText('Lock name', 'Tool Crib');
  await pressButton('Save');
  await screen.findByLabelText('Responsible: No one');
  await pressButton('Back');

  expect(
    within(await screen.findByRole('button', { name: 'Tool Crib' })).getByText(/^Locked/),
  ).toBeVisible();
});

test('a lock that was paired but not named offers "Finish setup"', async () => {
  const phone = await pairNewLock();

  await phone.restartApp();
  await pressButton('Add lock');

  expect(await findText(/^Finish setup/)).toBeVisible();
});

test.each([
  ['off', { isBluetoothOn: false }, 'bluetooth'],
  ['denied', { bluetoothPermission: 'denied' }, 'app'],
])(
  'Bluetooth that is %s blocks Add lock and links to settings',
  async (_name, state, expectedPage) => {
    const phone = await signInOnPhone(yard, yard.manager, { state });
    await pressButton('Add lock');

    await findText("Can't look for locks");
    await pressButton('Open Settings');

    expect(phone.getState().openedSettingsPage).toBe(expectedPage);
  },
);

test('the scan starts by itself when Bluetooth is switched on', async () => {
  yard.addUnpairedLock('YK-NEW');
  const phone = await signInOnPhone(yard, yard.manager, { state: { isBluetoothOn: false } });
  await pressButton('Add lock');
  await findText("Can't look for locks");

  phone.setState({ isBluetoothOn: true });

  expect(await findText('YK-NEW')).toBeVisible();
});

test('a lock is renamed and set to require a photo', async () => {
  await openGateEditor();

  await enterText('Lock name', 'East Gate');
  await pressControl('switch', 'Require a photo');
  await pressButton('Save');

  await findText('A photo is needed to unlock');
  expect(await yard.readServerLock()).toMatchObject({ name: 'East Gate', photoRequired: true });
});

test('moving a lock to another site asks first', async () => {
  const siteId = await yard.addSite({ name: 'Harbor Depot' });
  await openGateEditor();

  await pressButton('Site');
  await pressControl('radio', 'Harbor Depot');
  await pressButton('Save');
  await pressButton('Move');

  await findText('Lock saved');
  expect((await yard.readServerLock()).siteId).toBe(siteId);
});

test('a retired lock leaves My Locks', async () => {
  await openGateEditor();

  await pressButton('Retire lock');
  await pressButton('Retire');

  expect(await findText('No locks yet')).toBeVisible();
});

test('a reset lock can be paired again', async () => {
  await openGateEditor();

  await pressButton('Reset lock');
  await pressButton('Reset');
  await findText('No locks yet');
  await pressButton('Add lock');

  expect(await findText(/^Ready to pair/)).toBeVisible();
});

test("a reset uploads the lock's log first", async () => {
  await yard.manager.unlock(yard.gate.id);
  await openGateEditor();
  yard.gate.hardware.closeByHand();

  await pressButton('Reset lock');
  await pressButton('Reset');

  await findText('No locks yet');
  expect((await yard.listEvents()).at(-1)).toMatchObject({ accessMethod: 'manual' });
});
