import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash-es/groupBy.js';

import { isInService } from '../../../functions/domain/lockService.js';

const selectLock = (state, lockId) => state.locks[lockId];

/** A lock that was reset by hand and paired again has two entries; the unnamed one is the new one. */
const selectLockBySerial = (state, serial) => {
  const locks = Object.values(state.locks).filter(lock => lock.serial === serial);
  return locks.find(lock => lock.name === null) ?? locks[0];
};

const isOpen = lock => lock.state === 'unlocked';

const selectLocksInService = createSelector([state => state.locks], locksById =>
  Object.values(locksById).filter(isInService),
);

const selectLocksBySiteId = createSelector([selectLocksInService], locks =>
  groupBy(locks, 'siteId'),
);

const selectLocksHeldBy = createSelector(
  [selectLocksInService, (_state, userId) => userId],
  (locks, userId) => locks.filter(lock => isOpen(lock) && lock.holderUserId === userId),
);

export {
  isOpen,
  selectLock,
  selectLockBySerial,
  selectLocksBySiteId,
  selectLocksHeldBy,
  selectLocksInService,
};
