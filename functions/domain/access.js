import { getOffSiteReason } from './geography.js';
import { DAY_MS } from './limits.js';
import { getScheduleIntervals, mergeIntervals } from './schedule.js';

// Over two weeks, because daylight saving can skip one occurrence of a weekly window.
const RECURRING_LOOKAHEAD_MS = 15 * DAY_MS;

/** The unrevoked `permissions` that name `lockId`. */
const filterLockPermissions = (permissions, lockId) =>
  permissions.filter(permission => !permission.revokedAt && permission.lockIds.includes(lockId));

const getDenialReason = ({ permissions, lockId, site, now, position }) => {
  const lockPermissions = filterLockPermissions(permissions, lockId);
  if (lockPermissions.length === 0) {
    return 'noPermission';
  }
  const currentPermissions = lockPermissions.filter(
    permission => getScheduleIntervals(permission, site.timeZone, now, now + 1).length > 0,
  );
  if (currentPermissions.length === 0) {
    return 'outsideSchedule';
  }
  const isPositionNeeded = currentPermissions.every(({ type }) => type === 'geofenced');
  return isPositionNeeded ? getOffSiteReason(position, site) : null;
};

/**
 * Decides, on the phone and on the server, whether a member may unlock `lockId` at `now`.
 * With `position` null, the reason 'locationNeeded' means that only a fix can settle it.
 */
const evaluateAccess = ({ role, permissions, lockId, site, now, position }) => {
  const reason =
    role === 'manager' ? null : getDenialReason({ permissions, lockId, site, now, position });
  return { allowed: reason === null, reason };
};

/** The merged [start, end) intervals within [from, to) in which the time rules allow `lockId`. */
const getAccessIntervals = ({ role, permissions, lockId, site, from, to }) => {
  if (role === 'manager') {
    return [[from, to]];
  }
  return mergeIntervals(
    filterLockPermissions(permissions, lockId).flatMap(permission =>
      getScheduleIntervals(permission, site.timeZone, from, to),
    ),
  );
};

/** Whether the time rules allow `lockId` at `now`, wherever the member is. */
const hasScheduledAccess = ({ role, permissions, lockId, site, now }) =>
  getAccessIntervals({ role, permissions, lockId, site, from: now, to: now + 1 }).length > 0;

/** The first time after `now` at which access to `lockId` begins, or null if it never does. */
const findNextAccessTime = ({ role, permissions, lockId, site, now }) => {
  if (role === 'manager') {
    return null;
  }
  const intervals = filterLockPermissions(permissions, lockId).flatMap(permission => {
    const to = permission.type === 'recurring' ? now + RECURRING_LOOKAHEAD_MS : Infinity;
    return getScheduleIntervals(permission, site.timeZone, now, to);
  });
  return mergeIntervals(intervals).find(([start]) => start > now)?.[0] ?? null;
};

export { evaluateAccess, findNextAccessTime, getAccessIntervals, hasScheduledAccess };
