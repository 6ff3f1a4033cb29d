import 'expo';
import 'react-native-get-random-values';

import { initializeFirebase } from '../src/native/firebase.js';
import { registerApp } from '../src/native/registerApp.js';
import { HOST, PREVIEW_PORT } from './addresses.js';
import { connectToEmulators, EMULATOR_APP_OPTIONS } from './backend/connectToEmulators.js';
import { installAccountPrompt } from './fakes/accountPrompt.js';
import { createFakeClock } from './fakes/fakeClock.js';
import { followRemoteClock } from './fakes/remoteClock.js';
import { createTestSignInProvider } from './fakes/testLogin.js';
import { createFakeBleManager } from './simulator/fakeBleManager.js';
import { createRemoteRadio } from './simulator/radioSocket.js';

const SOCKET_ORIGIN = `ws://${HOST}:${PREVIEW_PORT}`;

const firebase = initializeFirebase(EMULATOR_APP_OPTIONS);
connectToEmulators(firebase);

const clock = createFakeClock();
followRemoteClock(clock, `${SOCKET_ORIGIN}/clock`).catch(console.error);

registerApp({
  firebase,
  clock,
  signInProvider: createTestSignInProvider(installAccountPrompt()),
  createBleManager: () =>
    createFakeBleManager({ radio: createRemoteRadio(`${SOCKET_ORIGIN}/radio`) }),
});
