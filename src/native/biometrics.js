import ReactNativeBiometrics from 'react-native-biometrics';
import { AppError } from '../errors.js';

// The passcode is a fallback for gloves and dust masks.
const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: true });

const checkAvailability = async () => {
  try {
    const { available } = await sensor.isSensorAvailable();
    return available;
  } catch {
    return false;
  }
};

/** Resolves with false when the user cancels the prompt. */
const confirmIdentity = async promptMessage => {
  if (!(await checkAvailability())) {
    throw new AppError('biometricsUnavailable');
  }
  try {
    const { success } = await sensor.simplePrompt({ promptMessage });
    return success;
  } catch (cause) {
    throw new AppError('biometricsFailed', { cause });
  }
};

const biometrics = { checkAvailability, confirmIdentity };

export { biometrics };
