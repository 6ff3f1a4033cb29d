import { useSelector } from 'react-redux';

import { getAccessExpiry, getStaleReason } from '../../redux/selectors/accessSelectors.js';
import { selectIsServerReachable } from '../../redux/selectors/sessionSelectors.js';
import { describeOfflineAccess } from '../text/syncText.js';
import AppText from './AppText.js';

/** The quiet form of ConnectionNotice, for when nothing is wrong. */
const OfflineAccessNote = ({ now }) => {
  const snapshot = useSelector(state => state.snapshot);
  const isServerReachable = useSelector(selectIsServerReachable);
  return isServerReachable && !getStaleReason(snapshot, now) ? (
    <AppText variant="caption" isCentered>
      {describeOfflineAccess(getAccessExpiry(snapshot))}
    </AppText>
  ) : null;
};

export default OfflineAccessNote;
