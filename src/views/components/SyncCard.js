import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { describeQueueCounts } from '../text/syncText.js';
import ActionCard from './ActionCard.js';

const SyncCard = () => {
  const navigation = useNavigation();
  const detail = useSelector(state => describeQueueCounts(state.queue));
  return (
    <ActionCard
      label="Sync"
      detail={detail}
      icon="cloud-upload"
      onPress={() => navigation.navigate('syncQueue')}
    />
  );
};

export default SyncCard;
