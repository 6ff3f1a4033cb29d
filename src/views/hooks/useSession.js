import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { restoreSession } from '../../redux/actions/sessionActions.js';
import { startBackgroundSync } from '../../redux/background/backgroundSync.js';
import { authUserChanged } from '../../redux/reducers/sessionReducer.js';
import { selectUserId } from '../../redux/selectors/sessionSelectors.js';
import { useServices } from './useServices.js';

/** Restores the stored session and syncs while a user is signed in. Returns whether it is restored. */
const useSession = () => {
  const store = useStore();
  const { backend, lockTransport, network } = useServices();
  const isRestored = useSelector(state => state.session.isRestored);
  const userId = useSelector(selectUserId);
  const [restoreError, setRestoreError] = useState(null);

  useEffect(() => {
    if (!isRestored) {
      store.dispatch(restoreSession()).catch(setRestoreError);
    }
  }, [isRestored, store]);

  useEffect(
    () => backend.subscribeToUserId(authUserId => store.dispatch(authUserChanged(authUserId))),
    [backend, store],
  );

  useEffect(() => {
    if (userId) {
      return startBackgroundSync(store, { lockTransport, network });
    }
  }, [lockTransport, network, store, userId]);

  if (restoreError) {
    // The error boundary reports it and offers Retry.
    throw restoreError;
  }
  return isRestored;
};

export { useSession };
