import * as logger from 'firebase-functions/logger';
import chunk from 'lodash-es/chunk.js';
import moment from 'moment';

import { MAX_INVITE_MAILS_PER_DAY } from '../domain/limits.js';
import { composeInviteMail } from '../messages/inviteMail.js';
import { Refusal } from '../refusal.js';
import { deriveId, readDocument, readQuery } from './documents.js';
import { getVerifiedEmail } from './profiles.js';

const CONCURRENT_MAIL_COUNT = 10;

const getInviteId = email => `invite_${deriveId(email)}`;

/** The pending invites to the caller's verified address, in every organization. */
const readCallerInvites = async context => {
  const email = getVerifiedEmail(context);
  if (!email) {
    return [];
  }
  return readQuery(
    context,
    context.firestore
      .collectionGroup('memberships')
      .where('invitedEmail', '==', email)
      .where('status', '==', 'invited'),
  );
};

/** Counts `mailCount` messages against the organization's limit for the current UTC day. */
const reserveMailQuota = async (context, mailCount) => {
  const { now, organization, transaction } = context;
  const ref = organization.mailQuotas.doc(moment.utc(now).format('YYYY-MM-DD'));
  const quota = await readDocument(context, ref);
  const usedCount = (quota?.usedCount ?? 0) + mailCount;
  if (usedCount > MAX_INVITE_MAILS_PER_DAY) {
    throw new Refusal('inviteMailLimitReached');
  }
  transaction.set(ref, { usedCount });
};

const sendInviteMail = async ({ mailer, organization }, invite, organizationName) => {
  try {
    await mailer.sendMail(composeInviteMail(invite, organizationName));
    await organization.memberships.doc(invite.id).update({ isMailSent: true });
    return true;
  } catch ({ code, responseCode }) {
    // The error's message is left out because it can quote the address or the SMTP URL.
    logger.warn('Invite mail failed', { orgId: organization.id, code, responseCode });
    return false;
  }
};

/** Mails `invites` and returns those that the mail server accepted. */
const sendInviteMails = async (context, invites) => {
  const { name } = await readDocument(context, context.organization.ref);
  const sentInvites = [];
  for (const batch of chunk(invites, CONCURRENT_MAIL_COUNT)) {
    const results = await Promise.all(batch.map(invite => sendInviteMail(context, invite, name)));
    // When a whole batch fails the server is down, and more timeouts would outlast the request.
    if (!results.includes(true)) {
      break;
    }
    sentInvites.push(...batch.filter((_invite, index) => results[index]));
  }
  return sentInvites;
};

export { getInviteId, readCallerInvites, reserveMailQuota, sendInviteMails };
