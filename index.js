// These two install the globals (TextDecoder, crypto.getRandomValues) that later imports need.
import 'expo';
import 'react-native-get-random-values';
import settings from './settings.json';
import { createBleManager } from './src/native/bleManager.js';
import { initializeFirebase } from './src/native/firebase.js';
import { createGoogleSignInProvider } from './src/native/googleSignIn.js';
import { registerApp } from './src/native/registerApp.js';
import { installErrorHandlers } from './src/native/errorHandlers.js';

installErrorHandlers();

registerApp({
  firebase: initializeFirebase(settings.firebase),
  signInProvider: createGoogleSignInProvider(settings),
  createBleManager,
});
