const createFakeSystemPermissions = deviceState => {
  const getStatus = kind => deviceState.getState()[`${kind}Permission`];

  const checkPermission = async kind => getStatus(kind) === 'granted';

  /** The simulated user allows an undetermined permission when prompted. */
  const requestPermission = async kind => {
    if (getStatus(kind) === 'undetermined') {
      deviceState.setState({ [`${kind}Permission`]: 'granted' });
    }
    return checkPermission(kind);
  };

  return {
    checkPermission,
    requestPermission,
    openAppSettings: async () => deviceState.setState({ openedSettingsPage: 'app' }),
    openBluetoothSettings: async () => deviceState.setState({ openedSettingsPage: 'bluetooth' }),
  };
};

export { createFakeSystemPermissions };
