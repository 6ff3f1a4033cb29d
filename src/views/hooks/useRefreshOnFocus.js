import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { runInBackground } from '../../redux/actions/errorActions.js';
import { refreshSnapshot, refreshSnapshotIfOlder } from '../../redux/actions/snapshotActions.js';

const MAX_AGE_MS = 15_000;

/** For screens that report on other people's locks. Returns the pull-to-refresh handler. */
const useRefreshOnFocus = () => {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(runInBackground(refreshSnapshotIfOlder(MAX_AGE_MS)));
    }, [dispatch]),
  );
  return () => dispatch(refreshSnapshot());
};

export { useRefreshOnFocus };
