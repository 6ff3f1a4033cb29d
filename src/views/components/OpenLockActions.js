import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsManager, selectUserId } from '../../redux/selectors/sessionSelectors.js';
import { useConfirm } from '../hooks/useConfirm.js';
import { getHolderLabel } from '../text/lockText.js';
import ActionCard from './ActionCard.js';

/** The ways in which responsibility for an open lock can change hands. */
const OpenLockActions = ({ lock, commands, hasPendingTransfer }) => {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const userId = useSelector(selectUserId);
  const isManager = useSelector(selectIsManager);
  const openScreen = name => navigation.navigate(name, { lockId: lock.id });

  const handleOverride = () =>
    confirmAction(
      {
        title: `Take over ${lock.name}?`,
        message: `You become responsible instead of ${getHolderLabel(lock, userId)}. They are told, and the log shows an override.`,
        confirmLabel: 'Take over',
        isDestructive: false,
      },
      commands.requestOverride,
    );

  if (hasPendingTransfer) {
    return null;
  }
  if (lock.holderUserId === userId) {
    return (
      <ActionCard
        label="Transfer responsibility"
        detail="Hand it to someone on site"
        icon="swap-horizontal"
        onPress={() => openScreen('addTransfer')}
      />
    );
  }
  if (!isManager) {
    return (
      <ActionCard
        label="Try to unlock"
        detail="If the lock in front of you is closed"
        icon="lock-open-variant"
        onPress={commands.requestUnlock}
      />
    );
  }
  return (
    <>
      <ActionCard
        label="Override"
        detail="Take responsibility at the lock"
        icon="shield-key"
        onPress={handleOverride}
      />
      <ActionCard
        label="Reassign"
        detail="When the person responsible has left"
        icon="account-switch"
        onPress={() => openScreen('editHolder')}
      />
    </>
  );
};

export default OpenLockActions;
