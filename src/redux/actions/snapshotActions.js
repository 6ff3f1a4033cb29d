import clamp from 'lodash-es/clamp.js';

import { sortByName } from '../../sortByName.js';
import { loadClockState, saveClockState } from '../../storage/clockStorage.js';
import {
  loadCredentials,
  removeCredentials,
  saveCredentials,
} from '../../storage/credentialStorage.js';
import { loadObservations, removeObservations } from '../../storage/observationStorage.js';
import { loadSnapshot, removeSnapshot, saveSnapshot } from '../../storage/snapshotStorage.js';
import { locksObserved } from '../reducers/locksReducer.js';
import { snapshotCleared, snapshotLoaded } from '../reducers/snapshotReducer.js';
import { reachabilityChanged, refreshApplied, refreshStarted } from '../reducers/syncReducer.js';
import { selectOrgId, selectUserId } from '../selectors/sessionSelectors.js';
import { getCurrentTime } from './clockActions.js';
import { runInBackground } from './errorActions.js';
import { callServer } from './serverActions.js';

const restoreSnapshot =
  userId =>
  async (dispatch, _getState, { keyValueStore, keychain }) => {
    const [snapshot, credentials, observations, clockState] = await Promise.all([
      loadSnapshot(keyValueStore, userId),
      loadCredentials(keychain, userId),
      loadObservations(keyValueStore),
      loadClockState(keyValueStore),
    ]);
    if (snapshot) {
      dispatch(snapshotLoaded({ ...snapshot, credentials, clockState }));
      dispatch(locksObserved(observations));
    }
  };

/** The caller holds `mutexes.accessStorage`. */
const eraseSnapshot =
  () =>
  async (dispatch, _getState, { keyValueStore, keychain, lockTransport }) => {
    dispatch(snapshotCleared());
    await Promise.all([
      lockTransport.disconnectAll(),
      removeCredentials(keychain),
      removeSnapshot(keyValueStore),
      removeObservations(keyValueStore),
    ]);
  };

const applySnapshot =
  (userId, { credentials, ...snapshot }) =>
  async (dispatch, _getState, { clock, keyValueStore, keychain }) => {
    const clockState = { latestDeviceTime: clock.getNow(), isSetBack: false };
    dispatch(snapshotLoaded({ ...snapshot, credentials, clockState }));
    // With a full disk the refresh still holds until the app restarts.
    await dispatch(
      runInBackground(async () => {
        await saveClockState(keyValueStore, clockState);
        await saveCredentials(keychain, userId, credentials);
        await saveSnapshot(keyValueStore, userId, snapshot);
      }),
    );
  };

const fetchSnapshot =
  orgId =>
  async (dispatch, _getState, { clock }) => {
    const sentAt = clock.getNow();
    const snapshot = await dispatch(callServer('getSnapshot', { orgId }));
    // The server read its clock at some point during the call, which may have spanned a suspension
    // of the app. The offset is the smallest one that is consistent with that.
    const { serverTime } = snapshot;
    return {
      ...snapshot,
      // Collation is slow on Hermes, so it happens here and not at launch or after each unlock.
      locks: sortByName(snapshot.locks, lock => lock.name ?? ''),
      serverOffsetMs: clamp(0, serverTime - clock.getNow(), serverTime - sentAt),
    };
  };

/** The snapshot of `orgId`, else of another organization of the user, else null. */
const fetchAvailableSnapshot = orgId => async dispatch => {
  if (orgId) {
    try {
      return await dispatch(fetchSnapshot(orgId));
    } catch (error) {
      if (error.reason !== 'notMember') {
        throw error;
      }
    }
  }
  const { organizations } = await dispatch(callServer('getAccount'));
  return organizations.length > 0 ? dispatch(fetchSnapshot(organizations[0].id)) : null;
};

/**
 * Only a refresh decides reachability. Regaining it retries every other call, so a single failing
 * function that could also clear it would be retried without backoff.
 */
const trackReachability = thunk => async dispatch => {
  try {
    const result = await dispatch(thunk);
    dispatch(reachabilityChanged(true));
    return result;
  } catch (error) {
    if (error.reason === 'serverUnreachable') {
      dispatch(reachabilityChanged(false));
    }
    throw error;
  }
};

/** Refreshes the snapshot. With `nextOrgId`, switches to that organization. */
const refreshSnapshot =
  nextOrgId =>
  async (dispatch, getState, { mutexes }) => {
    const userId = selectUserId(getState());
    const currentOrgId = selectOrgId(getState());
    const isSwitch = Boolean(nextOrgId) && nextOrgId !== currentOrgId;
    dispatch(refreshStarted());
    const refreshNumber = getState().sync.startedRefreshNumber;

    const snapshot = await dispatch(
      trackReachability(fetchAvailableSnapshot(nextOrgId ?? currentOrgId)),
    );

    await mutexes.accessStorage.runExclusive(async () => {
      const { appliedRefreshNumber, startedRefreshNumber } = getState().sync;
      const isOutdated = !isSwitch && refreshNumber <= appliedRefreshNumber;
      if (isOutdated || selectUserId(getState()) !== userId) {
        return;
      }
      // A switch outdates every refresh in flight, since those are for the previous organization.
      dispatch(refreshApplied(isSwitch ? startedRefreshNumber : refreshNumber));
      await dispatch(snapshot ? applySnapshot(userId, snapshot) : eraseSnapshot());
    });
  };

const refreshSnapshotIfOlder = maxAgeMs => async (dispatch, getState) => {
  const { orgId, serverTime } = getState().snapshot;
  if (orgId && dispatch(getCurrentTime()) - serverTime > maxAgeMs) {
    await dispatch(refreshSnapshot());
  }
};

export { eraseSnapshot, refreshSnapshot, refreshSnapshotIfOlder, restoreSnapshot };
