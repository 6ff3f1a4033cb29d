import { screen } from '@testing-library/react-native';

import { readMailbox } from '../../dev/backend/mailbox.js';
import { MINUTE_MS } from '../../functions/domain/limits.js';
import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization } from '../../mocks/app/scenario.js';
import {
  enterText,
  findText,
  openTab,
  pressButton,
  pressControl,
  waitForNotice,
} from '../../mocks/app/interactions.js';

let yard;

beforeEach(async () => {
  yard = await createOrganization();
});

const openTeam = async () => {
  await signInOnPhone(yard, yard.manager);
  await openTab('Team');
};

const listMembers = async () => (await yard.manager.callFunction('listMembers')).members;

const sendInvites = async text => {
  await openTeam();
  await pressButton('Invite people');
  await enterText('Email addresses', text);
  await pressButton(/^Send/);
  await findText('Invite Results');
};

test('a pasted crew gets one result per address', async () => {
  const { domain } = yard;

  await sendInvites(
    `Ana Ruiz <Ana@${domain}>; ben@${domain},\nana@${domain}\nmia@${domain}\ncarl@`,
  );

  expect(screen.getAllByText('Invite sent')).toHaveLength(2);
  expect(screen.getByText('Already on the team')).toBeVisible();
  expect(screen.getByText('Not an email address')).toBeVisible();
});

test('an invite arrives by mail', async () => {
  const { email } = yard.createAccount('Ana');

  await sendInvites(email);

  expect(readMailbox(email)).toMatchObject([{ subject: expect.stringContaining('North Yard') }]);
});

test('a mail failure keeps the invite and says so', async () => {
  await sendInvites(`bounce@${yard.domain}`);

  await pressButton('Done');

  expect(await findText('Worker · email not sent')).toBeVisible();
});

test('an invite is resent', async () => {
  const account = yard.createAccount('Ana');
  await yard.invitePerson(account);
  yard.clock.advanceTime(5 * MINUTE_MS);
  await openTeam();

  await pressButton(account.email);
  await pressButton('Resend email');

  await findText('Invite sent again');
  expect(readMailbox(account.email)).toHaveLength(2);
});

test('an invite is canceled', async () => {
  const account = yard.createAccount('Ana');
  await yard.invitePerson(account);
  await openTeam();

  await pressButton(account.email);
  await pressButton('Cancel invite');
  await findText('Cancel this invite?');
  await pressButton('Cancel invite');

  await findText('Invite canceled');
  expect(await listMembers()).toHaveLength(1);
});

test('search finds a member whatever the case and accents', async () => {
  await yard.addMember('José Peña');
  await openTeam();

  await enterText('Search team', ' PENA jose ');

  await findText('1 member');
  expect(screen.getByText('José Peña')).toBeVisible();
});

test("a member's role is changed", async () => {
  const ana = await yard.addMember('Ana');
  await openTeam();

  await pressButton('Ana');
  await pressControl('radio', 'Manager');
  await pressButton('Change role');

  await findText('Role changed');
  expect(await listMembers()).toContainEqual(
    expect.objectContaining({ userId: ana.userId, role: 'manager' }),
  );
});

test('the last manager cannot be demoted', async () => {
  await openTeam();

  await pressButton('Mia');
  await pressControl('radio', 'Worker');
  await pressButton('Change role');

  expect(await findText(/An organization needs a manager/)).toBeVisible();
});

test('removing a member who holds a lock warns first and then alerts the managers', async () => {
  await (await yard.addWorker('Ana')).unlock(yard.gate.id);
  const phone = await signInOnPhone(yard, yard.manager);
  await openTab('Team');
  await pressButton('Ana');

  await pressButton('Remove from team');
  await findText(/still responsible for Main Gate/);
  await pressButton('Remove');

  expect((await waitForNotice(phone, 'Main Gate needs a new holder')).body).toContain('Ana');
});

test('leaving a screen whose change is not sent yet asks first', async () => {
  await yard.addMember('Ana');
  const phone = await signInOnPhone(yard, yard.manager);
  await openTab('Team');
  await pressButton('Ana');
  await pressButton('Remove from team');
  phone.setState({ networkMode: 'airplane' });
  await pressButton('Remove');
  await findText(/Not sent yet/);

  await pressButton('Back');

  expect(await findText('Leave without sending?')).toBeVisible();
});

test('a worker has no Team or Sites tab', async () => {
  await signInOnPhone(yard, await yard.addWorker('Ana'));

  expect(screen.queryByLabelText('Team')).toBeNull();
  expect(screen.queryByLabelText('Sites')).toBeNull();
});
