import sortBy from 'lodash-es/sortBy.js';
import { useEffect, useState } from 'react';

import { useServices } from './useServices.js';

const UPDATE_INTERVAL_MS = 500;
const ADVERTISEMENT_TIMEOUT_MS = 10_000;

/** Scans while `isEnabled`. The order ignores signal strength, so that rows do not move under a finger. */
const useNearbyLocks = isEnabled => {
  const { lockTransport } = useServices();
  const [advertisements, setAdvertisements] = useState([]);
  const [error, setError] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    setError(null);
    // A lock does not advertise while this phone is connected to it.
    lockTransport.disconnectAll();
    const latestBySerial = new Map();
    const stopScan = lockTransport.scan({
      onLock: lock => latestBySerial.set(lock.serial, { ...lock, seenAt: Date.now() }),
      onError: setError,
    });
    const timer = setInterval(() => {
      const isRecent = ({ seenAt }) => Date.now() - seenAt < ADVERTISEMENT_TIMEOUT_MS;
      setAdvertisements(
        sortBy([...latestBySerial.values()].filter(isRecent), ['isPaired', 'serial']),
      );
    }, UPDATE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      stopScan();
    };
  }, [isEnabled, lockTransport, retryCount]);

  return { advertisements, error, retryScan: () => setRetryCount(count => count + 1) };
};

export { useNearbyLocks };
