import { randomUUID } from 'node:crypto';

import times from 'lodash-es/times.js';

import { DAY_MS } from '../../functions/domain/limits.js';
import { createTestOrganization } from '../../mocks/server/testOrganization.js';
import { setUpTestServer } from '../../mocks/server/testServer.js';
import { expectRefusal } from '../../mocks/server/testUser.js';

const server = setUpTestServer();
let organization, manager, invitee;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ manager } = organization);
  invitee = organization.createUser('Ivan');
});

const listInvites = async () =>
  (await organization.listMembers()).filter(({ status }) => status === 'invited');

const acceptInvite = user => user.callFunction('answerInvite', { isAccepted: true });

describe('inviting', () => {
  test('mails the address that the person must sign in with', async () => {
    await organization.inviteMembers([invitee.email]);

    expect(server.mailbox).toMatchObject([
      {
        recipients: [invitee.email],
        subject: 'Join North Yard on Yardkey',
        text: expect.stringContaining(invitee.email),
      },
    ]);
  });

  test('gives one result for each distinct address', async () => {
    await organization.inviteMembers([invitee.email]);
    const results = await organization.inviteMembers([
      'new@example.com',
      'NEW@example.com',
      invitee.email,
      manager.email,
      'no address',
      'bounce@example.com',
    ]);

    expect(results.map(({ status }) => status)).toEqual([
      'invited',
      'alreadyInvited',
      'alreadyMember',
      'invalid',
      'mailFailed',
    ]);
  });

  test('keeps an invite whose mail failed', async () => {
    await organization.inviteMembers(['bounce@example.com']);

    expect(await listInvites()).toMatchObject([{ email: 'bounce@example.com', isMailSent: false }]);
  });

  test('again with the same request id gives the same result and no second mail', async () => {
    const requestId = randomUUID();
    const results = await organization.inviteMembers([invitee.email], { requestId });

    expect(await organization.inviteMembers([invitee.email], { requestId })).toEqual(results);
    expect(server.mailbox).toHaveLength(1);
  });

  test('keeps markup and line breaks in a name as text', async () => {
    const orgId = randomUUID();
    await manager.callFunction('createOrganization', {
      orgId,
      name: '<b>Müller</b>\r\nBcc: spy@example.com',
    });
    await organization.inviteMembers([invitee.email], { orgId });

    expect(server.mailbox).toMatchObject([
      {
        recipients: [invitee.email],
        subject: 'Join <b>Müller</b> Bcc: spy@example.com on Yardkey',
        text: expect.stringContaining('<b>Müller</b>'),
      },
    ]);
  });

  test('handles a crew of 200 in one call', async () => {
    await organization.inviteMembers(times(200, index => `crew${index}@example.com`));

    expect(server.mailbox).toHaveLength(200);
  });

  test("is refused past the day's mail limit, and works the next day", async () => {
    await organization.ref.collection('mailQuotas').doc('2027-01-12').set({ usedCount: 499 });
    await organization.inviteMembers(['last@example.com']);
    await expectRefusal(organization.inviteMembers([invitee.email]), 'inviteMailLimitReached');
    server.clock.advanceTime(DAY_MS);

    expect(await organization.inviteMembers([invitee.email])).toMatchObject([
      { status: 'invited' },
    ]);
  });
});

test('an invite is found whatever the case and spaces of the address', async () => {
  await organization.inviteMembers([' Crew.Lead@Example.com '], { role: 'visitor' });
  const crewLead = organization.createUser('Lee', { email: 'crew.lead@example.COM' });

  expect((await crewLead.callFunction('getAccount')).invites).toEqual([
    {
      orgId: organization.orgId,
      organizationName: 'North Yard',
      role: 'visitor',
      invitedByName: 'Maria',
    },
  ]);
});

describe('a pending invite', () => {
  let membershipId;

  beforeEach(async () => {
    await organization.inviteMembers([invitee.email]);
    [{ id: membershipId }] = await listInvites();
  });

  test('becomes one membership when it is accepted twice', async () => {
    await acceptInvite(invitee);
    await acceptInvite(invitee);

    expect(await invitee.callFunction('getAccount')).toEqual({
      organizations: [{ id: organization.orgId, name: 'North Yard', role: 'worker' }],
      invites: [],
    });
  });

  test('is gone once it is declined', async () => {
    await invitee.callFunction('answerInvite', { isAccepted: false });

    expect(await invitee.callFunction('getAccount')).toEqual({ organizations: [], invites: [] });
  });

  test('is closed to an account whose address is not verified', async () => {
    const impostor = organization.createUser('Ivan', {
      email: invitee.email,
      email_verified: false,
    });

    expect((await impostor.callFunction('getAccount')).invites).toEqual([]);
    await expectRefusal(acceptInvite(impostor), 'inviteNotFound');
  });

  test('cannot be accepted once it is canceled', async () => {
    await manager.callFunction('cancelInvite', { membershipId });

    await expectRefusal(acceptInvite(invitee), 'inviteNotFound');
  });

  test('is mailed once more when a resend is retried', async () => {
    await manager.callFunction('resendInvite', { membershipId });

    expect(await manager.callFunction('resendInvite', { membershipId })).toEqual({
      isMailSent: true,
    });
    expect(server.mailbox).toHaveLength(2);
  });
});

test('canceling an invite never removes an active member', async () => {
  await manager.callFunction('cancelInvite', { membershipId: manager.userId });

  expect(await organization.listMembers()).toMatchObject([{ displayName: 'Maria' }]);
});

test('a removed member can be invited back, without their old permissions', async () => {
  const alice = await organization.addPermittedWorker('Alice');
  await manager.callFunction('removeMember', { userId: alice.userId });
  await organization.inviteMembers([alice.email]);
  await acceptInvite(alice);

  expect(await alice.callFunction('getSnapshot')).toMatchObject({ role: 'worker', locks: [] });
});
