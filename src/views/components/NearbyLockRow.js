import { useSelector } from 'react-redux';

import { isInService } from '../../../functions/domain/lockService.js';
import { selectLockBySerial } from '../../redux/selectors/lockSelectors.js';
import { joinDetails } from '../text/phrases.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';

const SIGNAL_LEVELS = [
  { minRssi: -60, label: 'strong signal', icon: 'signal-cellular-3' },
  { minRssi: -80, label: 'fair signal', icon: 'signal-cellular-2' },
  { minRssi: -Infinity, label: 'weak signal', icon: 'signal-cellular-1' },
];

const NearbyLockRow = ({ advertisement: { serial, rssi, isPaired }, onPair, onSetUp }) => {
  const lock = useSelector(state => selectLockBySerial(state, serial));
  const signal = SIGNAL_LEVELS.find(({ minRssi }) => rssi >= minRssi);

  const getRowAction = () => {
    if (!isPaired) {
      return { label: 'Ready to pair', icon: 'lock-plus', onPress: () => onPair(serial) };
    }
    if (!lock) {
      return { label: 'Paired elsewhere', icon: 'lock' };
    }
    if (isInService(lock)) {
      return { label: `Already added as ${lock.name}`, icon: 'lock-check' };
    }
    const label = lock.name === null ? 'Finish setup' : 'Retired: reuse or reset';
    return { label, icon: 'lock-clock', onPress: () => onSetUp(lock.id) };
  };

  const { label, icon, onPress } = getRowAction();
  return (
    <ListRow
      icon={icon}
      tone={onPress ? 'accent' : 'neutral'}
      title={serial}
      subtitle={joinDetails([label, signal.label])}
      isMuted={!onPress}
      onPress={onPress}>
      <Icon name={signal.icon} />
    </ListRow>
  );
};

export default NearbyLockRow;
