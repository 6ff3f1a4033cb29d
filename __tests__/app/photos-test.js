import { screen, waitFor } from '@testing-library/react-native';

import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization, WEEKDAY_HOURS } from '../../mocks/app/scenario.js';
import {
  findText,
  openLock,
  openTab,
  pressButton,
  waitForServer,
  waitForSync,
} from '../../mocks/app/interactions.js';

let yard;
let toolCrib;

const startPhotoUnlock = async state => {
  yard = await createOrganization();
  toolCrib = await yard.addLock({ name: 'Tool Crib', photoRequired: true });
  const phone = await signInOnPhone(yard, await yard.addWorker('Ana', WEEKDAY_HOURS, toolCrib), {
    state,
  });
  await openLock('Tool Crib');
  await pressButton('Unlock');
  return phone;
};

const getUnlockCommandCount = () => toolCrib.hardware.getState().commandCounts.unlock;

test('canceling the camera sends no unlock command', async () => {
  await startPhotoUnlock();
  await findText('Take photo');

  await pressButton('Back');

  await screen.findByRole('button', { name: 'Unlock', disabled: false });
  expect(getUnlockCommandCount()).toBe(0);
});

test('an unlock with a photo shows a thumbnail in Activity', async () => {
  await startPhotoUnlock();
  await pressButton('Take photo');
  await screen.findByLabelText('Responsible: You');
  await waitForSync();

  await pressButton('Back');
  await openTab('Activity');

  const { uri, headers } = (await screen.findByLabelText('Photo taken at Tool Crib')).props.source;
  const response = await fetch(uri, { headers });
  expect(response.headers.get('content-type')).toBe('image/jpeg');
});

test('an uploaded photo is deleted from the phone', async () => {
  const phone = await startPhotoUnlock();
  await pressButton('Take photo');
  await screen.findByLabelText('Responsible: You');

  await waitForSync();

  expect(phone.files.listFileNames()).toEqual([]);
});

test('a window that closes while the camera is open denies the unlock', async () => {
  await startPhotoUnlock();
  await findText('Take photo');
  yard.setSiteTime('2027-01-12T17:01');

  await pressButton('Take photo');

  await findText('Denied: outside your hours.');
  expect(getUnlockCommandCount()).toBe(0);
});

test('a denied camera permission is explained and sends no command', async () => {
  await startPhotoUnlock({ cameraPermission: 'denied' });

  expect(await findText(/Allow camera access/)).toBeVisible();
  expect(getUnlockCommandCount()).toBe(0);
});

test('a termination after the lock opens still yields one unlock with its person and photo', async () => {
  const phone = await startPhotoUnlock();
  toolCrib.hardware.setResponseDelay(1500);
  await pressButton('Take photo');
  await waitFor(() => expect(getUnlockCommandCount()).toBe(1));

  await phone.restartApp();
  await openLock('Tool Crib');

  await waitForServer(async () =>
    expect(await yard.listEvents()).toMatchObject([
      { action: 'unlock', result: 'success', userName: 'Ana', photoUrl: expect.any(String) },
    ]),
  );
});

test('a lost response and a relay by another phone still yield one event with one photo', async () => {
  const phone = await startPhotoUnlock();
  await waitForServer(async () =>
    expect((await yard.readServerLock(toolCrib)).battery).not.toBeNull(),
  );
  phone.setState({ lostResponseFunctionName: 'uploadEvents' });

  await pressButton('Take photo');
  await screen.findByLabelText('Responsible: You');
  await waitForSync();
  await phone.terminateApp();
  await yard.manager.syncLock(toolCrib.id);

  expect(await yard.listEvents()).toMatchObject([
    { action: 'unlock', photoUrl: expect.any(String) },
  ]);
});

test('an unlock that its phone never uploads reaches the log with its photo missing', async () => {
  const phone = await startPhotoUnlock();
  phone.setState({ networkMode: 'airplane' });
  await pressButton('Take photo');
  await screen.findByLabelText('Responsible: You');
  await phone.terminateApp();

  await signInOnPhone(yard, yard.manager);
  await openLock('Tool Crib');
  await pressButton('Log');

  expect(await findText('Ana unlocked')).toBeVisible();
  expect(screen.getByText(/photo missing/)).toBeVisible();
});
