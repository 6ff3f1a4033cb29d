import sortBy from 'lodash-es/sortBy.js';

import { organizationRequestSchema } from '../domain/schemas/fields.js';
import { changeMemberRoleSchema, memberRequestSchema } from '../domain/schemas/memberSchemas.js';
import { Refusal } from '../refusal.js';
import { presentMember } from '../responses.js';
import { applyDemotion } from '../store/accessLoss.js';
import { readQuery, requireDocument } from '../store/documents.js';
import { endMembership } from '../store/memberRemoval.js';
import {
  isActiveMembership,
  queryTeam,
  readManagerIds,
  requireActiveMembership,
  updateMembership,
} from '../store/memberships.js';

const listMembers = async context => {
  const members = (await readQuery(context, queryTeam(context))).map(presentMember);
  return { members: sortBy(members, member => (member.displayName ?? member.email).toLowerCase()) };
};

const changeMemberRole = async (context, { userId, role }) => {
  const member = await requireActiveMembership(context, userId);
  if (member.role === role) {
    return;
  }
  if (member.role === 'manager') {
    if ((await readManagerIds(context)).length === 1) {
      throw new Refusal('lastManager');
    }
    await applyDemotion(context, userId, role);
  }
  updateMembership(context, member, { role, roleAssignedAt: context.now });
};

/** Succeeds for a membership that has already ended, so that a retry is not refused. */
const endMembershipOnce = async (context, userId, missingReason) => {
  const ref = context.organization.memberships.doc(userId);
  const membership = await requireDocument(context, ref, missingReason);
  if (isActiveMembership(membership)) {
    await endMembership(context, membership);
  }
};

const removeMember = (context, { userId }) => endMembershipOnce(context, userId, 'memberNotFound');

const leaveOrganization = context => endMembershipOnce(context, context.caller.uid, 'notMember');

const memberCallables = {
  listMembers: { handler: listMembers, schema: organizationRequestSchema, access: 'manager' },
  changeMemberRole: {
    handler: changeMemberRole,
    schema: changeMemberRoleSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
  removeMember: {
    handler: removeMember,
    schema: memberRequestSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
  leaveOrganization: {
    handler: leaveOrganization,
    schema: organizationRequestSchema,
    access: 'signedIn',
    transaction: 'readWrite',
  },
};

export { memberCallables };
