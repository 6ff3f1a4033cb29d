import { screen } from '@testing-library/react-native';

import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization } from '../../mocks/app/scenario.js';
import { enterText, findText, openLock, pressButton } from '../../mocks/app/interactions.js';

const DIGITS_PATTERN = /^\d{8}$/;

let yard;

beforeEach(async () => {
  yard = await createOrganization();
});

const openCodes = async (lockName = 'Main Gate') => {
  const phone = await signInOnPhone(yard, yard.manager);
  await pressButton(lockName);
  await pressButton('Codes');
  return phone;
};

const submitNewCode = async () => {
  await pressButton('New code');
  await enterText('Label', 'Delivery');
  await pressButton('Save');
};

const readShownDigits = async () => (await findText(DIGITS_PATTERN)).props.children;

const revokeCode = async () => {
  await pressButton('Revoke Delivery');
  await pressButton('Revoke code');
};

test('an 8-digit always-on code is shown once, then masked, and reads Revoked once revoked', async () => {
  await openCodes();
  await submitNewCode();
  await readShownDigits();

  await pressButton('Done');
  await findText(/^Active •{8} for Mia/);
  expect(screen.queryByText(DIGITS_PATTERN)).toBeNull();

  await revokeCode();
  expect(await findText(/^Revoked •{8}/)).toBeVisible();
});

test('a new code can be copied and shared', async () => {
  const phone = await openCodes();
  await submitNewCode();
  const digits = await readShownDigits();

  await pressButton('Copy');
  await pressButton('Share');

  await findText('Copied');
  expect(phone.getState()).toMatchObject({
    clipboardText: digits,
    sharedItems: [{ text: expect.stringContaining(digits) }],
  });
});

test("a code's digits are not stored on the phone", async () => {
  const { keyValueStore } = await openCodes();
  await submitNewCode();
  const digits = await readShownDigits();

  await pressButton('Done');

  const storedValues = await keyValueStore.getMany(await keyValueStore.getAllKeys());
  expect(JSON.stringify(storedValues)).not.toContain(digits);
});

test('a code created away from the lock is "Not on the lock yet" until a phone connects', async () => {
  yard.gate.hardware.setInRange(false);
  await yard.addCode(yard.manager);
  await openCodes();
  await findText(/^Not on the lock yet/);

  yard.gate.hardware.setInRange(true);

  expect(await findText(/^Active/)).toBeVisible();
});

test('a code revoked away from the lock warns that it still opens', async () => {
  await yard.addCode(yard.manager);
  await yard.manager.syncLock(yard.gate.id);
  yard.gate.hardware.setInRange(false);
  await openCodes();

  await revokeCode();

  expect(await findText(/^Revoked · Still opens the lock until a phone connects/)).toBeVisible();
});

test('a code whose response was lost is replaced by one that opens the lock', async () => {
  const phone = await openCodes();
  phone.setState({ lostResponseFunctionName: 'createCode' });
  await submitNewCode();

  await pressButton('Replace code');
  const digits = await readShownDigits();
  await pressButton('Done');

  await findText(/^Revoked •/);
  await findText(/^Active/);
  expect(yard.gate.hardware.enterCode(digits)).toBe('opened');
});

test('a new code for a photo-required lock says that the keypad takes no photo', async () => {
  await yard.addLock({ name: 'Tool Crib', photoRequired: true });
  await openCodes('Tool Crib');

  await pressButton('New code');

  expect(await findText(/the keypad takes no photo/)).toBeVisible();
});

test('a code-only visitor sees the lock with "Use your code on the keypad"', async () => {
  const visitor = await yard.addMember('Vic', 'visitor');
  await yard.addCode(visitor);

  await signInOnPhone(yard, visitor);

  expect(await findText('Use your code on the keypad')).toBeVisible();
});

test("keypad use relayed by another worker's phone makes the code's owner the holder", async () => {
  const { digits } = await yard.addCode(await yard.addMember('Ben'));
  await yard.manager.syncLock(yard.gate.id);
  yard.gate.hardware.enterCode(digits);

  await signInOnPhone(yard, await yard.addWorker('Carl'));
  await openLock('Main Gate');

  expect(await screen.findByLabelText('Responsible: Ben')).toBeVisible();
});
