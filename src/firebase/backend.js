import { createAuthClient } from './authClient.js';
import { createCallableClient } from './callableClient.js';
import { createProfileClient } from './profileClient.js';

const createBackend = ({ auth, firestore, functions }) => ({
  ...createAuthClient(auth),
  ...createCallableClient({ auth, functions }),
  ...createProfileClient(firestore),
});

export { createBackend };
