import { doc, runTransaction } from 'firebase/firestore';
import pTimeout from 'p-timeout';

import { MAX_NAME_LENGTH } from '../../functions/domain/limits.js';
import { AppError } from '../errors.js';

const TIMEOUT_MS = 30_000;

const DEFAULT_PREFERENCES = {
  isBiometricRequired: false,
  notifications: {
    transfers: true,
    overrides: true,
    leftOpen: true,
    lockHealth: true,
    security: true,
  },
};

const buildProfile = ({ displayName, email }) => ({
  displayName: (displayName?.trim() || email.split('@')[0]).slice(0, MAX_NAME_LENGTH),
  email,
  createdAt: Date.now(),
  preferences: DEFAULT_PREFERENCES,
});

const createProfileClient = firestore => {
  // A transaction fails when offline, whereas a plain write would stay pending in memory.
  const runProfileTransaction = async (userId, update) => {
    const reference = doc(firestore, 'users', userId);
    try {
      return await pTimeout(
        runTransaction(firestore, transaction => update(transaction, reference), {
          maxAttempts: 2,
        }),
        { milliseconds: TIMEOUT_MS },
      );
    } catch (error) {
      throw new AppError('serverUnreachable', { cause: error });
    }
  };

  /** Returns the profile of `user`, creating it on the first sign-in. */
  const loadProfile = user =>
    runProfileTransaction(user.userId, async (transaction, reference) => {
      const document = await transaction.get(reference);
      if (document.exists()) {
        return document.data();
      }
      const profile = buildProfile(user);
      transaction.set(reference, profile);
      return profile;
    });

  const saveProfile = (userId, fields) =>
    runProfileTransaction(userId, async (transaction, reference) => {
      transaction.update(reference, fields);
    });

  return { loadProfile, saveProfile };
};

export { createProfileClient };
