import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { AppError } from '../errors.js';

const CLIENT_ID_PATTERN = /^[\w-]+\.apps\.googleusercontent\.com$/;

// Google's iOS SDK terminates the app when the URL scheme derived from iosClientId is missing.
const hasSignInSettings = ({ firebase, google }) =>
  Boolean(firebase.apiKey && firebase.projectId) &&
  CLIENT_ID_PATTERN.test(google.webClientId) &&
  (Platform.OS !== 'ios' || CLIENT_ID_PATTERN.test(google.iosClientId));

/** `settings` is the content of settings.json. */
const createGoogleSignInProvider = settings => {
  const isConfigured = hasSignInSettings(settings);
  if (isConfigured) {
    GoogleSignin.configure(settings.google);
  }

  /** Resolves with null when the user closes the account chooser. */
  const requestIdToken = async () => {
    if (!isConfigured) {
      throw new AppError('signInUnavailable');
    }
    try {
      await GoogleSignin.hasPlayServices();
      const { type, data } = await GoogleSignin.signIn();
      return type === 'success' ? data.idToken : null;
    } catch (cause) {
      const lacksPlayServices = cause.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE;
      throw new AppError(lacksPlayServices ? 'playServicesMissing' : 'signInUnavailable', {
        cause,
      });
    }
  };

  /** Forgets the Google account, so that the next user of a shared phone gets the chooser. */
  const signOut = async () => {
    if (isConfigured) {
      await GoogleSignin.signOut();
    }
  };

  return { requestIdToken, signOut };
};

export { createGoogleSignInProvider };
