import {
  EVENT_EMITTER_METHODS,
  emitNativeEvent,
  setUpNativePlatform,
} from '../../mocks/nativePlatform.js';

const ONLINE = { type: 'wifi', isConnected: true, details: {} };
const OFFLINE = { type: 'none', isConnected: false, details: null };

const subscribeToNetwork = async initialState => {
  const getCurrentState = jest.fn().mockResolvedValue(initialState);
  const RNCNetInfo = { ...EVENT_EMITTER_METHODS, configure: () => {}, getCurrentState };
  setUpNativePlatform({ os: 'ios', nativeModules: { RNCNetInfo } });
  const listener = jest.fn();
  const unsubscribe = require('../../src/native/network.js').createNetwork().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { getCurrentState, listener, unsubscribe };
};

const emitNetworkState = state => emitNativeEvent('netInfo.networkStatusDidChange', state);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports the current state on subscription', async () => {
  const { listener } = await subscribeToNetwork(OFFLINE);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports a change', async () => {
  const { listener } = await subscribeToNetwork(OFFLINE);

  emitNetworkState(ONLINE);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('treats an unknown state as connected', async () => {
  const { listener } = await subscribeToNetwork({ type: 'unknown', isConnected: null });

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reads the state again when the app returns to the foreground', async () => {
  const { getCurrentState, listener } = await subscribeToNetwork(OFFLINE);
  const [, handleAppState] = require('react-native').AppState.addEventListener.mock.lastCall;

  getCurrentState.mockResolvedValue(ONLINE);
  handleAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports nothing after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeToNetwork(OFFLINE);

  unsubscribe();
  emitNetworkState(ONLINE);

  expect(listener).not.toHaveBeenCalledWith(true);
});
