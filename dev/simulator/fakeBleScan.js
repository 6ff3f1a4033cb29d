import { MIN_MTU, SERVICE_UUID } from '../../functions/protocol/gatt.js';
import { BLE_ERROR_CODES } from '../../src/lock/bleErrors.js';
import { MAX_SCAN_STARTS, SCAN_THROTTLE_WINDOW_MS } from '../../src/lock/scanner.js';
import { waitForDelay } from '../fakes/delay.js';
import { createBleError } from './fakeBleError.js';

const ADVERTISING_INTERVAL_MS = 250;

/** The scanning half of the fake BleManager. Like Android, it throttles scan starts. */
const createFakeBleScan = linkModel => {
  let advertisements = [];
  let startTimes = [];
  let activeScan = null;

  const reportAdvertisements = () =>
    advertisements.forEach(advertisement => {
      const device = { ...advertisement, name: null, mtu: MIN_MTU, serviceUUIDs: [SERVICE_UUID] };
      // The advertising packet is reported before the scan response that carries the name.
      activeScan?.listener(null, { ...device, localName: null });
      activeScan?.listener(null, device);
    });

  const setAdvertisements = newAdvertisements => {
    advertisements = newAdvertisements;
    if (activeScan?.reportTimer) {
      reportAdvertisements();
    }
  };

  const stopScan = () => {
    clearInterval(activeScan?.reportTimer);
    activeScan = null;
  };

  const failScan = error => {
    const listener = activeScan?.listener;
    stopScan();
    listener?.(error, null);
  };

  /** Resolves even when the scan fails: errors reach only `listener`. */
  const startScan = async (listener, stateError) => {
    stopScan();
    startTimes = startTimes.filter(time => Date.now() - time < SCAN_THROTTLE_WINDOW_MS);
    const isThrottled = startTimes.length >= MAX_SCAN_STARTS;
    const error = stateError ?? (isThrottled && createBleError(BLE_ERROR_CODES.scanStartFailed));
    if (!error) {
      startTimes.push(Date.now());
    }
    const scan = { listener, reportTimer: null };
    activeScan = scan;
    await waitForDelay(error ? 0 : linkModel.firstScanResultMs);
    if (activeScan !== scan) {
      return;
    }
    if (error) {
      failScan(error);
      return;
    }
    scan.reportTimer = setInterval(reportAdvertisements, ADVERTISING_INTERVAL_MS);
    reportAdvertisements();
  };

  return { setAdvertisements, startScan, stopScan, failScan };
};

export { createFakeBleScan };
