import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { getDistanceM } from '../../../functions/domain/geography.js';
import { selectUserId } from '../../redux/selectors/sessionSelectors.js';
import { selectSite } from '../../redux/selectors/siteSelectors.js';
import { useLockAccess } from '../hooks/useLockAccess.js';
import { describeBlockedAccess, describeLockState, LOCK_STATES } from '../text/lockText.js';
import { formatDistance } from '../text/phrases.js';
import ListRow from './ListRow.js';

const LockRow = ({ lock, now }) => {
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const site = useSelector(state => selectSite(state, lock.siteId));
  const position = useSelector(state => state.position.position);
  const access = useLockAccess(lock, now);
  // A holder can always lock, so their row is never greyed.
  const blocked =
    lock.holderUserId === userId ? null : describeBlockedAccess({ access, lock, site, now });
  const { icon, tone } = blocked ?? LOCK_STATES[lock.state];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={lock.name}
      subtitle={blocked?.message ?? describeLockState({ lock, site, userId, now })}
      isMuted={blocked !== null}
      onPress={() => navigation.navigate('lock', { lockId: lock.id })}
      sideText={position && formatDistance(getDistanceM(position, site))}
    />
  );
};

export default LockRow;
