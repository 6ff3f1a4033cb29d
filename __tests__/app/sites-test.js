import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { launchPhone, signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization, createScenario } from '../../mocks/app/scenario.js';
import { enterText, findText, openTab, pressButton } from '../../mocks/app/interactions.js';

const listSites = async yard => (await yard.manager.callFunction('getSnapshot')).sites;

const openNewSiteForm = async () => {
  const yard = await createOrganization();
  const phone = await signInOnPhone(yard, yard.manager);
  await openTab('Sites');
  await pressButton('Add site');
  await enterText('Site name', 'Harbor Depot');
  return { yard, phone };
};

const deleteSite = async name => {
  await openTab('Sites');
  await pressButton(name);
  await pressButton('Edit site');
  await pressButton('Delete site');
  await pressButton('Delete');
};

test('a new account creates North Yard and adds a site, which lists with 0 locks', async () => {
  const scenario = createScenario();
  await launchPhone(scenario, { state: { account: scenario.createAccount('Mia') } });
  await pressButton('Continue with Google');
  await enterText('Organization name', 'North Yard');
  await pressButton('Create organization');
  await findText('No sites yet');

  await pressButton('Add site');
  await enterText('Site name', 'Riverside Tower');
  await pressButton('Use my location');
  await screen.findByDisplayValue('41.87810');
  await pressButton('Save');

  expect(await findText('0 locks · 0 open')).toBeVisible();
  expect(screen.getByText('Riverside Tower')).toBeVisible();
});

test('a coordinate pair pasted into one field fills both', async () => {
  const { yard } = await openNewSiteForm();

  await enterText('Latitude', '40.7128, −74.0060');
  await pressButton('Save');

  await findText('Site saved');
  expect(await listSites(yard)).toContainEqual(
    expect.objectContaining({ lat: 40.7128, lng: -74.006 }),
  );
});

test('an invalid radius shows its error beside the field', async () => {
  await openNewSiteForm();

  await enterText('Radius in meters', '20');
  await pressButton('Save');

  expect(await findText('Enter a whole number of meters from 50 to 2000.')).toBeVisible();
});

test('leaving a changed form asks first and keeps the text', async () => {
  await openNewSiteForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Harbor Depot')).toBeVisible();
});

test('an offline save says "Not sent yet" and completes when the signal returns', async () => {
  const { yard, phone } = await openNewSiteForm();
  await enterText('Latitude', '41.9, -87.6');
  phone.setState({ networkMode: 'airplane' });
  await pressButton('Save');
  await findText(/Not sent yet/);

  phone.setState({ networkMode: 'online' });

  await findText('Site saved');
  expect(await listSites(yard)).toHaveLength(2);
});

test('a save that is stopped leaves the form ready to save again', async () => {
  const { phone } = await openNewSiteForm();
  await enterText('Latitude', '41.9, -87.6');
  phone.setState({ networkMode: 'airplane' });
  await pressButton('Save');

  await pressButton('Stop trying');

  expect(await screen.findByRole('button', { name: 'Save', disabled: false })).toBeVisible();
  expect(screen.getByDisplayValue('Harbor Depot')).toBeVisible();
});

test('a site that has locks cannot be deleted', async () => {
  const yard = await createOrganization();
  await signInOnPhone(yard, yard.manager);

  await deleteSite('Riverside Tower');

  expect(await findText(/This site still has locks/)).toBeVisible();
});

test('a site without locks is deleted', async () => {
  const yard = await createOrganization();
  await yard.addSite({ name: 'Harbor Depot' });
  await signInOnPhone(yard, yard.manager);

  await deleteSite('Harbor Depot');

  await findText('Your sites');
  expect(screen.queryByText('Harbor Depot')).toBeNull();
});

test('the Sites tab shows every open lock with its holder and duration', async () => {
  const yard = await createOrganization();
  await (await yard.addWorker('Ana')).unlock(yard.gate.id);
  yard.clock.advanceTime(90 * MINUTE_MS);
  await signInOnPhone(yard, yard.manager);

  await openTab('Sites');

  expect(await findText(/^Ana · open 1 h \d+ min · Riverside Tower$/)).toBeVisible();
});

test("a site's screen lists a low battery and a long silence as needing attention", async () => {
  const yard = await createOrganization();
  yard.gate.hardware.setBattery(12);
  await yard.manager.syncLock(yard.gate.id);
  yard.clock.advanceTime(8 * DAY_MS + MINUTE_MS);
  await signInOnPhone(yard, yard.manager);

  await openTab('Sites');
  await pressButton('Riverside Tower');

  await findText('Needs attention');
  expect(screen.getByText('Battery 12% · not seen for 8 days')).toBeVisible();
});

test("a site's screen marks an open lock whose holder was removed", async () => {
  const yard = await createOrganization();
  const ana = await yard.addWorker('Ana');
  await ana.unlock(yard.gate.id);
  await yard.manager.callFunction('removeMember', { userId: ana.userId });
  await signInOnPhone(yard, yard.manager);

  await openTab('Sites');
  await pressButton('Riverside Tower');

  expect(
    await findText(/holder was removed from the team · revoked access not on the lock yet/),
  ).toBeVisible();
});
