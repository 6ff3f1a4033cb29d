import { AppError } from '../../errors.js';
import { evaluateCachedAccess } from '../selectors/accessSelectors.js';
import { selectLock } from '../selectors/lockSelectors.js';
import { selectUser } from '../selectors/sessionSelectors.js';
import { recordDenial, sendCommand } from './attemptActions.js';
import { checkClock, getCurrentTime } from './clockActions.js';
import { getLockTarget } from './connectionActions.js';
import { runInBackground } from './errorActions.js';
import { getRecentPosition, requestPosition } from './positionActions.js';

const POSITION_REASONS = ['locationNeeded', 'locationInaccurate', 'outsideSiteArea'];

/** A recent fix can allow an unlock, but only a new fix can deny one. */
const decideAccess = (lock, onStep) => async (dispatch, getState) => {
  const evaluateAt = position => {
    dispatch(checkClock());
    const now = dispatch(getCurrentTime());
    return evaluateCachedAccess({ snapshot: getState().snapshot, lock, now, position });
  };

  const recentPosition = dispatch(getRecentPosition());
  const decision = evaluateAt(recentPosition);
  if (!POSITION_REASONS.includes(decision.reason)) {
    // A denial that has nothing to do with location does not reveal where the user is.
    return { ...decision, position: decision.allowed ? recentPosition : null };
  }
  onStep('location');
  return dispatch(requestPosition()).then(
    position => ({ ...evaluateAt(position), position }),
    error => ({ allowed: false, reason: error.reason ?? 'locationUnavailable', position: null }),
  );
};

/** Resolves to the position to log. Logs and throws a denial. */
const requireAccess = (lock, onStep) => async dispatch => {
  const decision = await dispatch(decideAccess(lock, onStep));
  if (!decision.allowed) {
    await dispatch(recordDenial(lock, decision));
    throw new AppError(decision.reason);
  }
  return decision.position;
};

/**
 * Runs the unlock flow and resolves to false if the user cancels it. `onStep` receives 'location',
 * 'biometrics', 'photo' or 'command'. `takePhoto` resolves to a file path, or null on cancel.
 */
const unlockLock =
  ({ lockId, isOverride, onStep, takePhoto }) =>
  async (dispatch, getState, { biometrics, lockTransport, systemPermissions }) => {
    const { lock, target } = dispatch(getLockTarget(lockId));
    const { preferences } = selectUser(getState());
    const releaseConnection = lockTransport.retainConnection(target);
    // The connection is made while the other steps run. The command reports a failure to connect.
    dispatch(runInBackground(() => lockTransport.connectToLock(target)));
    try {
      await dispatch(requireAccess(lock, onStep));

      if (preferences.isBiometricRequired) {
        onStep('biometrics');
        if (!(await biometrics.confirmIdentity(`Unlock ${lock.name}`))) {
          return false;
        }
      }

      let photoPath = null;
      if (lock.photoRequired) {
        onStep('photo');
        if (!(await systemPermissions.requestPermission('camera'))) {
          throw new AppError('cameraDenied');
        }
        photoPath = await takePhoto();
        if (photoPath === null) {
          return false;
        }
      }

      // The camera may have been open for minutes.
      const position = await dispatch(requireAccess(lock, onStep));
      onStep('command');
      const command = { lockId, action: 'unlock', isOverride, position, photoPath };
      const { result } = await dispatch(sendCommand(command));
      if (result !== 'ok') {
        const holderName = selectLock(getState(), lockId)?.holderName;
        throw new AppError(result, { details: { holderName } });
      }
      return true;
    } finally {
      releaseConnection();
    }
  };

/** Locking needs no schedule, location, photo or biometric check. */
const closeLock = lockId => async dispatch => {
  const position = dispatch(getRecentPosition());
  const { result } = await dispatch(sendCommand({ lockId, action: 'lock', position }));
  if (result !== 'ok' && result !== 'alreadyLocked') {
    throw new AppError(result);
  }
};

export { closeLock, unlockLock };
