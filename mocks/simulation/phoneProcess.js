import mapValues from 'lodash-es/mapValues.js';

import { waitForDelay, waitForever } from '../../dev/fakes/delay.js';
import { createFakePushService } from '../../dev/fakes/fakePushService.js';
import { createFakeServices } from '../../dev/fakes/fakeServices.js';
import { createAppStore } from '../../src/redux/store.js';
import { createPhoneBackend } from './phoneBackend.js';

const observeStorage = (service, onStep) =>
  mapValues(service, method => (...args) => {
    onStep();
    return method(...args);
  });

/**
 * One launch of the app on `device`. `onStep` runs before each storage call, Bluetooth frame,
 * request and response. If it calls `terminate`, neither that step nor a later one takes effect.
 * `takeNetworkFault` returns what goes wrong with the next request.
 */
const startPhoneProcess = ({
  device,
  auth,
  users,
  radio,
  requestQueue,
  onStep,
  takeNetworkFault,
}) => {
  let isTerminated = false;

  /** Returns whether the process is still running after `onStep`. */
  const beginStep = () => {
    if (!isTerminated) {
      onStep();
    }
    return !isTerminated;
  };

  const attachPhone = onEvent => {
    const observeFrames = forwardMessage => message => {
      if (!message.frame || beginStep()) {
        forwardMessage(message);
      }
    };
    const { sendRequest, detach } = radio.attachPhone(observeFrames(onEvent));
    return { sendRequest: observeFrames(sendRequest), detach };
  };

  const sendRequest = async (functionName, input) => {
    const user = auth.currentUser;
    if (!beginStep()) {
      return waitForever();
    }
    const { isRequestLost, isResponseLost, requestDelayMs, responseDelayMs } = takeNetworkFault();
    if (isRequestLost) {
      throw new TypeError('Network request failed');
    }
    await waitForDelay(requestDelayMs);
    const response = await requestQueue.enqueueRequest(user, functionName, input);
    await waitForDelay(responseDelayMs);
    if (isResponseLost) {
      throw new TypeError('Network request failed');
    }
    return beginStep() ? response : waitForever();
  };

  const fakes = createFakeServices({ device, radio: { attachPhone } });
  const store = createAppStore({
    ...fakes.services,
    files: observeStorage(fakes.services.files, beginStep),
    keychain: observeStorage(fakes.services.keychain, beginStep),
    keyValueStore: observeStorage(fakes.services.keyValueStore, beginStep),
    backend: createPhoneBackend({ auth, users, sendRequest }),
    push: createFakePushService(device),
  });

  const terminate = () => {
    isTerminated = true;
    return fakes.terminate();
  };

  return { store, terminate, isTerminated: () => isTerminated };
};

export { startPhoneProcess };
