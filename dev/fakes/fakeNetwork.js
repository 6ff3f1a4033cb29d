import { waitForDelay, waitForever } from './delay.js';

const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Guest Wi-Fi</title><p>Sign in to continue.</p>';

/** Like a phone, it reports a connection on a silent network and behind a captive portal. */
const createFakeNetwork = deviceState => ({
  subscribe: listener =>
    deviceState.subscribeToValue(state => state.networkMode !== 'airplane', listener),
});

/** Wraps `sendRequest`, a fetch function, so that it obeys the device's network state. */
const createDeviceFetch = (deviceState, sendRequest) => async (resource, options) => {
  const { networkMode, latencyMs } = deviceState.getState();
  if (networkMode === 'airplane') {
    throw new TypeError('Network request failed');
  }
  if (networkMode === 'silent') {
    return waitForever();
  }
  await waitForDelay(latencyMs);
  if (networkMode === 'captivePortal') {
    return new Response(CAPTIVE_PORTAL_PAGE, { headers: { 'Content-Type': 'text/html' } });
  }

  const response = await sendRequest(resource, options);
  const { lostResponseFunctionName } = deviceState.getState();
  if (lostResponseFunctionName && response.url.endsWith(`/${lostResponseFunctionName}`)) {
    deviceState.setState({ lostResponseFunctionName: null });
    throw new TypeError('Network request failed');
  }
  return response;
};

export { createDeviceFetch, createFakeNetwork };
