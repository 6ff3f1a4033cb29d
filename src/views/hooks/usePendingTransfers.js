import { useSelector } from 'react-redux';

import { selectUserId } from '../../redux/selectors/sessionSelectors.js';
import { useCurrentTime } from './useCurrentTime.js';

const COUNTDOWN_RESOLUTION_MS = 1000;

/** The user's open requests. The phone knows of an expiry, or of its own locking, before the server. */
const usePendingTransfers = () => {
  const userId = useSelector(selectUserId);
  const transfers = useSelector(state => state.snapshot.transfers);
  const locksById = useSelector(state => state.locks);
  const now = useCurrentTime(transfers.length > 0 ? COUNTDOWN_RESOLUTION_MS : undefined);
  return transfers.filter(
    ({ expiresAt, lockId, toUserId }) =>
      expiresAt > now && (toUserId === userId || locksById[lockId]?.holderUserId === userId),
  );
};

export { usePendingTransfers };
