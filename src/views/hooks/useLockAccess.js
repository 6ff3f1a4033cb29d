import { useSelector } from 'react-redux';

import { findNextAccessTime } from '../../../functions/domain/access.js';
import { evaluateCachedAccess, getAccessInput } from '../../redux/selectors/accessSelectors.js';

/** Whether the user may unlock `lock` at `now`, for display. The unlock flow decides again. */
const useLockAccess = (lock, now) => {
  const snapshot = useSelector(state => state.snapshot);
  const position = useSelector(state => state.position.position);
  const decisionWithoutPosition = evaluateCachedAccess({ snapshot, lock, now, position: null });
  const isGeofenced = decisionWithoutPosition.reason === 'locationNeeded';
  const { reason } = isGeofenced
    ? evaluateCachedAccess({ snapshot, lock, now, position })
    : decisionWithoutPosition;

  return {
    isGeofenced,
    // A fix that is missing or coarse so far blocks nothing: the tap takes a new one.
    blockingReason: isGeofenced && reason !== 'outsideSiteArea' ? null : reason,
    nextAccessTime:
      reason === 'outsideSchedule' ? findNextAccessTime(getAccessInput(snapshot, lock, now)) : null,
  };
};

export { useLockAccess };
