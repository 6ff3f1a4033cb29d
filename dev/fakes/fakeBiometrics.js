import { AppError } from '../../src/errors.js';

const createFakeBiometrics = deviceState => ({
  checkAvailability: async () => deviceState.getState().biometricResult !== 'unavailable',
  confirmIdentity: async () => {
    const { biometricResult } = deviceState.getState();
    if (biometricResult === 'unavailable') {
      throw new AppError('biometricsUnavailable');
    }
    if (biometricResult === 'failed') {
      throw new AppError('biometricsFailed');
    }
    return biometricResult === 'confirmed';
  },
});

export { createFakeBiometrics };
