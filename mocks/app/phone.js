import { render } from '@testing-library/react-native';
import { AppState } from 'react-native';

import App from '../../App.js';
import { startAppProcess } from '../../dev/fakes/appProcess.js';
import FakeDateTimePicker from '../../dev/fakes/FakeDateTimePicker.js';
import { createFakeDevice } from '../../dev/fakes/fakeDevice.js';
import { createFakeViewfinder } from '../../dev/fakes/fakeViewfinder.js';
import { registerCleanup } from './cleanup.js';
import { findText, pressButton } from './interactions.js';

// The app reacts to real I/O at times that no test controls, so updates cannot be wrapped in act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(() => {
  AppState.currentState = 'active';
});

/**
 * Renders the real app on a new fake phone. `state` sets the device's inputs, and
 * `replaceServices(services)` returns any services to use in place of the usual ones.
 */
const launchPhone = async (scenario, { clock = scenario.clock, state, replaceServices } = {}) => {
  const device = createFakeDevice({ clock, initialState: state });
  let runningApp = null;

  const launchApp = async () => {
    const appProcess = await startAppProcess({ device, radio: scenario.radio });
    const services = {
      ...appProcess.services,
      Viewfinder: createFakeViewfinder(device.camera),
      DateTimePicker: FakeDateTimePicker,
      ...replaceServices?.(appProcess.services),
    };
    runningApp = { ...appProcess, ...render(<App services={services} />) };
  };

  const terminateApp = async () => {
    const app = runningApp;
    runningApp = null;
    app?.unmount();
    await app?.terminate();
  };

  const restartApp = async () => {
    await terminateApp();
    await launchApp();
  };

  await launchApp();
  registerCleanup(terminateApp);
  return { ...device, launchApp, terminateApp, restartApp, getAppProcess: () => runningApp };
};

/** Launches a phone, signs `person` in and waits for My Locks. */
const signInOnPhone = async (scenario, person, options = {}) => {
  const state = { account: person.account, ...options.state };
  const phone = await launchPhone(scenario, { ...options, state });
  await pressButton('Continue with Google');
  await findText('My Locks');
  return phone;
};

export { launchPhone, signInOnPhone };
