import { screen, waitFor } from '@testing-library/react-native';
import { doc, getDoc } from 'firebase/firestore';

import { launchPhone } from '../../mocks/app/phone.js';
import { createOrganization, createScenario } from '../../mocks/app/scenario.js';
import { findText, pressButton } from '../../mocks/app/interactions.js';

const startSignIn = async (state, scenario = createScenario()) => {
  const account = scenario.createAccount('Ana');
  const phone = await launchPhone(scenario, { state: { account, ...state } });
  await pressButton('Continue with Google');
  return { phone, account };
};

test('the first sign-in creates a profile without a role', async () => {
  const { phone, account } = await startSignIn();
  await findText('Run a site?');

  const { auth, firestore } = phone.getAppProcess().firebase;
  const profile = await waitFor(() => getDoc(doc(firestore, 'users', auth.currentUser.uid)));

  expect(profile.data()).toEqual({
    ...account,
    createdAt: expect.any(Number),
    preferences: expect.any(Object),
  });
});

test('someone without an invite is told which address to have invited', async () => {
  const { account } = await startSignIn();

  expect(await findText(account.email)).toBeVisible();
});

test('an unreachable server shows the error and stays on Sign-in', async () => {
  await startSignIn({ networkMode: 'airplane' });

  expect(await findText(/Can't reach Yardkey/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('a sign-in that gets no response times out, and Retry then succeeds', async () => {
  const { phone } = await startSignIn({ networkMode: 'silent' });
  expect(await screen.findByRole('button', { name: 'Signing in…' })).toBeBusy();
  await findText(/Signing in took too long/);

  phone.setState({ networkMode: 'online' });
  await pressButton('Retry');

  expect(await findText('Run a site?')).toBeVisible();
});

test('closing the account chooser shows no error', async () => {
  await startSignIn({ account: null });

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeEnabled();
});

test('accepting an invite sent to the address in another case lands in My Locks', async () => {
  const yard = await createOrganization();
  await yard.invitePerson({ email: ` ANA@${yard.domain.toUpperCase()} ` });
  await startSignIn({}, yard);

  await findText('Join North Yard?');
  await pressButton('Accept');

  expect(await findText('My Locks')).toBeVisible();
});

test('a declined invite is gone', async () => {
  const yard = await createOrganization();
  await yard.invitePerson(yard.createAccount('Ana'));
  await startSignIn({}, yard);

  await pressButton('Decline');
  await pressButton('Decline invite');

  expect(await findText('Joining a crew?')).toBeVisible();
});
