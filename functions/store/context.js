/*
 * Server code passes one `context` object down. It holds the services, the request's time `now`
 * and, where they apply, `caller`, `membership`, `organization` and `transaction`.
 */

const createContext = services => ({ ...services, now: services.clock.getNow() });

/** Adds the collections of `orgId`. An id looked up in them cannot reach another organization. */
const scopeToOrganization = (context, orgId) => {
  const ref = context.firestore.collection('organizations').doc(orgId);
  const organization = {
    id: orgId,
    ref,
    codes: ref.collection('codes'),
    events: ref.collection('events'),
    evidence: ref.collection('evidence'),
    lockKeys: ref.collection('lockKeys'),
    locks: ref.collection('locks'),
    mailQuotas: ref.collection('mailQuotas'),
    memberships: ref.collection('memberships'),
    permissions: ref.collection('permissions'),
    revocations: ref.collection('revocations'),
    sites: ref.collection('sites'),
    transfers: ref.collection('transfers'),
  };
  return { ...context, organization };
};

/** Calls `operation` with a context that has a `transaction`. It must read before it writes. */
const runTransaction = (context, operation, options) =>
  context.firestore.runTransaction(transaction => operation({ ...context, transaction }), options);

/** A context for reads that need no isolation. They lock nothing and may follow a write. */
const omitTransaction = context => ({ ...context, transaction: null });

export { createContext, omitTransaction, runTransaction, scopeToOrganization };
