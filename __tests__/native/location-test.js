import {
  EVENT_EMITTER_METHODS,
  emitNativeEvent,
  setUpNativePlatform,
} from '../../mocks/nativePlatform.js';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const TIMEOUT_MS = 10_000;

const loadLocation = (os = 'ios') => {
  const nativeModule = {
    ...EVENT_EMITTER_METHODS,
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  };
  setUpNativePlatform({ os, nativeModules: { RNCGeolocation: nativeModule } });
  return { nativeModule, ...require('../../src/native/location.js').createLocation() };
};

const scheduleFix = (delayMs, { accuracy, ageMs = 0 }) =>
  setTimeout(() => {
    const coords = { latitude: 41.8781, longitude: -87.6298, accuracy };
    emitNativeEvent('geolocationDidChange', {
      coords,
      timestamp: Date.now() - ageMs,
      mocked: false,
    });
  }, delayMs);

const scheduleError = (delayMs, code) =>
  setTimeout(() => emitNativeEvent('geolocationError', { code, message: 'No location' }), delayMs);

/** Runs the fake timers to the timeout and settles as `promise` does. */
const runToTimeout = async promise => {
  const [result] = await Promise.all([promise, jest.advanceTimersByTimeAsync(TIMEOUT_MS)]);
  return result;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns the first fix within 100 m', async () => {
  const { getPosition } = loadLocation();
  scheduleFix(1000, { accuracy: 101 });
  scheduleFix(2000, { accuracy: 100 });
  scheduleFix(3000, { accuracy: 5 });

  expect(await runToTimeout(getPosition())).toEqual({
    lat: 41.8781,
    lng: -87.6298,
    accuracyM: 100,
  });
});

test('returns the best coarse fix at the timeout', async () => {
  const { getPosition } = loadLocation();
  [900, 400, 650].forEach(accuracy => scheduleFix(1000, { accuracy }));

  expect(await runToTimeout(getPosition())).toMatchObject({ accuracyM: 400 });
});

test.each([
  ['cached', { accuracy: 5, ageMs: 600_000 }],
  ['invalid', { accuracy: -1 }],
])('skips a fix that is %s on iOS', async (_description, fix) => {
  const { getPosition } = loadLocation();
  scheduleFix(1000, fix);
  scheduleFix(2000, { accuracy: 30 });

  expect(await runToTimeout(getPosition())).toMatchObject({ accuracyM: 30 });
});

test('accepts an Android fix when the phone clock is ahead of satellite time', async () => {
  const { getPosition } = loadLocation('android');
  scheduleFix(1000, { accuracy: 5, ageMs: 120_000 });

  expect(await runToTimeout(getPosition())).toMatchObject({ accuracyM: 5 });
});

test('keeps watching after a transient error', async () => {
  const { getPosition } = loadLocation();
  scheduleError(1000, 2);
  scheduleFix(2000, { accuracy: 30 });

  expect(await runToTimeout(getPosition())).toMatchObject({ accuracyM: 30 });
});

test('reports locationUnavailable when no fix arrives', async () => {
  const { getPosition } = loadLocation();

  await expect(runToTimeout(getPosition())).rejects.toMatchObject({
    reason: 'locationUnavailable',
  });
});

test('reports locationNeeded when the watch is denied', async () => {
  const { getPosition } = loadLocation();
  scheduleError(1000, 1);

  await expect(runToTimeout(getPosition())).rejects.toMatchObject({ reason: 'locationNeeded' });
});

test('starts no watch without the permission', async () => {
  const { getPosition, nativeModule } = loadLocation();
  require('react-native-permissions').checkMultiple.mockResolvedValue({
    'ios.permission.LOCATION_WHEN_IN_USE': 'blocked',
  });

  await expect(getPosition()).rejects.toMatchObject({ reason: 'locationNeeded' });
  expect(nativeModule.startObserving).not.toHaveBeenCalled();
});

test('shares one request between concurrent calls', async () => {
  const { getPosition } = loadLocation();
  scheduleFix(1000, { accuracy: 30 });

  const [first, second] = await runToTimeout(Promise.all([getPosition(), getPosition()]));

  expect(second).toBe(first);
});

test('stops the watch once it has a position', async () => {
  const { getPosition, nativeModule } = loadLocation();
  scheduleFix(1000, { accuracy: 30 });

  await runToTimeout(getPosition());

  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});

test('starts a new watch after a failure', async () => {
  const { getPosition } = loadLocation();
  await expect(runToTimeout(getPosition())).rejects.toThrow();
  scheduleFix(1000, { accuracy: 30 });

  expect(await runToTimeout(getPosition())).toMatchObject({ accuracyM: 30 });
});
