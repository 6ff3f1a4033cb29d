import chunk from 'lodash-es/chunk.js';
import difference from 'lodash-es/difference.js';

const PREFIX = 'credentials/';

// A keychain write costs milliseconds whatever its size, so one secret holds many credentials.
const CREDENTIALS_PER_SECRET = 100;

const listSecretNames = async keychain =>
  (await keychain.listSecretNames()).filter(name => name.startsWith(PREFIX));

const deleteSecrets = (keychain, names) =>
  Promise.all(names.map(name => keychain.deleteSecret(name)));

/** Returns the credentials of `userId` by lock id. The iOS keychain can outlive an install. */
const loadCredentials = async (keychain, userId) => {
  const names = await listSecretNames(keychain);
  const secrets = await Promise.all(names.map(name => keychain.getSecret(name)));
  const ownPages = secrets
    .map(secret => JSON.parse(secret))
    .filter(page => page?.userId === userId);
  return Object.fromEntries(ownPages.flatMap(page => page.entries));
};

const saveCredentials = async (keychain, userId, credentials) => {
  const pages = chunk(Object.entries(credentials), CREDENTIALS_PER_SECRET);
  const names = pages.map((_page, index) => `${PREFIX}${index}`);
  await Promise.all(
    pages.map((entries, index) =>
      keychain.setSecret(names[index], JSON.stringify({ userId, entries })),
    ),
  );
  await deleteSecrets(keychain, difference(await listSecretNames(keychain), names));
};

const removeCredentials = async keychain =>
  deleteSecrets(keychain, await listSecretNames(keychain));

export { loadCredentials, removeCredentials, saveCredentials };
