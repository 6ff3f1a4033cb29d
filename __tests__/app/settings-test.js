import { screen } from '@testing-library/react-native';

import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization } from '../../mocks/app/scenario.js';
import {
  enterText,
  findText,
  openLock,
  openTab,
  pressButton,
  pressControl,
  signOutFromSettings,
  unlockCurrentLock,
  waitForServer,
} from '../../mocks/app/interactions.js';

const BIOMETRIC_LABEL = 'Confirm before unlocking';

let yard;
let ana;
let phone;

beforeEach(async () => {
  yard = await createOrganization();
  ana = await yard.addWorker('Ana');
  phone = await signInOnPhone(yard, ana);
  await openTab('Settings');
});

const listMemberNames = async () =>
  (await yard.manager.callFunction('listMembers')).members.map(member => member.displayName);

describe('with biometric confirmation on', () => {
  beforeEach(async () => {
    await pressControl('switch', BIOMETRIC_LABEL);
    await screen.findByRole('switch', { name: BIOMETRIC_LABEL, checked: true });
    await openTab('Locks');
    await openLock('Main Gate');
  });

  test('a confirmed prompt unlocks', async () => {
    await unlockCurrentLock();

    expect(yard.gate.hardware.getState().state).toBe('unlocked');
  });

  test('a failed prompt sends no command', async () => {
    phone.setState({ biometricResult: 'failed' });

    await pressButton('Unlock');

    await findText(/Couldn't confirm it's you/);
    expect(yard.gate.hardware.getState().commandCounts.unlock).toBe(0);
  });
});

test('biometric confirmation cannot be switched on without a sensor', async () => {
  phone.setState({ biometricResult: 'unavailable' });

  await pressControl('switch', BIOMETRIC_LABEL);

  await findText(/no fingerprint, face or passcode/);
  expect(screen.getByRole('switch', { name: BIOMETRIC_LABEL })).not.toBeChecked();
});

test('a name changed offline reaches the team when the signal returns', async () => {
  phone.setState({ networkMode: 'airplane' });
  await pressButton('Ana');
  await enterText('Your name', 'Ana Ruiz');
  await pressButton('Save');
  await findText('Profile saved');

  phone.setState({ networkMode: 'online' });

  await waitForServer(async () => expect(await listMemberNames()).toContain('Ana Ruiz'));
});

test('the switcher opens another organization', async () => {
  const otherYard = await createOrganization(yard, 'South Yard');
  await otherYard.addMember('Ana');

  await pressButton('Organization');
  await pressControl('radio', 'South Yard');

  await findText('No locks yet');
  expect(screen.getByText('South Yard')).toBeVisible();
});

test('leaving the only organization returns to setup', async () => {
  await pressButton('Organization');

  await pressButton('Leave North Yard');
  await pressButton('Leave');

  expect(await findText('Run a site?')).toBeVisible();
});

test('signing out erases the credentials and the snapshot', async () => {
  await signOutFromSettings();

  expect(await phone.keychain.listSecretNames()).toEqual([]);
  expect(await phone.keyValueStore.getAllKeys()).not.toContainEqual(
    expect.stringMatching(/^snapshot/),
  );
});

test('deleting the account signs out and leaves the team', async () => {
  await pressButton('Delete account');
  await pressButton('Delete');

  await findText('Continue with Google');
  expect(await listMemberNames()).toEqual(['Mia']);
});
