import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { hasScheduleEnded } from '../../../functions/domain/schedule.js';
import { selectTimeZoneOfLocks } from '../../redux/selectors/siteSelectors.js';
import { joinDetails } from '../text/phrases.js';
import { describeSchedule, SCHEDULE_TYPE_ICONS } from '../text/scheduleText.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';

const PermissionRow = ({ permission, title, now }) => {
  const navigation = useNavigation();
  const timeZone = useSelector(state => selectTimeZoneOfLocks(state, permission.lockIds));
  const hasEnded = hasScheduleEnded(permission, now);
  return (
    <ListRow
      icon={SCHEDULE_TYPE_ICONS[permission.type]}
      tone={hasEnded ? 'neutral' : 'accent'}
      title={title}
      subtitle={joinDetails([hasEnded && 'Ended', describeSchedule(permission, timeZone)])}
      isMuted={hasEnded}
      onPress={() => navigation.navigate('editPermission', { permission })}>
      <Icon name="chevron-right" />
    </ListRow>
  );
};

export default PermissionRow;
