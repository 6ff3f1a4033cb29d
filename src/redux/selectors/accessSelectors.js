import { evaluateAccess } from '../../../functions/domain/access.js';
import { OFFLINE_ACCESS_MS } from '../../../functions/domain/limits.js';

const getAccessExpiry = snapshot => snapshot.serverTime + OFFLINE_ACCESS_MS;

/** The reason why `snapshot` allows no unlocking until it is refreshed, or null. */
const getStaleReason = (snapshot, now) => {
  if (snapshot.clockState.isSetBack) {
    return 'clockChanged';
  }
  return now >= getAccessExpiry(snapshot) ? 'accessStale' : null;
};

/** The arguments that the access rules take for `lock`. */
const getAccessInput = (snapshot, lock, now) => ({
  role: snapshot.role,
  permissions: snapshot.permissions,
  lockId: lock.id,
  site: snapshot.sitesById[lock.siteId],
  now,
});

/** `evaluateAccess`, limited by how long the phone may trust `snapshot`. */
const evaluateCachedAccess = ({ snapshot, lock, now, position }) => {
  const staleReason = getStaleReason(snapshot, now);
  return staleReason
    ? { allowed: false, reason: staleReason }
    : evaluateAccess({ ...getAccessInput(snapshot, lock, now), position });
};

export { evaluateCachedAccess, getAccessExpiry, getAccessInput, getStaleReason };
