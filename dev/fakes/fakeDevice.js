import { AppError } from '../../src/errors.js';
import { createFakeBiometrics } from './fakeBiometrics.js';
import { createFakeCamera } from './fakeCamera.js';
import { createFakeClock } from './fakeClock.js';
import { createFakeLocalNotifications } from './fakeLocalNotifications.js';
import { createFakeLocation } from './fakeLocation.js';
import { createFakeNetwork } from './fakeNetwork.js';
import { createFakeFiles, createFakeKeychain, createFakeKeyValueStore } from './fakeStorage.js';
import { createFakeSystemPermissions } from './fakeSystemPermissions.js';
import { createObservableState } from './observableState.js';
import { createTestSignInProvider } from './testLogin.js';

const DEFAULT_INPUTS = {
  account: null, // { email, displayName, isEmailVerified }; null: call promptForAccount
  signInFailureReason: null, // playServicesMissing | signInUnavailable
  networkMode: 'online', // airplane | silent | captivePortal
  latencyMs: 0,
  lostResponseFunctionName: null, // the next call of this function runs, but gets no response
  isBluetoothOn: true,
  bluetoothPermission: 'granted', // denied | undetermined
  cameraPermission: 'granted',
  locationPermission: 'granted',
  notificationsPermission: 'granted',
  position: { lat: 41.8781, lng: -87.6298, accuracyM: 10 }, // null: no fix
  fixDelayMs: 0,
  biometricResult: 'confirmed', // cancelled | failed | unavailable
  isCameraAvailable: true,
  isDiskFull: false,
};

const INITIAL_OUTPUTS = {
  notices: [],
  scheduledNotices: [], // { notice, timestamp }
  sharedItems: [], // { text } or { fileName, mimeType, text }
  clipboardText: null,
  reportedErrors: [], // { message, stack, source }
  openedSettingsPage: null, // app | bluetooth
};

/**
 * One phone. It outlives the app that runs on it, so its storage survives an app restart.
 * `setState` changes the inputs above and `getState` also returns the outputs.
 * `openStore(name)` returns the Map-like object behind each kind of storage.
 */
const createFakeDevice = ({
  clock = createFakeClock(),
  initialState = {},
  openStore = () => new Map(),
  cameraJpegBase64,
  promptForAccount = async () => null,
} = {}) => {
  const deviceState = createObservableState({ ...DEFAULT_INPUTS, ...INITIAL_OUTPUTS });
  const { getState, setState } = deviceState;
  setState(initialState);

  const appendOutput = (key, item) => setState({ [key]: [...getState()[key], item] });

  const chooseAccount = async () => {
    const { account, signInFailureReason } = getState();
    if (signInFailureReason) {
      throw new AppError(signInFailureReason);
    }
    return account ?? promptForAccount();
  };

  const systemPermissions = createFakeSystemPermissions(deviceState);

  return {
    ...deviceState,
    clock,
    systemPermissions,
    signInProvider: createTestSignInProvider(chooseAccount),
    keyValueStore: createFakeKeyValueStore(deviceState, openStore('keyValueStore')),
    keychain: createFakeKeychain(openStore('keychain')),
    files: createFakeFiles(deviceState, openStore('files')),
    network: createFakeNetwork(deviceState),
    location: createFakeLocation(deviceState),
    biometrics: createFakeBiometrics(deviceState),
    camera: createFakeCamera(deviceState, cameraJpegBase64),
    localNotifications: createFakeLocalNotifications(deviceState, clock, systemPermissions),
    share: {
      shareText: async text => appendOutput('sharedItems', { text }),
      shareFile: async file => appendOutput('sharedItems', file),
    },
    clipboard: { copyText: async clipboardText => setState({ clipboardText }) },
    crashReporter: {
      reportError: (error, source) =>
        appendOutput('reportedErrors', { message: String(error), stack: error?.stack, source }),
    },
  };
};

export { createFakeDevice };
