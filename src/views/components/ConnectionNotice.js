import { useDispatch, useSelector } from 'react-redux';

import { signIn } from '../../redux/actions/sessionActions.js';
import { refreshSnapshot } from '../../redux/actions/snapshotActions.js';
import { getAccessExpiry, getStaleReason } from '../../redux/selectors/accessSelectors.js';
import {
  selectIsServerReachable,
  selectIsSignInNeeded,
} from '../../redux/selectors/sessionSelectors.js';
import { useCurrentTime } from '../hooks/useCurrentTime.js';
import { useTask } from '../hooks/useTask.js';
import { getErrorMessage } from '../text/errorMessages.js';
import { describeOfflineAccess } from '../text/syncText.js';
import Notice from './Notice.js';

/** The strip under a header that says why data may be out of date, and how long access lasts. */
const ConnectionNotice = () => {
  const dispatch = useDispatch();
  const now = useCurrentTime();
  const staleReason = useSelector(state => getStaleReason(state.snapshot, now));
  const accessExpiry = useSelector(state => getAccessExpiry(state.snapshot));
  const isServerReachable = useSelector(selectIsServerReachable);
  const isSignInNeeded = useSelector(selectIsSignInNeeded);
  const recovery = useTask(() => dispatch(isSignInNeeded ? signIn() : refreshSnapshot()));
  const action = { isBusy: recovery.isRunning, onPress: recovery.run };
  const accessText = staleReason
    ? getErrorMessage({ reason: staleReason })
    : describeOfflineAccess(accessExpiry);

  if (isSignInNeeded) {
    const cause = getErrorMessage(recovery.error ?? { reason: 'signInNeeded' });
    return (
      <Notice
        icon="account-alert"
        tone="unlocked"
        message={`${cause} ${accessText}`}
        action={{ ...action, label: 'Sign in' }}
        isStrip
      />
    );
  }
  if (staleReason) {
    return (
      <Notice
        icon="clock-alert"
        tone="error"
        message={recovery.error ? `${accessText} ${getErrorMessage(recovery.error)}` : accessText}
        action={{ ...action, label: 'Refresh' }}
        isStrip
      />
    );
  }
  return isServerReachable ? null : (
    <Notice icon="wifi-off" tone="unlocked" message={`No signal. ${accessText}`} isStrip />
  );
};

export default ConnectionNotice;
