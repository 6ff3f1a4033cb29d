import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { runInBackground } from '../../redux/actions/errorActions.js';
import { prefetchPosition } from '../../redux/actions/positionActions.js';
import { useIsScreenActive } from './useIsScreenActive.js';

/** Takes a fix every `intervalMs` while the screen is visible, if location is already allowed. */
const usePositionPrefetch = ({ intervalMs, isEnabled = true }) => {
  const dispatch = useDispatch();
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isEnabled || !isScreenActive) {
      return;
    }
    const takeFix = () => dispatch(runInBackground(prefetchPosition()));
    takeFix();
    const timer = setInterval(takeFix, intervalMs);
    return () => clearInterval(timer);
  }, [dispatch, intervalMs, isEnabled, isScreenActive]);
};

export { usePositionPrefetch };
