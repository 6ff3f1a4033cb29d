import isEqual from 'lodash-es/isEqual.js';
import uniqWith from 'lodash-es/uniqWith.js';

import { createBleError } from '../../dev/simulator/fakeBleError.js';
import { createLockTransport } from '../../src/lock/lockTransport.js';
import {
  SERIAL,
  addLock,
  installFakeTimers,
  setUpPairedLock,
  setUpUnpairedLock,
} from '../../mocks/lockFixture.js';

installFakeTimers();

const scanForOneSecond = async transport => {
  const listeners = { onLock: jest.fn(), onError: jest.fn() };
  const stopScan = transport.scan(listeners);
  await jest.advanceTimersByTimeAsync(1_000);
  return { ...listeners, stopScan };
};

test('the manager is not created until Bluetooth is used', () => {
  const createBleManager = jest.fn();
  const transport = createLockTransport({ createBleManager });

  transport.disconnectAll();

  expect(createBleManager).not.toHaveBeenCalled();
});

test('only settled Bluetooth states are reported', async () => {
  const { transport, manager } = setUpUnpairedLock();
  const listener = jest.fn();
  transport.subscribeToBluetoothState(listener);
  await jest.advanceTimersByTimeAsync(0);

  ['Resetting', 'PoweredOff', 'Unauthorized', 'Unsupported'].forEach(manager.setState);

  expect(listener.mock.calls.flat()).toEqual(['on', 'off', 'unauthorized', 'unsupported']);
});

test('a scan reports the serial, signal and paired flag of each lock in range', async () => {
  const { transport, radio } = await setUpPairedLock();
  addLock(radio, 'YK-2002').setRssi(-85);
  addLock(radio, 'YK-3003').setInRange(false);

  const { onLock } = await scanForOneSecond(transport);

  expect(uniqWith(onLock.mock.calls.flat(), isEqual)).toEqual([
    { serial: SERIAL, rssi: -60, isPaired: true },
    { serial: 'YK-2002', rssi: -85, isPaired: false },
  ]);
});

test('a scan waits while the state is Unknown', async () => {
  const { transport, manager } = setUpUnpairedLock();
  manager.setState('Unknown');
  const { onLock, onError } = await scanForOneSecond(transport);

  manager.setState('PoweredOn');
  await jest.advanceTimersByTimeAsync(0);

  expect(onError).not.toHaveBeenCalled();
  expect(onLock).toHaveBeenCalled();
});

test('two callers share one native scan', async () => {
  const { transport, manager } = setUpUnpairedLock();
  await scanForOneSecond(transport);

  const { onLock } = await scanForOneSecond(transport);

  expect(onLock).toHaveBeenCalled();
  expect(manager.getCounters().scanStartCount).toBe(1);
});

test('the native scan stops with its last caller', async () => {
  const { transport, manager } = setUpUnpairedLock();
  const stopDeviceScan = jest.spyOn(manager, 'stopDeviceScan');
  const firstScan = await scanForOneSecond(transport);
  const secondScan = await scanForOneSecond(transport);

  firstScan.stopScan();
  expect(stopDeviceScan).not.toHaveBeenCalled();
  secondScan.stopScan();
  expect(stopDeviceScan).toHaveBeenCalledTimes(1);
});

test('the fake manager refuses a sixth scan start within 30 s', async () => {
  const { manager } = setUpUnpairedLock();
  manager.setState('PoweredOn');
  const listener = jest.fn();

  for (let count = 0; count < 6; count += 1) {
    await manager.startDeviceScan([], {}, listener);
  }

  expect(listener).toHaveBeenLastCalledWith(expect.objectContaining({ errorCode: 600 }), null);
});

describe('after ten scans in ten seconds', () => {
  let transport;

  beforeEach(async () => {
    ({ transport } = setUpUnpairedLock());
    for (let count = 0; count < 10; count += 1) {
      (await scanForOneSecond(transport)).stopScan();
    }
  });

  test('another scan is not throttled', async () => {
    expect((await scanForOneSecond(transport)).onLock).toHaveBeenCalled();
  });

  test('scanning ends once the throttle window has passed', async () => {
    await jest.advanceTimersByTimeAsync(30_000);
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('turning Bluetooth off fails a scan once', async () => {
  const { transport, manager } = setUpUnpairedLock();
  const { onError } = await scanForOneSecond(transport);

  manager.setState('PoweredOff');

  expect(onError.mock.calls).toMatchObject([[{ reason: 'bluetoothOff' }]]);
});

test.each([
  [101, 'bluetoothDenied'],
  [600, 'bluetoothFailed'],
  [601, 'locationServicesOff'],
  [0, 'bluetoothFailed'],
])('scan error %i is reported as %s', async (errorCode, reason) => {
  const { transport, manager } = setUpUnpairedLock();
  jest
    .spyOn(manager, 'startDeviceScan')
    .mockImplementation(async (_uuids, _options, listener) => listener(createBleError(errorCode)));

  const { onError } = await scanForOneSecond(transport);

  expect(onError.mock.calls).toMatchObject([[{ reason }]]);
});
