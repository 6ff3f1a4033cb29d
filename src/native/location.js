import Geolocation from '@react-native-community/geolocation';
import minBy from 'lodash-es/minBy.js';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { MAX_ACCURACY_M } from '../../functions/domain/geography.js';
import { AppError } from '../errors.js';
import { systemPermissions } from './systemPermissions.js';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 10_000;
const PERMISSION_DENIED_CODE = 1;
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  maximumAge: 0,
};

// iOS ignores maximumAge in a watch, and marks an invalid fix with a negative accuracy. Android
// honors maximumAge, and its timestamps can be satellite time, not comparable with Date.now().
const isUsableFix = ({ coords, timestamp }) =>
  Platform.OS !== 'ios' || (coords.accuracy >= 0 && Date.now() - timestamp <= MAX_FIX_AGE_MS);

const selectBestPosition = positions => {
  if (positions.length === 0) {
    throw new AppError('locationUnavailable');
  }
  return minBy(positions, 'accuracyM');
};

// A watch replaces getCurrentPosition, which on Android ignores its timeout and crashes when two
// calls overlap, and on iOS returns the first fix whatever its accuracy.
const acquirePosition = async () => {
  if (!(await systemPermissions.checkPermission('location'))) {
    throw new AppError('locationNeeded');
  }

  const positions = [];
  let watchId;
  const accuratePosition = new Promise((resolve, reject) => {
    const handleFix = fix => {
      if (!isUsableFix(fix)) {
        return;
      }
      const { latitude, longitude, accuracy } = fix.coords;
      const position = { lat: latitude, lng: longitude, accuracyM: accuracy };
      positions.push(position);
      if (accuracy <= MAX_ACCURACY_M) {
        resolve(position);
      }
    };
    // Every other error can be transient, so the watch goes on until the timeout.
    const handleError = cause => {
      if (cause.code === PERMISSION_DENIED_CODE) {
        reject(new AppError('locationNeeded', { cause }));
      }
    };
    watchId = Geolocation.watchPosition(handleFix, handleError, WATCH_OPTIONS);
  });

  try {
    return await pTimeout(accuratePosition, {
      milliseconds: POSITION_TIMEOUT_MS,
      fallback: () => selectBestPosition(positions),
    });
  } finally {
    Geolocation.clearWatch(watchId);
  }
};

const createLocation = () => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });

  let pendingPosition = null;

  /**
   * Resolves with the first fix within MAX_ACCURACY_M, or else the best one at the timeout.
   * Never prompts. Concurrent calls share one watch.
   */
  const getPosition = () => {
    pendingPosition ??= acquirePosition().finally(() => {
      pendingPosition = null;
    });
    return pendingPosition;
  };

  return { getPosition };
};

export { createLocation };
