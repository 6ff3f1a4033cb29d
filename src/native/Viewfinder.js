import { useImperativeHandle, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';

const MAX_PHOTO_EDGE_PX = 1280;
const JPEG_QUALITY_PERCENT = 70;

// A targetResolution created during render makes the camera reconfigure in an endless loop.
const PHOTO_OUTPUT_OPTIONS = {
  targetResolution: { width: 960, height: MAX_PHOTO_EDGE_PX },
  containerFormat: 'jpeg',
};

const subscribeToAppState = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const getAppState = () => AppState.currentState;

/** Passes a native object to `consume`, then frees it without waiting for garbage collection. */
const disposeAfter = async (nativeObject, consume) => {
  try {
    return await consume(nativeObject);
  } finally {
    nativeObject.dispose();
  }
};

// The camera can deliver a larger photo than targetResolution.
const saveScaledJpeg = async image => {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height));
  const scaledImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return disposeAfter(scaledImage, () =>
    scaledImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT),
  );
};

const savePhoto = async photo => disposeAfter(await photo.toImageAsync(), saveScaledJpeg);

/**
 * The back camera's preview. Mount it only with the camera permission. After `onReady`,
 * `ref.current.capturePhoto()` resolves with the path of a temporary JPEG file.
 */
const Viewfinder = ({ ref, style, onReady, onError }) => {
  const cameraRef = useRef(null);
  const photoOutput = usePhotoOutput(PHOTO_OUTPUT_OPTIONS);
  const appState = useSyncExternalStore(subscribeToAppState, getAppState);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const flashMode = cameraRef.current.controller?.device.hasFlash ? 'auto' : 'off';
      return disposeAfter(await photoOutput.capturePhoto({ flashMode }, {}), savePhoto);
    },
  }));

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device="back"
      isActive={appState !== 'background'}
      outputs={[photoOutput]}
      onStarted={onReady}
      onError={onError}
    />
  );
};

export default Viewfinder;
