import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { describeQueueCounts } from '../text/syncText.js';
import HeaderAction from './HeaderAction.js';

const SyncBadge = () => {
  const navigation = useNavigation();
  const waitingCount = useSelector(state => state.queue.waitingCount);
  const rejectedCount = useSelector(state => state.queue.rejectedCount);
  const uploadIcon = waitingCount > 0 ? 'cloud-upload' : 'cloud-check';
  return (
    <HeaderAction
      label={`Sync: ${describeQueueCounts({ waitingCount, rejectedCount })}`}
      icon={rejectedCount > 0 ? 'cloud-alert' : uploadIcon}
      badge={waitingCount}
      onPress={() => navigation.navigate('syncQueue')}
    />
  );
};

export default SyncBadge;
