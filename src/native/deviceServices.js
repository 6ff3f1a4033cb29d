import { biometrics } from './biometrics.js';
import { clipboard } from './clipboard.js';
import { crashReporter } from './crashReporter.js';
import DateTimePicker from './DateTimePicker.js';
import { files } from './files.js';
import { keychain } from './keychain.js';
import { keyValueStore } from './keyValueStore.js';
import { createLocalNotifications } from './localNotifications.js';
import { createLocation } from './location.js';
import { createNetwork } from './network.js';
import { share } from './share.js';
import { systemPermissions } from './systemPermissions.js';
import Viewfinder from './Viewfinder.js';

const createDeviceServices = () => ({
  biometrics,
  clipboard,
  clock: { getNow: Date.now },
  crashReporter,
  DateTimePicker,
  files,
  keychain,
  keyValueStore,
  localNotifications: createLocalNotifications(),
  location: createLocation(),
  network: createNetwork(),
  share,
  systemPermissions,
  Viewfinder,
});

export { createDeviceServices };
