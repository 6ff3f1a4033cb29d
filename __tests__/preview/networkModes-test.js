import { randomUUID } from 'node:crypto';
import pTimeout, { TimeoutError } from 'p-timeout';
import { signInClient } from '../../dev/backend/client.js';
import { startAppProcess } from '../../dev/fakes/appProcess.js';
import { createFakeDevice } from '../../dev/fakes/fakeDevice.js';
import { createTestIdToken } from '../../dev/fakes/testLogin.js';
import { createRadio } from '../../dev/simulator/radio.js';

// The Auth SDK leaves a 30 s timer running after a failed request. Fake timers end with the file.
jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });

let account;
let device;
let appProcess;
let user;

const getBackend = () => appProcess.services.backend;

const REQUESTS = {
  Auth: () => getBackend().signIn(createTestIdToken(account)),
  callable: () => getBackend().callFunction('getAccount', {}),
  Firestore: () => getBackend().loadProfile(user),
};

beforeEach(async () => {
  account = { email: `${randomUUID()}@network.example`, displayName: 'Robin Vale' };
  device = createFakeDevice();
  appProcess = await startAppProcess({ device, radio: createRadio() });
  user = await REQUESTS.Auth();
});

afterEach(() => appProcess.terminate());

describe.each(Object.entries(REQUESTS))('%s request', (_name, sendRequest) => {
  test('succeeds online', async () => {
    await expect(sendRequest()).resolves.toEqual(expect.any(Object));
  });

  test.each(['airplane', 'captivePortal'])('fails in network mode %s', async networkMode => {
    device.setState({ networkMode });

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'serverUnreachable' });
  });

  test('stays pending on a silent network', async () => {
    device.setState({ networkMode: 'silent' });

    await expect(pTimeout(sendRequest(), { milliseconds: 500 })).rejects.toThrow(TimeoutError);
  });
});

test('another client works while the device is offline', async () => {
  device.setState({ networkMode: 'airplane' });

  const client = await signInClient(account);

  await expect(client.callFunction('getAccount')).resolves.toMatchObject({ organizations: [] });
});

test('a call whose response is lost still takes effect', async () => {
  const input = { orgId: randomUUID(), name: 'Vale Roofing' };
  device.setState({ lostResponseFunctionName: 'createOrganization' });

  await expect(getBackend().callFunction('createOrganization', input)).rejects.toMatchObject({
    reason: 'serverUnreachable',
  });

  const { organizations } = await REQUESTS.callable();
  expect(organizations).toMatchObject([{ name: 'Vale Roofing' }]);
});

test('the sign-in survives an app restart', async () => {
  await appProcess.terminate();

  appProcess = await startAppProcess({ device, radio: createRadio() });
  await appProcess.firebase.auth.authStateReady();

  expect(appProcess.firebase.auth.currentUser.uid).toBe(user.userId);
});
