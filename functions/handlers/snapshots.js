import unionBy from 'lodash-es/unionBy.js';

import { getAccessIntervals } from '../domain/access.js';
import { OFFLINE_ACCESS_MS } from '../domain/limits.js';
import { isInService } from '../domain/lockService.js';
import { organizationRequestSchema } from '../domain/schemas/fields.js';
import { issueCredential } from '../protocol/credential.js';
import { presentLock, presentPermission, presentSite, presentTransfer } from '../responses.js';
import { readDocument, readDocuments, readQuery } from '../store/documents.js';
import { readAssignedCodes, readGrantedLocks, readRecentPermissions } from '../store/grants.js';
import { encryptPendingConfig, getLiveCodes, hasPendingRevocation } from '../store/lockConfig.js';
import { readLockKeys } from '../store/lockKeys.js';
import { queryPairedLocks, readHeldLocks } from '../store/locks.js';
import { querySites } from '../store/sites.js';
import { isOverdue, readUserTransfers } from '../store/transfers.js';

const MAX_CREDENTIAL_NAME_LENGTH = 40;

const readManagerScope = async context => {
  const [locks, sites] = await Promise.all([
    readQuery(context, queryPairedLocks(context)),
    readQuery(context, querySites(context)),
  ]);
  return { locks, sites };
};

const readWorkerScope = async (context, permissions) => {
  const { caller, organization } = context;
  const [codes, heldLocks] = await Promise.all([
    readAssignedCodes(context, caller.uid),
    readHeldLocks(context, caller.uid),
  ]);
  const grantedLocks = await readGrantedLocks(context, permissions, codes);
  const locks = unionBy(grantedLocks, heldLocks, 'id').filter(isInService);
  const siteIds = locks.map(({ siteId }) => siteId);
  return { locks, sites: await readDocuments(context, organization.sites, siteIds) };
};

const issueLockCredential = ({ membership, now }, { lock, lockKey, site, permissions }) => {
  const { userId, displayName, role } = membership;
  const expiresAt = now + OFFLINE_ACCESS_MS;
  return issueCredential(lockKey, {
    userId,
    userName: [...displayName].slice(0, MAX_CREDENTIAL_NAME_LENGTH).join(''),
    isManager: role === 'manager',
    configVersion: lock.configVersion,
    issuedAt: now,
    expiresAt,
    accessIntervals: getAccessIntervals({
      role,
      permissions,
      lockId: lock.id,
      site,
      from: now,
      to: expiresAt,
    }),
  });
};

/**
 * Everything that a phone needs to work offline. Role, permissions and config versions come from
 * one transaction, so a credential cannot pair revoked access with the version that revoked it.
 */
const getSnapshot = async context => {
  const { caller, membership, now, organization } = context;
  const [{ name: organizationName }, permissions, transfers] = await Promise.all([
    readDocument(context, organization.ref),
    readRecentPermissions(context, caller.uid),
    readUserTransfers(context, caller.uid),
  ]);
  const { locks, sites } =
    membership.role === 'manager'
      ? await readManagerScope(context)
      : await readWorkerScope(context, permissions);
  const lockIds = locks.map(({ id }) => id);
  const lockKeys = await readLockKeys(context, lockIds);
  const sitesById = new Map(sites.map(site => [site.id, site]));

  const getCredential = lock =>
    issueLockCredential(context, {
      lock,
      lockKey: lockKeys.get(lock.id),
      site: sitesById.get(lock.siteId),
      permissions,
    });

  return {
    orgId: organization.id,
    organizationName,
    role: membership.role,
    serverTime: now,
    sites: sites.map(presentSite),
    locks: locks.map(lock => ({
      ...presentLock(lock),
      pendingConfig: encryptPendingConfig(lock, lockKeys.get(lock.id), now),
      hasPendingRevocation: hasPendingRevocation(lock, now),
      hasAssignedCode: getLiveCodes(lock, now).some(code => code.assignedUserId === caller.uid),
    })),
    permissions: permissions.map(presentPermission),
    credentials: Object.fromEntries(locks.map(lock => [lock.id, getCredential(lock)])),
    transfers: transfers.filter(transfer => !isOverdue(transfer, now)).map(presentTransfer),
  };
};

const snapshotCallables = {
  getSnapshot: {
    handler: getSnapshot,
    schema: organizationRequestSchema,
    access: 'member',
    transaction: 'readOnly',
    options: { memory: '1GiB', concurrency: 20, maxInstances: 30 },
  },
};

export { snapshotCallables };
