import { connectDeviceBackend } from './deviceBackend.js';
import { createFakeServices } from './fakeServices.js';
import { startNetworkProxy } from './networkProxy.js';

/**
 * Node only. Creates every service of one app launch on `device`, except the two components.
 * To restart the app, call `terminate` and start another process on the same device.
 */
const startAppProcess = async ({ device, ...bleManagerOptions }) => {
  const proxy = await startNetworkProxy(device);
  const fakes = createFakeServices({ device, ...bleManagerOptions });
  const deviceBackend = connectDeviceBackend(device, proxy.ports);

  return {
    services: { ...fakes.services, ...deviceBackend.services },
    bleManager: fakes.bleManager,
    firebase: deviceBackend.firebase,
    terminate: async () => {
      await fakes.terminate();
      await deviceBackend.disconnect();
      await proxy.stop();
    },
  };
};

export { startAppProcess };
