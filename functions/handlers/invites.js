import chunk from 'lodash-es/chunk.js';
import uniq from 'lodash-es/uniq.js';

import { isValidEmail, normalizeEmail } from '../domain/emailList.js';
import { MAX_MEMBERS_PER_ORGANIZATION, MINUTE_MS } from '../domain/limits.js';
import {
  answerInviteSchema,
  inviteMembersSchema,
  inviteRequestSchema,
} from '../domain/schemas/memberSchemas.js';
import { Refusal } from '../refusal.js';
import { runTransaction } from '../store/context.js';
import { countDocuments, readDocument, readQuery } from '../store/documents.js';
import { getInviteId, reserveMailQuota, sendInviteMails } from '../store/invites.js';
import {
  addCallerMembership,
  isActiveMembership,
  queryTeam,
  readActiveMembership,
} from '../store/memberships.js';
import { getVerifiedEmail, readCallerName } from '../store/profiles.js';

const MAX_VALUES_PER_IN_FILTER = 30;

// A second resend this soon after the first is taken for a retry of it.
const RESEND_INTERVAL_MS = MINUTE_MS;

const readInvite = async (context, membershipId) => {
  const invite = await readDocument(context, context.organization.memberships.doc(membershipId));
  return invite?.status === 'invited' ? invite : null;
};

const readMembershipsByEmail = async (context, emails) => {
  const batches = await Promise.all(
    chunk(emails, MAX_VALUES_PER_IN_FILTER).map(batch =>
      readQuery(context, context.organization.memberships.where('invitedEmail', 'in', batch)),
    ),
  );
  return new Map(batches.flat().map(membership => [membership.invitedEmail, membership]));
};

const createInvites = async (context, { requestId, emails, role }) => {
  const { membership, organization, transaction } = context;
  const [storedMemberships, teamSize] = await Promise.all([
    readMembershipsByEmail(context, emails),
    countDocuments(context, queryTeam(context)),
  ]);
  const newEmails = emails.filter(email => !storedMemberships.has(email));
  if (teamSize + newEmails.length > MAX_MEMBERS_PER_ORGANIZATION) {
    throw new Refusal('memberLimitReached');
  }
  await reserveMailQuota(context, newEmails.length);

  const newInvites = newEmails.map(email => ({
    id: getInviteId(email),
    orgId: organization.id,
    userId: null,
    displayName: null,
    invitedEmail: email,
    invitedByName: membership.displayName,
    role,
    status: 'invited',
    requestId,
    isMailSent: false,
    resentAt: null,
  }));
  for (const { id, ...fields } of newInvites) {
    transaction.create(organization.memberships.doc(id), fields);
  }
  return { newInvites, storedMemberships };
};

const inviteMembers = async (context, { requestId, emails, role }) => {
  const uniqueEmails = uniq(emails.map(normalizeEmail));
  const { newInvites, storedMemberships } = await runTransaction(context, scope =>
    createInvites(scope, { requestId, emails: uniqueEmails.filter(isValidEmail), role }),
  );
  const sentInvites = await sendInviteMails(context, newInvites);
  const sentEmails = new Set(sentInvites.map(({ invitedEmail }) => invitedEmail));

  const getStatus = email => {
    const stored = storedMemberships.get(email);
    if (!isValidEmail(email)) {
      return 'invalid';
    }
    if (isActiveMembership(stored)) {
      return 'alreadyMember';
    }
    // A retry reports the outcome of its first run.
    if (stored && stored.requestId !== requestId) {
      return 'alreadyInvited';
    }
    return stored?.isMailSent || sentEmails.has(email) ? 'invited' : 'mailFailed';
  };
  return { results: uniqueEmails.map(email => ({ email, status: getStatus(email) })) };
};

const resendInvite = async (context, { membershipId }) => {
  const invite = await readInvite(context, membershipId);
  if (!invite) {
    throw new Refusal('inviteNotFound');
  }
  if (invite.resentAt !== null && context.now < invite.resentAt + RESEND_INTERVAL_MS) {
    return { isMailSent: true };
  }
  await runTransaction(context, scope => reserveMailQuota(scope, 1));
  const isMailSent = (await sendInviteMails(context, [invite])).length > 0;
  if (isMailSent) {
    await context.organization.memberships.doc(membershipId).update({ resentAt: context.now });
  }
  return { isMailSent };
};

const cancelInvite = async (context, { membershipId }) => {
  if (await readInvite(context, membershipId)) {
    context.transaction.delete(context.organization.memberships.doc(membershipId));
  }
};

const answerInvite = async (context, { isAccepted }) => {
  const email = getVerifiedEmail(context);
  const [invite, membership, displayName] = await Promise.all([
    email && readInvite(context, getInviteId(email)),
    readActiveMembership(context, context.caller.uid),
    readCallerName(context),
  ]);
  if (isAccepted && !membership) {
    if (!invite) {
      throw new Refusal('inviteNotFound');
    }
    addCallerMembership(context, { role: invite.role, displayName, email });
  }
  if (invite) {
    context.transaction.delete(context.organization.memberships.doc(invite.id));
  }
};

const inviteCallables = {
  inviteMembers: {
    handler: inviteMembers,
    schema: inviteMembersSchema,
    access: 'manager',
    options: { timeoutSeconds: 300 },
  },
  resendInvite: { handler: resendInvite, schema: inviteRequestSchema, access: 'manager' },
  cancelInvite: {
    handler: cancelInvite,
    schema: inviteRequestSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
  answerInvite: {
    handler: answerInvite,
    schema: answerInviteSchema,
    access: 'signedIn',
    transaction: 'readWrite',
  },
};

export { inviteCallables };
