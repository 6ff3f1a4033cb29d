import { screen } from '@testing-library/react-native';

import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization, parseSiteTime } from '../../mocks/app/scenario.js';
import {
  findText,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../mocks/app/interactions.js';

let yard;
let ana;

beforeEach(async () => {
  yard = await createOrganization();
  ana = await yard.addMember('Ana');
});

const openMember = async () => {
  await signInOnPhone(yard, yard.manager);
  await openTab('Team');
  await pressButton('Ana');
};

const toggleOptions = async (fieldLabel, names) => {
  await pressButton(fieldLabel);
  for (const name of names) {
    await pressControl('checkbox', name);
  }
  await pressButton('Done');
};

const startPermission = async () => {
  await openMember();
  await pressButton('Add permission');
  await findText('Choose locks');
};

const savePermission = async () => {
  await pressButton('Save');
  await findText('Permission saved');
};

test("one save from a lock's Permissions gives several people access", async () => {
  await yard.addMember('Ben');
  await signInOnPhone(yard, yard.manager);
  await pressButton('Main Gate');
  await pressButton('Permissions');
  await pressButton('Add permission');

  await toggleOptions('Who', ['Ana', 'Ben']);
  await savePermission();

  expect(await screen.findAllByText('Mon to Fri, 7:00 AM to 5:00 PM')).toHaveLength(2);
});

test('"All on this site" selects each of its locks', async () => {
  const toolCrib = await yard.addLock({ name: 'Tool Crib' });
  await startPermission();

  await pressButton('Choose locks');
  await pressButton('All on this site');
  await pressButton('Done');
  await savePermission();

  expect(await yard.listPermissions(ana)).toMatchObject([{ lockIds: [yard.gate.id, toolCrib.id] }]);
});

test('a window that spans midnight is summarized with both days', async () => {
  await startPermission();
  await toggleOptions('Choose locks', ['Main Gate']);

  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday']) {
    await pressControl('checkbox', day);
  }
  await pickDateTime('From', '22:00');
  await pickDateTime('Until', '06:00');

  expect(await findText('Fri 10:00 PM to Sat 6:00 AM, Riverside Tower time (CST)')).toBeVisible();
});

test("dates are entered and shown in the site's zone", async () => {
  const siteId = await yard.addSite({ name: 'Staten Pier', lat: 40.7128, lng: -74.006 });
  await yard.addLock({ name: 'Pier Gate', siteId });
  await startPermission();
  await pressControl('radio', 'Set dates');
  await pickDateTime('Starts', '2027-01-12 10:00');

  await toggleOptions('Choose locks', ['Pier Gate']);

  await screen.findByLabelText('Starts: Tue, Jan 12, 2027, 10:00 AM EST');
  await savePermission();
  expect(await yard.listPermissions(ana)).toMatchObject([
    { startsAt: Date.parse('2027-01-12T15:00Z') },
  ]);
});

test('an end before the start is refused beside the field', async () => {
  await startPermission();
  await pressControl('radio', 'Set dates');

  await pickDateTime('Ends', '2027-01-11 10:00');
  await pressButton('Save');

  expect(await findText('Choose an end that is after the start.')).toBeVisible();
});

test("editing only a permission's locks keeps its end", async () => {
  const endsAt = parseSiteTime('2027-01-15T17:00');
  const toolCrib = await yard.addLock({ name: 'Tool Crib' });
  await yard.grantAccess(ana, { type: 'timeBound', startsAt: yard.clock.getNow(), endsAt });
  await openMember();
  await pressButton('Main Gate');
  await findText('Edit Permission');

  await toggleOptions('Locks', ['Tool Crib']);
  await savePermission();

  expect(await yard.listPermissions(ana)).toMatchObject([
    { lockIds: [yard.gate.id, toolCrib.id], endsAt },
  ]);
});

test('a permission is revoked from its editor', async () => {
  await yard.grantAccess(ana);
  await openMember();
  await pressButton('Main Gate');

  await pressButton('Revoke permission');
  await pressButton('Revoke');

  expect(await findText("Can't open any lock with the app yet")).toBeVisible();
});
