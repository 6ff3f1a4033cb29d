import { z } from 'zod';

import { MAX_INVITES_PER_CALL, MAX_TEXT_LENGTH } from '../limits.js';
import { clientIdSchema, idSchema, organizationRequestSchema, roleSchema } from './fields.js';

const memberRequestSchema = organizationRequestSchema.extend({ userId: idSchema });

const changeMemberRoleSchema = memberRequestSchema.extend({ role: roleSchema });

// Addresses are validated one by one in the handler, so that each gets its own result.
const inviteMembersSchema = organizationRequestSchema.extend({
  requestId: clientIdSchema,
  emails: z
    .array(z.string().max(MAX_TEXT_LENGTH, 'One of the addresses is too long.'))
    .min(1, 'Enter at least one email address.')
    .max(MAX_INVITES_PER_CALL, `Invite up to ${MAX_INVITES_PER_CALL} people at a time.`),
  role: roleSchema,
});

const inviteRequestSchema = organizationRequestSchema.extend({ membershipId: idSchema });

const answerInviteSchema = organizationRequestSchema.extend({ isAccepted: z.boolean() });

export {
  answerInviteSchema,
  changeMemberRoleSchema,
  inviteMembersSchema,
  inviteRequestSchema,
  memberRequestSchema,
};
