import { createNativeError, setUpNativePlatform } from '../../mocks/nativePlatform.js';

const loadBiometrics = nativeMethods => {
  const ReactNativeBiometrics = {
    isSensorAvailable: async () => ({ available: true, biometryType: 'Biometrics' }),
    simplePrompt: async () => ({ success: true }),
    ...nativeMethods,
  };
  setUpNativePlatform({ os: 'android', nativeModules: { ReactNativeBiometrics } });
  return require('../../src/native/biometrics.js').biometrics;
};

test('confirms the identity after a successful prompt', async () => {
  await expect(loadBiometrics().confirmIdentity('Unlock Main gate')).resolves.toBe(true);
});

test('lets the passcode stand in for a fingerprint', async () => {
  const simplePrompt = jest.fn().mockResolvedValue({ success: true });

  await loadBiometrics({ simplePrompt }).confirmIdentity('Unlock Main gate');

  expect(simplePrompt).toHaveBeenCalledWith(
    expect.objectContaining({ allowDeviceCredentials: true }),
  );
});

test('resolves with false when the prompt is cancelled', async () => {
  const simplePrompt = async () => ({ success: false, error: 'User cancellation' });

  await expect(loadBiometrics({ simplePrompt }).confirmIdentity('Unlock')).resolves.toBe(false);
});

test('maps a lockout to biometricsFailed', async () => {
  const lockoutError = createNativeError('Too many attempts.', 'Too many attempts.');
  const biometrics = loadBiometrics({ simplePrompt: jest.fn().mockRejectedValue(lockoutError) });

  await expect(biometrics.confirmIdentity('Unlock')).rejects.toMatchObject({
    reason: 'biometricsFailed',
  });
});

test('maps a missing enrollment to biometricsUnavailable', async () => {
  const isSensorAvailable = async () => ({
    available: false,
    error: 'BIOMETRIC_ERROR_NONE_ENROLLED',
  });

  await expect(
    loadBiometrics({ isSensorAvailable }).confirmIdentity('Unlock'),
  ).rejects.toMatchObject({ reason: 'biometricsUnavailable' });
});

test('treats a failed sensor query as unavailable', async () => {
  const isSensorAvailable = jest.fn().mockRejectedValue(new Error('Error detecting biometrics'));

  await expect(loadBiometrics({ isSensorAvailable }).checkAvailability()).resolves.toBe(false);
});
