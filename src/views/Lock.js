import { useSelector } from 'react-redux';

import { isOpen } from '../redux/selectors/lockSelectors.js';
import { selectIsManager } from '../redux/selectors/sessionSelectors.js';
import ConnectionNotice from './components/ConnectionNotice.js';
import HeaderAction from './components/HeaderAction.js';
import LockControls from './components/LockControls.js';
import LockManagementMenu from './components/LockManagementMenu.js';
import LockStatusPanel from './components/LockStatusPanel.js';
import OpenLockActions from './components/OpenLockActions.js';
import PhotoCapture from './components/PhotoCapture.js';
import Screen from './components/Screen.js';
import ScrollContent from './components/ScrollContent.js';
import SyncBadge from './components/SyncBadge.js';
import TransferCard from './components/TransferCard.js';
import { useCurrentTime } from './hooks/useCurrentTime.js';
import { useLockAccess } from './hooks/useLockAccess.js';
import { useLockCommands } from './hooks/useLockCommands.js';
import { useLockConnection } from './hooks/useLockConnection.js';
import { usePendingTransfers } from './hooks/usePendingTransfers.js';
import { usePositionPrefetch } from './hooks/usePositionPrefetch.js';
import { describeBlockedAccess } from './text/lockText.js';

// Often enough that the tap finds a fix which is still recent.
const POSITION_INTERVAL_MS = 20_000;

const Lock = ({ lock, site, navigation }) => {
  const now = useCurrentTime();
  const isManager = useSelector(selectIsManager);
  const transfer = usePendingTransfers().find(({ lockId }) => lockId === lock.id);
  const access = useLockAccess(lock, now);
  const commands = useLockCommands(lock.id);
  const connection = useLockConnection(lock.id, commands.error);
  usePositionPrefetch({ intervalMs: POSITION_INTERVAL_MS, isEnabled: access.isGeofenced });

  if (commands.photoRequest) {
    return <PhotoCapture lockName={lock.name} onFinish={commands.photoRequest.resolve} />;
  }

  const editAction = (
    <HeaderAction
      label="Edit lock"
      icon="pencil"
      onPress={() => navigation.navigate('editLock', { lockId: lock.id })}
    />
  );

  const controls = (
    <LockControls
      lock={lock}
      access={access}
      blocked={describeBlockedAccess({ access, lock, site, now })}
      commands={commands}
      connection={connection}
    />
  );

  return (
    <Screen
      title={lock.name}
      subtitle={site.name}
      action={isManager ? editAction : <SyncBadge />}
      footer={controls}>
      <ConnectionNotice />
      <ScrollContent>
        <LockStatusPanel lock={lock} connection={connection} now={now} />
        {transfer && <TransferCard transfer={transfer} now={now} />}
        {isOpen(lock) && (
          <OpenLockActions lock={lock} commands={commands} hasPendingTransfer={Boolean(transfer)} />
        )}
        {isManager && <LockManagementMenu lockId={lock.id} now={now} />}
      </ScrollContent>
    </Screen>
  );
};

export default Lock;
