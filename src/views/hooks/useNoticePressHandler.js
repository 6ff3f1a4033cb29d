import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { reportUnexpectedError } from '../../redux/actions/errorActions.js';
import { refreshSnapshot } from '../../redux/actions/snapshotActions.js';
import { answerTransfer } from '../../redux/actions/transferActions.js';
import { selectLock } from '../../redux/selectors/lockSelectors.js';
import { selectOrgId, selectUserId } from '../../redux/selectors/sessionSelectors.js';
import { showErrorBanner, showSuccessBanner } from '../banners.js';

const getRoute = ({ type, lockId, eventId }) =>
  type === 'flaggedEvent'
    ? { name: 'event', params: { eventId } }
    : { name: 'lock', params: { lockId } };

/** Returns the handler for a press on a notice or on its Accept or Decline action. */
const useNoticePressHandler = navigationRef => {
  const store = useStore();
  const [route, setRoute] = useState(null);

  // Switching organization replaces the navigator, and an effect runs after the new one mounts.
  useEffect(() => {
    if (route) {
      navigationRef.navigate(route.name, route.params);
    }
  }, [navigationRef, route]);

  return useCallback(
    async ({ actionId, data }) => {
      const state = store.getState();
      if (data.userId !== selectUserId(state)) {
        return;
      }
      try {
        if (data.orgId !== selectOrgId(state) || !selectLock(state, data.lockId)) {
          await store.dispatch(refreshSnapshot(data.orgId));
        }
        if (actionId !== 'decline') {
          setRoute(getRoute(data));
        }
        if (actionId !== 'default') {
          const isAccepted = actionId === 'accept';
          await store.dispatch(answerTransfer({ ...data, isAccepted }));
          showSuccessBanner(isAccepted ? "You're now responsible" : 'Declined');
        }
      } catch (error) {
        store.dispatch(reportUnexpectedError(error, 'noticePress'));
        showErrorBanner("That didn't go through", error);
      }
    },
    [store],
  );
};

export { useNoticePressHandler };
