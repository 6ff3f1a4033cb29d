import partition from 'lodash-es/partition.js';
import sortBy from 'lodash-es/sortBy.js';

import { DAY_MS } from '../../../functions/domain/limits.js';
import { LOW_BATTERY_PERCENT } from '../../../functions/domain/lockHealth.js';
import { isOpen } from './lockSelectors.js';

const MAX_UNSEEN_MS = 7 * DAY_MS;

const hasLowBattery = lock => lock.battery !== null && lock.battery < LOW_BATTERY_PERCENT;

/** What a manager should look into. `members` is undefined until the team has loaded. */
const listLockProblems = (lock, { members, now }) => {
  const isHolderRemoved =
    lock.holderUserId !== null && members?.every(({ userId }) => userId !== lock.holderUserId);
  return [
    isHolderRemoved && 'holderRemoved',
    lock.hasPendingRevocation && 'revocationPending',
    hasLowBattery(lock) && 'lowBattery',
    now - lock.lastSeenAt >= MAX_UNSEEN_MS && 'unseen',
  ].filter(Boolean);
};

/** Splits `locks` into the open ones (longest open first), those with problems, and the rest. */
const partitionLocksByStatus = (locks, context) => {
  const entries = locks.map(lock => ({ ...lock, problems: listLockProblems(lock, context) }));
  const [openLocks, closedLocks] = partition(entries, isOpen);
  const [problemLocks, healthyLocks] = partition(closedLocks, lock => lock.problems.length > 0);
  return { openLocks: sortBy(openLocks, 'stateChangedAt'), problemLocks, healthyLocks };
};

export { hasLowBattery, partitionLocksByStatus };
