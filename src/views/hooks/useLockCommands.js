import { useEffect, useState } from 'react';
import { AccessibilityInfo, Vibration } from 'react-native';
import { useDispatch } from 'react-redux';

import { closeLock, unlockLock } from '../../redux/actions/commandActions.js';
import { syncLockIfBehind } from '../../redux/actions/connectionActions.js';
import { runInBackground } from '../../redux/actions/errorActions.js';
import { useTask } from './useTask.js';

const SUCCESS_VIBRATION_MS = 200;

const signalSuccess = announcement => {
  Vibration.vibrate(SUCCESS_VIBRATION_MS);
  AccessibilityInfo.announceForAccessibility(announcement);
};

/** Runs one command at a time. While `photoRequest` is set, the screen shows the camera. */
const useLockCommands = lockId => {
  const dispatch = useDispatch();
  const [step, setStep] = useState(null);
  const [photoRequest, setPhotoRequest] = useState(null);

  // A screen that closes with the camera open cancels the unlock, which frees the lock.
  useEffect(() => () => photoRequest?.resolve(null), [photoRequest]);

  const takePhoto = async () => {
    const photoPath = await new Promise(resolve => setPhotoRequest({ resolve }));
    setPhotoRequest(null);
    return photoPath;
  };

  const performUnlock = async isOverride => {
    setStep('access');
    if (await dispatch(unlockLock({ lockId, isOverride, onStep: setStep, takePhoto }))) {
      signalSuccess('Unlocked');
    }
  };

  const performLock = async () => {
    setStep('lock');
    await dispatch(closeLock(lockId));
    signalSuccess('Locked');
  };

  const task = useTask(async performCommand => {
    try {
      await performCommand();
      dispatch(runInBackground(syncLockIfBehind(lockId)));
    } finally {
      setStep(null);
    }
  });

  return {
    step,
    photoRequest,
    error: task.error,
    requestUnlock: () => task.run(() => performUnlock(false)),
    requestOverride: () => task.run(() => performUnlock(true)),
    requestLock: () => task.run(performLock),
  };
};

export { useLockCommands };
