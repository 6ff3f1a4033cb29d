import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../assets/colors.js';
import { useServices } from '../hooks/useServices.js';
import { useTask } from '../hooks/useTask.js';
import AppText from './AppText.js';
import Button from './Button.js';
import ErrorNotice from './ErrorNotice.js';
import Screen from './Screen.js';

/** The camera step of an unlock. `onFinish` receives the photo's path, or null on going back. */
const PhotoCapture = ({ lockName, onFinish }) => {
  const { Viewfinder } = useServices();
  const viewfinderRef = useRef(null);
  const [cameraState, setCameraState] = useState('starting');
  const capture = useTask(async () => onFinish(await viewfinderRef.current.capturePhoto()));
  usePreventRemove(true, () => onFinish(null));

  const footer = (
    <>
      {cameraState === 'failed' || capture.error ? (
        <ErrorNotice error={{ reason: 'cameraFailed' }} />
      ) : (
        <AppText variant="caption" isCentered>
          Your managers will see this photo.
        </AppText>
      )}
      <Button
        label="Take photo"
        icon="camera"
        isMain
        isBusy={capture.isRunning}
        isDisabled={cameraState !== 'ready'}
        onPress={capture.run}
      />
    </>
  );

  return (
    <Screen title="Photo to Unlock" subtitle={lockName} footer={footer}>
      <Viewfinder
        ref={viewfinderRef}
        style={styles.viewfinder}
        onReady={() => setCameraState('ready')}
        onError={() => setCameraState('failed')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  viewfinder: { flex: 1, backgroundColor: colors.viewfinder },
});

export default PhotoCapture;
