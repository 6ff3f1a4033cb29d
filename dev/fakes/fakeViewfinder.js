import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image } from 'react-native';

/** Returns a Viewfinder component that shows and captures the picture of a fake `camera`. */
const createFakeViewfinder = camera => {
  const FakeViewfinder = ({ ref, style, onReady, onError }) => {
    useImperativeHandle(ref, () => ({ capturePhoto: camera.capturePhoto }), []);

    const startCamera = useEffectEvent(() => camera.startCamera().then(onReady, onError));
    useEffect(() => {
      startCamera();
    }, []);

    return <Image source={{ uri: camera.previewUri }} style={style} />;
  };

  return FakeViewfinder;
};

export { createFakeViewfinder };
