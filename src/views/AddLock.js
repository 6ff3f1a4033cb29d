import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { colors } from '../assets/colors.js';
import { pairLock } from '../redux/actions/pairingActions.js';
import { selectSites } from '../redux/selectors/siteSelectors.js';
import EmptyState from './components/EmptyState.js';
import ErrorNotice from './components/ErrorNotice.js';
import LoadingState from './components/LoadingState.js';
import NearbyLockRow from './components/NearbyLockRow.js';
import Panel from './components/Panel.js';
import RowList from './components/RowList.js';
import Screen from './components/Screen.js';
import ScrollContent from './components/ScrollContent.js';
import { useBluetooth } from './hooks/useBluetooth.js';
import { useNearbyLocks } from './hooks/useNearbyLocks.js';
import { useSettingsAction } from './hooks/useSettingsAction.js';
import { useTask } from './hooks/useTask.js';
import { getErrorMessage } from './text/errorMessages.js';

const AddLock = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const hasSites = useSelector(selectSites).length > 0;
  const bluetooth = useBluetooth();
  const [pairingSerial, setPairingSerial] = useState(null);

  const openSetup = lockId =>
    navigation.replace('editLock', { lockId, siteId: route.params?.siteId });

  const pairing = useTask(async serial => {
    setPairingSerial(serial);
    const lockId = await dispatch(pairLock(serial));
    if (navigation.isFocused()) {
      openSetup(lockId);
    }
  });

  const scan = useNearbyLocks(bluetooth.isReady && !pairing.isRunning);
  const blockingReason = bluetooth.problemReason ?? scan.error?.reason;
  const settingsAction = useSettingsAction(blockingReason);

  const renderContent = () => {
    if (!hasSites) {
      return (
        <EmptyState
          icon="map-marker"
          title="Add a site first"
          message="Every lock belongs to a site."
          action={{ label: 'Add site', onPress: () => navigation.navigate('editSite') }}
        />
      );
    }
    if (blockingReason) {
      return (
        <ScrollContent>
          <Panel>
            <EmptyState
              icon="bluetooth-off"
              tone="error"
              title="Can't look for locks"
              message={getErrorMessage({ reason: blockingReason })}
              action={settingsAction ?? { label: 'Retry', onPress: scan.retryScan }}
            />
          </Panel>
        </ScrollContent>
      );
    }
    if (pairing.isRunning) {
      return <LoadingState message={`Pairing with ${pairingSerial}. Stay next to the lock.`} />;
    }
    const spinner = <ActivityIndicator color={colors.primary} />;
    return (
      <>
        <ErrorNotice error={pairing.error} isStrip />
        <RowList
          sections={[
            { key: 'nearby', title: 'Nearby locks', action: spinner, data: scan.advertisements },
          ]}
          keyExtractor={advertisement => advertisement.serial}
          renderItem={({ item }) => (
            <NearbyLockRow advertisement={item} onPair={pairing.run} onSetUp={openSetup} />
          )}
          empty={
            <LoadingState message="Looking for locks. Hold your phone close to the one you want." />
          }
        />
      </>
    );
  };

  return (
    <Screen title="Add Lock" subtitle="Match the serial printed on the lock">
      {renderContent()}
    </Screen>
  );
};

export default AddLock;
