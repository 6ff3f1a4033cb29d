import { AppRegistry } from 'react-native';
import App from '../../App.js';
import appConfig from '../../app.json';
import { createBackend } from '../firebase/backend.js';
import { createPushService } from '../firebase/pushService.js';
import { createLockTransport } from '../lock/lockTransport.js';
import { createDeviceServices } from './deviceServices.js';

/**
 * Builds the services and registers the root component. Call it while the entry module loads:
 * Android delivers a background notification press without rendering anything.
 * `entryServices` holds `signInProvider`, and replaces any device service of the same name.
 */
const registerApp = ({ firebase, createBleManager, ...entryServices }) => {
  const { localNotifications, ...deviceServices } = createDeviceServices();
  const { auth, firestore } = firebase;
  const { keyValueStore } = deviceServices;

  const services = {
    ...deviceServices,
    ...entryServices,
    backend: createBackend(firebase),
    lockTransport: createLockTransport({ createBleManager }),
    push: createPushService({ auth, firestore, keyValueStore, localNotifications }),
  };

  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appConfig.name, () => Root);
};

export { registerApp };
