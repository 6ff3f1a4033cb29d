import { useEffect, useRef, useState } from 'react';

import { useIsScreenActive } from './useIsScreenActive.js';
import { useServices } from './useServices.js';

const REASONS_BY_STATE = {
  on: null,
  off: 'bluetoothOff',
  unauthorized: 'bluetoothDenied',
  unsupported: 'bluetoothUnsupported',
};

/** Asks for the Bluetooth permission once, then follows it and the radio's state. */
const useBluetooth = () => {
  const { lockTransport, systemPermissions } = useServices();
  const isScreenActive = useIsScreenActive();
  const hasRequestedRef = useRef(false);
  const [bluetoothState, setBluetoothState] = useState(null);

  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    let isCancelled = false;
    let unsubscribe = null;
    // Android's prompt sends the app to the background, so asking on every return would loop.
    const permission = hasRequestedRef.current
      ? systemPermissions.checkPermission('bluetooth')
      : systemPermissions.requestPermission('bluetooth');
    hasRequestedRef.current = true;
    permission.then(isGranted => {
      if (isCancelled) {
        return;
      }
      if (isGranted) {
        unsubscribe = lockTransport.subscribeToBluetoothState(setBluetoothState);
      } else {
        setBluetoothState('unauthorized');
      }
    });
    return () => {
      isCancelled = true;
      unsubscribe?.();
    };
  }, [isScreenActive, lockTransport, systemPermissions]);

  return {
    isReady: isScreenActive && bluetoothState === 'on',
    problemReason: REASONS_BY_STATE[bluetoothState] ?? null,
  };
};

export { useBluetooth };
