import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// Google Sign-In and Crashlytics keep their own items in the same iOS keychain.
const SERVICE_PREFIX = 'yardkey.';

const getService = name => `${SERVICE_PREFIX}${name}`;

/** An item that cannot be decrypted, as after a Keystore reset, counts as absent. */
const getSecret = async name => {
  try {
    const item = await getGenericPassword({ service: getService(name) });
    return item ? item.password : null;
  } catch {
    return null;
  }
};

const setSecret = async (name, value) => {
  const result = await setGenericPassword(name, value, {
    service: getService(name),
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store the secret "${name}"`);
  }
};

const deleteSecret = async name => {
  await resetGenericPassword({ service: getService(name) });
};

const listSecretNames = async () => {
  const services = await getAllGenericPasswordServices();
  return services
    .filter(service => service.startsWith(SERVICE_PREFIX))
    .map(service => service.slice(SERVICE_PREFIX.length));
};

const keychain = { getSecret, setSecret, deleteSecret, listSecretNames };

export { keychain };
