import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { AppError } from '../../errors.js';
import { syncLock } from '../../redux/actions/connectionActions.js';
import { reportUnexpectedError } from '../../redux/actions/errorActions.js';
import { useBluetooth } from './useBluetooth.js';

// With the search's own duration, this stays under Android's limit of five scans in 30 s.
const SEARCH_PAUSE_MS = 3000;

// A slow lock may carry out a command after the phone has given up on it.
const RECHECK_DELAY_MS = 3000;

/**
 * Connects to `lockId` when the screen appears, so that a tap costs one round trip and the state on
 * screen is the lock's own. Reads the lock again after each `commandError`.
 */
const useLockConnection = (lockId, commandError = null) => {
  const dispatch = useDispatch();
  const { isReady, problemReason } = useBluetooth();
  // A refresh replaces the credential and may bring a config to deliver.
  const credential = useSelector(state => state.snapshot.credentials[lockId]?.credential);
  const [isInRange, setIsInRange] = useState(null);
  const [recheckCount, setRecheckCount] = useState(0);

  useEffect(() => {
    const requestRecheck = () => setRecheckCount(count => count + 1);
    if (commandError?.reason === 'outOfRange') {
      setIsInRange(false);
      requestRecheck();
    } else if (commandError) {
      const timer = setTimeout(requestRecheck, RECHECK_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [commandError]);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    let isCancelled = false;
    let timer = null;
    const syncWithRetry = async () => {
      try {
        await dispatch(syncLock(lockId, () => setIsInRange(true)));
      } catch (error) {
        dispatch(reportUnexpectedError(error, 'lockSync'));
        // Retrying any other failure, such as a full disk, would only keep the lock busy.
        if (error instanceof AppError && !isCancelled) {
          setIsInRange(false);
          timer = setTimeout(syncWithRetry, SEARCH_PAUSE_MS);
        }
      }
    };
    syncWithRetry();
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [credential, dispatch, isReady, lockId, recheckCount]);

  return { isInRange, problemReason };
};

export { useLockConnection };
