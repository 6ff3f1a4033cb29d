import { useServices } from './useServices.js';

const APP_SETTINGS_REASONS = [
  'bluetoothDenied',
  'cameraDenied',
  'locationInaccurate',
  'locationNeeded',
];

/** The props of a Button to the system settings page that fixes `reason`, if there is one. */
const useSettingsAction = reason => {
  const { systemPermissions } = useServices();
  const label = 'Open Settings';
  if (reason === 'bluetoothOff') {
    return { label, onPress: systemPermissions.openBluetoothSettings };
  }
  return APP_SETTINGS_REASONS.includes(reason)
    ? { label, onPress: systemPermissions.openAppSettings }
    : null;
};

export { useSettingsAction };
