import noop from 'lodash-es/noop.js';

import { SERVICE_UUID, decodeAdvertisement } from '../../functions/protocol/gatt.js';
import { mapBleError } from './bleErrors.js';
import { createStateError, subscribeToBluetoothState } from './bluetoothState.js';

const LOW_LATENCY_SCAN_MODE = 2;
const SCAN_OPTIONS = { scanMode: LOW_LATENCY_SCAN_MODE, allowDuplicates: true };

// Android refuses a scan start beyond this rate.
const MAX_SCAN_STARTS = 5;
const SCAN_THROTTLE_WINDOW_MS = 30_000;
const SCAN_THROTTLE_MARGIN_MS = 1_000;

/** Shares one native scan between all callers and remembers each serial's device id. */
const createScanner = getManager => {
  const subscribers = new Set();
  const deviceIdsBySerial = new Map();
  let recentStartTimes = [];
  let unsubscribeFromState = null;
  let isScanning = false;
  let stopTimer = null;

  const stopScanning = () => {
    clearTimeout(stopTimer);
    unsubscribeFromState?.();
    unsubscribeFromState = null;
    if (isScanning) {
      isScanning = false;
      getManager().stopDeviceScan().catch(noop);
    }
  };

  const failScan = error => {
    const failedSubscribers = [...subscribers];
    subscribers.clear();
    stopScanning();
    failedSubscribers.forEach(({ onError }) => onError(mapBleError(error, 'bluetoothFailed')));
  };

  const handleScanResult = (error, device) => {
    if (error) {
      failScan(error);
      return;
    }
    const advertisement = decodeAdvertisement(device);
    if (advertisement) {
      deviceIdsBySerial.set(advertisement.serial, device.id);
      subscribers.forEach(({ onLock }) => onLock({ ...advertisement, rssi: device.rssi }));
    }
  };

  // iOS refuses a scan until its state has settled, and ends one without an error on power-off.
  const handleBluetoothState = state => {
    if (state !== 'on') {
      failScan(createStateError(state));
    } else if (!isScanning) {
      isScanning = true;
      recentStartTimes = [...recentStartTimes, Date.now()].slice(-MAX_SCAN_STARTS);
      getManager().startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, handleScanResult).catch(failScan);
    }
  };

  const stopUnusedScan = () => {
    if (subscribers.size === 0) {
      stopScanning();
    }
  };

  /** Leaves an unused scan running for as long as Android would refuse to start another. */
  const scheduleStop = () => {
    const windowMs = SCAN_THROTTLE_WINDOW_MS + SCAN_THROTTLE_MARGIN_MS;
    const oldestStartAgeMs = Math.max(Date.now() - recentStartTimes[0], 0);
    if (recentStartTimes.length === MAX_SCAN_STARTS && oldestStartAgeMs < windowMs) {
      clearTimeout(stopTimer);
      stopTimer = setTimeout(stopUnusedScan, windowMs - oldestStartAgeMs);
    } else {
      stopUnusedScan();
    }
  };

  /** Reports every advertisement until the returned function is called or `onError` fires. */
  const scan = ({ onLock, onError }) => {
    const subscriber = { onLock, onError };
    subscribers.add(subscriber);
    unsubscribeFromState ??= subscribeToBluetoothState(getManager(), handleBluetoothState);
    return () => {
      if (subscribers.delete(subscriber)) {
        scheduleStop();
      }
    };
  };

  /** Scans only if `serial` is not in the cache. */
  const findDeviceId = async (serial, { signal, timeoutMs }) => {
    const scanForSerial = (resolve, reject) => {
      const onLock = lock => {
        if (lock.serial === serial) {
          resolve(deviceIdsBySerial.get(serial));
        }
      };
      return scan({ onLock, onError: reject });
    };
    return deviceIdsBySerial.get(serial) ?? signal.waitForCallback(scanForSerial, timeoutMs);
  };

  const forgetDeviceId = serial => deviceIdsBySerial.delete(serial);

  return { scan, findDeviceId, forgetDeviceId, stopUnusedScan };
};

export { MAX_SCAN_STARTS, SCAN_THROTTLE_WINDOW_MS, createScanner };
