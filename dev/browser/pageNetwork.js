import { createDeviceFetch } from '../fakes/fakeNetwork.js';

/** Makes this page's HTTP requests obey the network state of `device`. */
const installPageNetwork = device => {
  const getNetworkMode = () => device.getState().networkMode;

  window.fetch = createDeviceFetch(device, window.fetch);

  // Firestore sends its transactions with XMLHttpRequest.
  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...options) {
      super.open(method, getNetworkMode() === 'online' ? url : 'about:invalid', ...options);
    }

    send(body) {
      if (getNetworkMode() !== 'silent') {
        super.send(body);
      }
    }
  };
};

export { installPageNetwork };
