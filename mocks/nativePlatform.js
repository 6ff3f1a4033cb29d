/**
 * Resets the module registry, then sets the platform and installs fake native modules. A device
 * library that is required afterwards runs its real JavaScript on top of them.
 */
const setUpNativePlatform = ({ os, version, nativeModules }) => {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Object.defineProperties(Platform, { OS: { value: os }, Version: { value: version } });
  Object.assign(NativeModules, nativeModules);
};

/** The shape in which a native module's promise rejects. */
const createNativeError = (code, message) => Object.assign(new Error(message), { code });

const emitNativeEvent = (eventName, payload) =>
  require('react-native').DeviceEventEmitter.emit(eventName, payload);

/** The methods that NativeEventEmitter requires of a native module. */
const EVENT_EMITTER_METHODS = { addListener: () => {}, removeListeners: () => {} };

export { EVENT_EMITTER_METHODS, createNativeError, emitNativeEvent, setUpNativePlatform };
