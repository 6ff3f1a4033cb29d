import { isOnSite } from '../../../functions/domain/geography.js';
import { selectLock } from '../selectors/lockSelectors.js';
import { selectSite } from '../selectors/siteSelectors.js';
import { readLockStatus } from './connectionActions.js';
import { runInBackground } from './errorActions.js';
import { getRecentPosition, requestPosition } from './positionActions.js';
import { callServer } from './serverActions.js';
import { refreshSnapshot } from './snapshotActions.js';
import { uploadQueuedEvents } from './uploadActions.js';

/** The server accepts the caller as the holder only after their unlock has reached it. */
const callServerAsHolder = (functionName, input) => async dispatch => {
  await dispatch(uploadQueuedEvents());
  return dispatch(callServer(functionName, input));
};

const checkLockInRange =
  lockId =>
  async (dispatch, _getState, { systemPermissions }) =>
    (await systemPermissions.requestPermission('bluetooth')) &&
    dispatch(runInBackground(readLockStatus(lockId)));

/** Presence is a fix inside the site's radius or, failing that, the lock in Bluetooth range. */
const provePresence = lockId => async (dispatch, getState) => {
  await dispatch(runInBackground(requestPosition()));
  const position = dispatch(getRecentPosition());
  const site = selectSite(getState(), selectLock(getState(), lockId)?.siteId);
  if (site && isOnSite(position, site)) {
    return { position, isLockInRange: false };
  }
  return { position: null, isLockInRange: await dispatch(checkLockInRange(lockId)) };
};

const answerTransfer =
  ({ transferId, lockId, isAccepted }) =>
  async dispatch => {
    const presence = isAccepted ? await dispatch(provePresence(lockId)) : {};
    await dispatch(callServer('answerTransfer', { transferId, isAccepted, ...presence }));
    await dispatch(runInBackground(refreshSnapshot()));
  };

export { answerTransfer, callServerAsHolder };
