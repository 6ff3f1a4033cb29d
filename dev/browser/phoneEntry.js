import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { AppRegistry, TextInput } from 'react-native';
import App from '../../App.js';
import appConfig from '../../app.json';
import { installAccountPrompt } from '../fakes/accountPrompt.js';
import { connectDeviceBackend } from '../fakes/deviceBackend.js';
import { createFakeClock } from '../fakes/fakeClock.js';
import FakeDateTimePicker from '../fakes/FakeDateTimePicker.js';
import { createFakeDevice } from '../fakes/fakeDevice.js';
import { createFakeServices } from '../fakes/fakeServices.js';
import { createFakeViewfinder } from '../fakes/fakeViewfinder.js';
import { followRemoteClock } from '../fakes/remoteClock.js';
import { DEMO_SITES, getPositionNearSite } from '../seed/demoSites.js';
import { createRemoteRadio } from '../simulator/radioSocket.js';
import { installPageNetwork } from './pageNetwork.js';
import { loadDeviceState, openTabStore, saveDeviceState } from './tabStorage.js';

const SOCKET_ORIGIN = `ws://${location.host}`;

// The bottom sheet calls this function, which react-native-web has only under its former name.
TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();

const loadIconFont = async () =>
  document.fonts.add(await new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`).load());

const createTabDevice = async () => {
  const clock = createFakeClock();
  await followRemoteClock(clock, `${SOCKET_ORIGIN}/clock`);
  const { cameraJpegBase64 } = await (await fetch('/camera')).json();

  const device = createFakeDevice({
    clock,
    cameraJpegBase64,
    initialState: { position: getPositionNearSite(DEMO_SITES.fulton), ...loadDeviceState() },
    openStore: openTabStore,
    promptForAccount: installAccountPrompt(),
  });
  device.subscribe(saveDeviceState);
  return device;
};

const startPhone = async () => {
  const [device] = await Promise.all([createTabDevice(), loadIconFont()]);
  installPageNetwork(device);

  const radio = createRemoteRadio(`${SOCKET_ORIGIN}/radio`);
  const services = {
    ...createFakeServices({ device, radio }).services,
    ...connectDeviceBackend(device).services,
    Viewfinder: createFakeViewfinder(device.camera),
    DateTimePicker: FakeDateTimePicker,
  };
  AppRegistry.registerComponent(appConfig.name, () => App);
  AppRegistry.runApplication(appConfig.name, {
    rootTag: document.getElementById('root'),
    initialProps: { services },
  });

  // The dev panel and browser tests control the phone through this global.
  window.device = device;
  window.parent.dispatchEvent(new CustomEvent('devicecreated', { detail: device }));
};

startPhone();
