import pTimeout from 'p-timeout';

import { AppError } from '../../errors.js';
import {
  loadSessionUser,
  removeSessionUser,
  saveSessionUser,
} from '../../storage/sessionStorage.js';
import { sessionClosed, sessionOpened } from '../reducers/sessionReducer.js';
import { selectUserId } from '../selectors/sessionSelectors.js';
import { runInBackground } from './errorActions.js';
import { deleteOrphanedPhotos, loadQueueSummary } from './queueActions.js';
import { callServer } from './serverActions.js';
import { eraseSnapshot, restoreSnapshot } from './snapshotActions.js';
import { flushQueue } from './uploadActions.js';

const SIGN_IN_TIMEOUT_MS = 15_000;

const openSession = user => async dispatch => {
  const [queueSummary] = await Promise.all([
    dispatch(loadQueueSummary(user.userId)),
    // The next refresh replaces an unreadable snapshot, so it must not block the launch or the queue.
    dispatch(runInBackground(restoreSnapshot(user.userId))),
  ]);
  dispatch(sessionOpened({ user, queueSummary }));
};

/** Erases the user's access and keeps their queue, which uploads when they sign in again. */
const closeSession =
  () =>
  (dispatch, _getState, { keyValueStore, mutexes, push }) =>
    mutexes.accessStorage.runExclusive(async () => {
      await removeSessionUser(keyValueStore);
      dispatch(sessionClosed());
      await Promise.all([dispatch(eraseSnapshot()), push.dismissAll()]);
    });

/** Starts from storage alone: neither the network nor Firebase Auth is awaited. */
const restoreSession =
  () =>
  async (dispatch, _getState, { keyValueStore }) => {
    const [user] = await Promise.all([
      loadSessionUser(keyValueStore),
      dispatch(runInBackground(deleteOrphanedPhotos())),
    ]);
    await dispatch(user ? openSession(user) : closeSession());
  };

const authenticateUser = async (backend, googleIdToken) => {
  const account = await backend.signIn(googleIdToken);
  const { displayName, preferences } = await backend.loadProfile(account);
  return { ...account, displayName, preferences, hasUnsentProfile: false };
};

/** Also renews a sign-in that Firebase Auth has lost, without touching that user's data. */
const signIn =
  () =>
  async (dispatch, getState, { backend, keyValueStore, signInProvider }) => {
    const googleIdToken = await signInProvider.requestIdToken();
    if (googleIdToken === null) {
      return;
    }
    const user = await pTimeout(authenticateUser(backend, googleIdToken), {
      milliseconds: SIGN_IN_TIMEOUT_MS,
      message: new AppError('signInTimeout'),
    });
    if (user.userId !== selectUserId(getState())) {
      await dispatch(closeSession());
      await saveSessionUser(keyValueStore, user);
      await dispatch(openSession(user));
    }
  };

const signOut =
  () =>
  async (dispatch, _getState, { backend, signInProvider }) => {
    await dispatch(closeSession());
    await Promise.all([backend.signOut(), signInProvider.signOut()]);
  };

const deleteAccount = () => async dispatch => {
  // Nobody could upload this user's events afterward.
  await dispatch(flushQueue());
  await dispatch(callServer('deleteAccount'));
  await dispatch(signOut());
};

export { deleteAccount, restoreSession, signIn, signOut };
