/*
 * Server code passes one `context` object down. It holds the services, the request's time `now`
 * and, where they apply, `caller`, `membership`, `organization` and `transaction`.
 */

const ORGANIZATION_COLLECTIONS = [
  'codes',
  'events',
  'evidence',
  'lockKeys',
  'locks',
  'mailQuotas',
  'memberships',
  'permissions',
  'revocations',
  'sites',
  'transfers',
];

const createContext = services => ({ ...services, now: services.clock.getNow() });

/** Adds the collections of `orgId`. An id looked up in them cannot reach another organization. */
const scopeToOrganization = (context, orgId) => {
  const ref = context.firestore.collection('organizations').doc(orgId);
  const collections = ORGANIZATION_COLLECTIONS.map(name => [name, ref.collection(name)]);
  return { ...context, organization: { id: orgId, ref, ...Object.fromEntries(collections) } };
};

/** Calls `operation` with a context that has a `transaction`. It must read before it writes. */
const runTransaction = (context, operation, options) =>
  context.firestore.runTransaction(transaction => operation({ ...context, transaction }), options);

/** A context for reads that need no isolation. They lock nothing and may follow a write. */
const omitTransaction = context => ({ ...context, transaction: null });

export {
  createContext,
  omitTransaction,
  ORGANIZATION_COLLECTIONS,
  runTransaction,
  scopeToOrganization,
};
