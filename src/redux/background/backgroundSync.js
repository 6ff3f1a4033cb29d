import { AppState } from 'react-native';

import { MINUTE_MS } from '../../../functions/domain/limits.js';
import { checkClock } from '../actions/clockActions.js';
import { runInBackground } from '../actions/errorActions.js';
import { uploadProfile } from '../actions/profileActions.js';
import { refreshSnapshot, refreshSnapshotIfOlder } from '../actions/snapshotActions.js';
import { uploadQueuedEvents, uploadQueuedPhotos } from '../actions/uploadActions.js';
import { reachabilityChanged } from '../reducers/syncReducer.js';
import {
  selectIsServerReachable,
  selectIsSignInNeeded,
  selectUser,
} from '../selectors/sessionSelectors.js';
import { createRetryingTask } from './retryingTask.js';
import { watchState } from './watchState.js';

const MAX_SNAPSHOT_AGE_MS = 60 * MINUTE_MS;

/** Keeps the signed-in user's snapshot fresh and their queue uploading. Returns the stop function. */
const startBackgroundSync = (store, { lockTransport, network }) => {
  const { dispatch, getState } = store;
  const createTask = thunk => createRetryingTask(() => dispatch(runInBackground(thunk)));

  const refreshTask = createTask(refreshSnapshot());
  const profileTask = createTask(uploadProfile());
  // Photos have their own task, so that a slow one never holds up the next event.
  const photoTask = createTask(uploadQueuedPhotos());
  const eventTask = createTask(async () => {
    await dispatch(uploadQueuedEvents());
    photoTask.requestRun();
  });

  const requestUploads = () => {
    eventTask.requestRun();
    profileTask.requestRun();
  };

  const requestFullSync = () => {
    refreshTask.requestRun();
    requestUploads();
  };

  let wasConnected = true;
  const handleNetworkChange = isConnected => {
    if (!isConnected) {
      dispatch(reachabilityChanged(false));
    } else if (!wasConnected || !selectIsServerReachable(getState())) {
      requestFullSync();
    }
    wasConnected = isConnected;
  };

  // iOS also turns 'active' after Face ID, when a new credential would cost the unlock a reconnect.
  let wasInBackground = AppState.currentState === 'background';
  const handleAppStateChange = appState => {
    dispatch(checkClock());
    if (appState === 'background') {
      wasInBackground = true;
      // The idle timer stops in the background, and an open connection keeps other phones out.
      lockTransport.closeIdleConnections();
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      requestFullSync();
    }
  };

  const handleMinuteTick = () => {
    dispatch(checkClock());
    dispatch(runInBackground(refreshSnapshotIfOlder(MAX_SNAPSHOT_AGE_MS)));
  };

  const minuteTimer = setInterval(handleMinuteTick, MINUTE_MS);
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const unsubscribeFunctions = [
    watchState(store, state => state.sync.refreshRequestCount, refreshTask.requestRun),
    watchState(store, state => state.sync.uploadRequestCount, eventTask.requestRun),
    watchState(store, selectUser, profileTask.requestRun),
    watchState(store, selectIsSignInNeeded, requestFullSync),
    // The refresh's retries are also what detects that the server is back.
    watchState(store, selectIsServerReachable, isReachable =>
      isReachable ? requestUploads() : refreshTask.requestRun(),
    ),
    network.subscribe(handleNetworkChange),
  ];
  dispatch(checkClock());
  requestFullSync();

  return () => {
    clearInterval(minuteTimer);
    appStateSubscription.remove();
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    [refreshTask, profileTask, photoTask, eventTask].forEach(task => task.stop());
  };
};

export { startBackgroundSync };
