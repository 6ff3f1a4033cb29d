import { AppError } from '../../errors.js';
import { refreshRequested } from '../reducers/syncReducer.js';
import { callLock, syncLock } from './connectionActions.js';
import { callServer } from './serverActions.js';
import { refreshSnapshot } from './snapshotActions.js';
import { uploadQueuedEvents } from './uploadActions.js';

/** Resolves to the id of the paired lock, which has no name yet. */
const pairLock =
  serial =>
  async (dispatch, _getState, { lockTransport }) => {
    try {
      const { lockId } = await lockTransport.pair(serial, lockPublicKey =>
        dispatch(callServer('pairLock', { serial, lockPublicKey })),
      );
      await dispatch(refreshSnapshot());
      return lockId;
    } catch (error) {
      // The lock may be paired all the same, and only a refresh can offer "Finish setup" for it.
      dispatch(refreshRequested());
      throw error;
    }
  };

/** Erases the lock's keys, codes and log, after that log has reached the server. */
const resetLock =
  lockId =>
  async (dispatch, _getState, { systemPermissions }) => {
    if (!(await systemPermissions.requestPermission('bluetooth'))) {
      throw new AppError('bluetoothDenied');
    }
    await dispatch(syncLock(lockId));
    await dispatch(uploadQueuedEvents());
    const { result } = await dispatch(callLock(lockId, 'resetLock'));
    if (result !== 'ok') {
      throw new AppError(result);
    }
  };

export { pairLock, resetLock };
