import { MINUTE_MS } from '../../../functions/domain/limits.js';
import { saveClockState } from '../../storage/clockStorage.js';
import { clockStateChanged } from '../reducers/snapshotReducer.js';
import { runInBackground } from './errorActions.js';

const SET_BACK_TOLERANCE_MS = 5 * MINUTE_MS;

/** The phone's clock, corrected by its offset from the server's. */
const getCurrentTime =
  () =>
  (_dispatch, getState, { clock }) =>
    clock.getNow() + getState().snapshot.serverOffsetMs;

/** Records the latest time seen. A clock that was set back stays flagged until a refresh. */
const checkClock =
  () =>
  (dispatch, getState, { clock, keyValueStore }) => {
    const { latestDeviceTime, isSetBack } = getState().snapshot.clockState;
    const deviceTime = clock.getNow();
    const clockState = {
      latestDeviceTime: Math.max(latestDeviceTime, deviceTime),
      isSetBack: isSetBack || deviceTime < latestDeviceTime - SET_BACK_TOLERANCE_MS,
    };
    dispatch(clockStateChanged(clockState));
    dispatch(runInBackground(() => saveClockState(keyValueStore, clockState)));
  };

export { checkClock, getCurrentTime };
