import { FieldValue } from 'firebase-admin/firestore';

import { Refusal } from '../refusal.js';
import { readDocument, readQuery } from './documents.js';

// A membership's id is its user's id. An invite has no user yet and is keyed by its address.

const isActiveMembership = membership => membership?.status === 'active';

const readMembership = (context, userId) =>
  readDocument(context, context.organization.memberships.doc(userId));

const readActiveMembership = async (context, userId) => {
  const membership = await readMembership(context, userId);
  return isActiveMembership(membership) ? membership : null;
};

const requireActiveMembership = async (context, userId) => {
  const membership = await readActiveMembership(context, userId);
  if (!membership) {
    throw new Refusal('memberNotFound');
  }
  return membership;
};

/** Active members and pending invites. */
const queryTeam = ({ organization }) =>
  organization.memberships.where('status', 'in', ['active', 'invited']);

const queryActiveMembers = ({ organization }) =>
  organization.memberships.where('status', '==', 'active');

/** The organization's document lists its managers, so that notifying them all takes one read. */
const readManagerIds = async context => {
  const { managerIds } = await readDocument(context, context.organization.ref);
  return managerIds;
};

const addManagerId = ({ organization, transaction }, userId) => {
  transaction.update(organization.ref, { managerIds: FieldValue.arrayUnion(userId) });
};

const removeManagerId = ({ organization, transaction }, userId) => {
  transaction.update(organization.ref, { managerIds: FieldValue.arrayRemove(userId) });
};

const isActiveManager = membership =>
  isActiveMembership(membership) && membership.role === 'manager';

/** Changes the role or status of `membership`, and the organization's `managerIds` with it. */
const updateMembership = (context, membership, fields) => {
  context.transaction.update(context.organization.memberships.doc(membership.id), fields);
  if (isActiveManager({ ...membership, ...fields })) {
    addManagerId(context, membership.userId);
  } else if (isActiveManager(membership)) {
    removeManagerId(context, membership.userId);
  }
};

/** The active memberships of `userId` in every organization. */
const readUserMemberships = (context, userId) =>
  readQuery(
    context,
    context.firestore
      .collectionGroup('memberships')
      .where('userId', '==', userId)
      .where('status', '==', 'active'),
  );

/** Makes the caller an active member, replacing the membership of an earlier stay. */
const addCallerMembership = (context, { role, displayName, email }) => {
  const { caller, now, organization, transaction } = context;
  transaction.set(organization.memberships.doc(caller.uid), {
    orgId: organization.id,
    userId: caller.uid,
    displayName,
    invitedEmail: email,
    role,
    roleAssignedAt: now,
    status: 'active',
  });
  if (role === 'manager') {
    addManagerId(context, caller.uid);
  }
};

export {
  addCallerMembership,
  isActiveMembership,
  queryActiveMembers,
  queryTeam,
  readActiveMembership,
  readManagerIds,
  readMembership,
  readUserMemberships,
  requireActiveMembership,
  updateMembership,
};
