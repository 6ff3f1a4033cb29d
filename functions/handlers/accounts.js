import sortBy from 'lodash-es/sortBy.js';

import { createOrganizationSchema, emptyRequestSchema } from '../domain/schemas/accountSchemas.js';
import { Refusal } from '../refusal.js';
import { runTransaction, scopeToOrganization } from '../store/context.js';
import { readDocument, readDocumentMap } from '../store/documents.js';
import { readCallerInvites } from '../store/invites.js';
import { endMembership, requireRemainingManagers } from '../store/memberRemoval.js';
import {
  addCallerMembership,
  readActiveMembership,
  readUserMemberships,
} from '../store/memberships.js';
import { getProfileRef, getVerifiedEmail, readCallerName } from '../store/profiles.js';

const getAccount = async context => {
  const [memberships, invites] = await Promise.all([
    readUserMemberships(context, context.caller.uid),
    readCallerInvites(context),
  ]);
  const organizations = await readDocumentMap(
    context,
    context.firestore.collection('organizations'),
    [...memberships, ...invites].map(({ orgId }) => orgId),
  );
  const getName = orgId => organizations.get(orgId).name;
  return {
    organizations: sortBy(
      memberships.map(({ orgId, role }) => ({ id: orgId, name: getName(orgId), role })),
      'name',
    ),
    invites: invites.map(({ orgId, role, invitedByName }) => ({
      orgId,
      organizationName: getName(orgId),
      role,
      invitedByName,
    })),
  };
};

const createOrganization = async (context, { name }) => {
  const { caller, now, organization, transaction } = context;
  const [storedOrganization, displayName] = await Promise.all([
    readDocument(context, organization.ref),
    readCallerName(context),
  ]);
  if (storedOrganization?.createdBy === caller.uid) {
    return;
  }
  if (storedOrganization) {
    throw new Refusal('idInUse');
  }
  transaction.create(organization.ref, { name, createdAt: now, createdBy: caller.uid });
  addCallerMembership(context, { role: 'manager', displayName, email: getVerifiedEmail(context) });
};

const endCallerMembership = async context => {
  const membership = await readActiveMembership(context, context.caller.uid);
  if (membership) {
    await endMembership(context, membership);
  }
};

const deleteSignIn = async ({ auth, caller }) => {
  try {
    await auth.deleteUser(caller.uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
};

/** The sign-in goes last, so that the user can repeat a deletion that was interrupted. */
const deleteAccount = async context => {
  const userId = context.caller.uid;
  const memberships = await readUserMemberships(context, userId);
  const scopes = memberships.map(({ orgId }) => scopeToOrganization(context, orgId));

  // Checked for all organizations first, so that a refusal leaves every membership in place.
  await Promise.all(scopes.map(scope => requireRemainingManagers(scope, userId)));
  for (const scope of scopes) {
    await runTransaction(scope, endCallerMembership);
  }
  for (const { id, orgId } of await readCallerInvites(context)) {
    await scopeToOrganization(context, orgId).organization.memberships.doc(id).delete();
  }
  await context.firestore.recursiveDelete(getProfileRef(context, userId));
  await deleteSignIn(context);
};

const accountCallables = {
  getAccount: { handler: getAccount, schema: emptyRequestSchema, access: 'signedIn' },
  createOrganization: {
    handler: createOrganization,
    schema: createOrganizationSchema,
    access: 'signedIn',
    transaction: 'readWrite',
  },
  deleteAccount: { handler: deleteAccount, schema: emptyRequestSchema, access: 'signedIn' },
};

export { accountCallables };
