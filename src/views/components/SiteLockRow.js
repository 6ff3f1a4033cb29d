import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash-es/upperFirst.js';
import { useSelector } from 'react-redux';

import { isOpen } from '../../redux/selectors/lockSelectors.js';
import { selectUserId } from '../../redux/selectors/sessionSelectors.js';
import { describeLockState, formatBattery, getHolderLabel, LOCK_STATES } from '../text/lockText.js';
import { joinDetails } from '../text/phrases.js';
import { formatDuration } from '../text/timeText.js';
import ListRow from './ListRow.js';

const describeProblems = (lock, now) => {
  const labelsByProblem = {
    holderRemoved: 'holder was removed from the team',
    revocationPending: 'revoked access not on the lock yet',
    lowBattery: `battery ${formatBattery(lock.battery).toLowerCase()}`,
    unseen: `not seen for ${formatDuration(now - lock.lastSeenAt)}`,
  };
  return lock.problems.map(problem => labelsByProblem[problem]);
};

/** A manager's view of one result of `partitionLocksByStatus`. */
const SiteLockRow = ({ lock, siteName, now }) => {
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const problems = describeProblems(lock, now);
  const { icon, tone } = LOCK_STATES[lock.state];

  const getDetails = () => {
    if (isOpen(lock)) {
      const duration = formatDuration(now - lock.stateChangedAt);
      return [getHolderLabel(lock, userId), `open ${duration}`, siteName, ...problems];
    }
    return problems.length > 0 ? problems : [describeLockState({ lock, userId, now })];
  };

  return (
    <ListRow
      icon={icon}
      tone={problems.length > 0 ? 'error' : tone}
      title={lock.name}
      subtitle={upperFirst(joinDetails(getDetails()))}
      onPress={() => navigation.navigate('lock', { lockId: lock.id })}
    />
  );
};

export default SiteLockRow;
