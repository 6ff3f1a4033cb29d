import { createContext, useContext, useSyncExternalStore } from 'react';

const DeviceContext = createContext(null);

/** The fake device inside the phone's frame, with its current state. */
const useDevice = () => {
  const device = useContext(DeviceContext);
  return { device, state: useSyncExternalStore(device.subscribe, device.getState) };
};

export { DeviceContext, useDevice };
