import { launchChromium } from '../../dev/preview/chromium.js';
import { startPreviewServer } from '../../dev/preview/previewServer.js';
import { registerCleanup } from '../../mocks/app/cleanup.js';
import { createOrganization, createPosition, createScenario } from '../../mocks/app/scenario.js';

const STEP_TIMEOUT_MS = 60_000;

jest.setTimeout(300_000);

const pressButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).last().click();

const fillField = (scope, name, text) => scope.getByRole('textbox', { name }).fill(text);

/** Signs in through the test account chooser, and returns the phone's frame. */
const signInOnPage = async (page, { displayName, email }) => {
  const phone = page.frameLocator('iframe');
  await pressButton(phone, 'Continue with Google');
  await pressButton(phone, 'New account');
  await fillField(phone, 'Full name', displayName);
  await fillField(phone, 'Email address', email);
  await pressButton(phone, 'Sign in');
  return phone;
};

/** Serves a preview of `lock` on a free port, and opens it in a new browser. */
const openPreview = async ({ clock, radio }, lock) => {
  const locksBySerial = new Map([[lock.serial, lock]]);
  const preview = await startPreviewServer({ clock, radio, locksBySerial });
  registerCleanup(preview.stop);

  const browser = await launchChromium();
  registerCleanup(() => browser.close());

  const context = await browser.newContext({ viewport: { width: 1440, height: 900 } });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  const page = await context.newPage();
  await page.goto(preview.url);
  return page;
};

const openSecondTab = async page => {
  const [newPage] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(page, 'Open another phone'),
  ]);
  return newPage;
};

const setPosition = async (page, { lat, lng }) => {
  await page.getByLabel('Latitude').fill(String(lat));
  await page.getByLabel('Longitude').fill(String(lng));
  await page.getByLabel('Longitude').press('Enter');
};

test('a new account pairs a lock, unlocks and locks it, and reads both events', async () => {
  const scenario = createScenario();
  const lock = scenario.addUnpairedLock('YK-900001');
  const page = await openPreview(scenario, lock);
  const phone = await signInOnPage(page, scenario.createAccount('Alex Morgan'));

  await fillField(phone, 'Organization name', 'North Yard');
  await pressButton(phone, 'Create organization');

  await pressButton(phone, 'Add site');
  await fillField(phone, 'Site name', 'River Road');
  await fillField(phone, 'Address', '12 River Rd, Chicago');
  await fillField(phone, 'Latitude', '41.8781');
  await fillField(phone, 'Longitude', '-87.6298');
  await pressButton(phone, 'Save');

  await phone.getByRole('tab', { name: 'Locks' }).click();
  await pressButton(phone, 'Add lock');
  await pressButton(phone, /YK-900001/);
  await fillField(phone, 'Lock name', 'Gate');
  await pressButton(phone, 'Save');

  await pressButton(phone, 'Unlock');
  await phone.getByLabel('Responsible: You').waitFor();
  expect(lock.getState()).toMatchObject({ state: 'unlocked', userName: 'Alex Morgan' });

  await pressButton(phone, 'Lock');
  await phone.getByRole('button', { name: 'Unlock', exact: true }).waitFor();
  expect(lock.getState().state).toBe('locked');

  await pressButton(phone, 'Back');
  await phone.getByRole('tab', { name: 'Activity' }).click();
  await phone.getByRole('button', { name: 'Alex Morgan unlocked' }).waitFor();
  await phone.getByRole('button', { name: 'Alex Morgan locked' }).waitFor();
  expect(await page.pageErrors()).toEqual([]);
});

test('two tabs hand a lock from one worker to another', async () => {
  const organization = await createOrganization();
  const sender = await organization.addWorker('Ana Ruiz');
  const recipient = await organization.addWorker('Ben Cole');
  await sender.unlock(organization.gate.id);

  const senderPage = await openPreview(organization, organization.gate.hardware);
  const senderPhone = await signInOnPage(senderPage, sender.account);
  await pressButton(senderPhone, /^Main Gate/);
  const recipientPage = await openSecondTab(senderPage);
  await setPosition(recipientPage, createPosition(0));
  const recipientPhone = await signInOnPage(recipientPage, recipient.account);
  await recipientPhone.getByRole('button', { name: 'Main Gate' }).waitFor();

  await pressButton(senderPhone, /^Transfer responsibility/);
  await pressButton(senderPhone, /^Ben Cole/);
  await pressButton(senderPhone, 'Send request');
  await pressButton(recipientPhone, 'Accept');

  await senderPhone.getByLabel('Responsible: Ben Cole').waitFor();
  await recipientPhone.getByText('You are responsible for').waitFor();
  expect(await organization.readServerLock()).toMatchObject({ holderUserId: recipient.userId });
});
