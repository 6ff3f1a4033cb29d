import { DAY_MS } from '../../functions/domain/limits.js';
import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization, createPosition } from '../../mocks/app/scenario.js';
import {
  findText,
  openLock,
  pressButton,
  unlockCurrentLock,
  waitForSync,
} from '../../mocks/app/interactions.js';

let yard;

const openGeofencedGate = async state => {
  yard = await createOrganization();
  const startsAt = yard.clock.getNow();
  const ana = await yard.addWorker('Ana', {
    type: 'geofenced',
    startsAt,
    endsAt: startsAt + DAY_MS,
  });
  const phone = await signInOnPhone(yard, ana, { state });
  await openLock('Main Gate');
  return phone;
};

test('an unlock 500 m from a 200 m site is denied, and succeeds after moving to 150 m', async () => {
  const phone = await openGeofencedGate({ position: createPosition(500) });
  await pressButton('Unlock');
  await findText('Denied: outside site area.');

  phone.setState({ position: createPosition(150) });
  await unlockCurrentLock();

  await waitForSync();
  expect(await yard.listEvents()).toMatchObject([
    { action: 'denied', reason: 'outsideSiteArea' },
    { action: 'unlock', result: 'success', distanceM: 150 },
  ]);
});

test('a coarse fix says that the location cannot be confirmed', async () => {
  await openGeofencedGate({ position: createPosition(0, 400) });

  await pressButton('Unlock');

  expect(await findText(/Can't confirm your location/)).toBeVisible();
});

test('a denied location permission is logged as "location needed" and links to Settings', async () => {
  const phone = await openGeofencedGate({ locationPermission: 'denied' });

  await pressButton('Unlock');
  await pressButton('Open Settings');

  expect(phone.getState().openedSettingsPage).toBe('app');
  await waitForSync();
  expect(await yard.listEvents()).toMatchObject([{ action: 'denied', reason: 'locationNeeded' }]);
});

test('a permission without a geofence never asks for location', async () => {
  yard = await createOrganization();
  const state = { locationPermission: 'undetermined' };
  const phone = await signInOnPhone(yard, await yard.addWorker('Ana'), { state });
  await openLock('Main Gate');

  await unlockCurrentLock();

  expect(phone.getState().locationPermission).toBe('undetermined');
});
