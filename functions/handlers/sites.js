import { findTimeZone } from '../adapters/timeZoneLookup.js';
import { MAX_SITES_PER_ORGANIZATION } from '../domain/limits.js';
import { saveSiteSchema, siteRequestSchema } from '../domain/schemas/siteSchemas.js';
import { Refusal } from '../refusal.js';
import { countDocuments, readDocument, readQuery, requireDocument } from '../store/documents.js';
import { getLeftOpenAlertTime, queryUnretiredLocks, updateLock } from '../store/locks.js';
import { querySites } from '../store/sites.js';

const querySiteLocks = (context, siteId) =>
  queryUnretiredLocks(context).where('siteId', '==', siteId);

const saveSite = async (context, { siteId, ...fields }) => {
  const site = { ...fields, timeZone: await findTimeZone(fields), deletedAt: null };
  const ref = context.organization.sites.doc(siteId);
  const storedSite = await readDocument(context, ref);
  if (storedSite?.deletedAt) {
    throw new Refusal('siteNotFound');
  }
  if (storedSite) {
    const openLockQuery = querySiteLocks(context, siteId).where('state', '==', 'unlocked');
    for (const lock of await readQuery(context, openLockQuery)) {
      updateLock(context, lock.id, { leftOpenAlertAt: getLeftOpenAlertTime(lock, site) });
    }
  } else if ((await countDocuments(context, querySites(context))) >= MAX_SITES_PER_ORGANIZATION) {
    throw new Refusal('siteLimitReached');
  }
  context.transaction.set(ref, site);
};

const deleteSite = async (context, { siteId }) => {
  const ref = context.organization.sites.doc(siteId);
  const site = await requireDocument(context, ref, 'siteNotFound');
  if ((await countDocuments(context, querySiteLocks(context, siteId))) > 0) {
    throw new Refusal('siteHasLocks');
  }
  context.transaction.update(ref, { deletedAt: site.deletedAt ?? context.now });
};

const siteCallables = {
  saveSite: {
    handler: saveSite,
    schema: saveSiteSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
  deleteSite: {
    handler: deleteSite,
    schema: siteRequestSchema,
    access: 'manager',
    transaction: 'readWrite',
  },
};

export { siteCallables };
