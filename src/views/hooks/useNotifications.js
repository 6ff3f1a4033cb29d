import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { runInBackground } from '../../redux/actions/errorActions.js';
import { receiveNotification } from '../../redux/actions/notificationActions.js';
import {
  selectIsAuthenticated,
  selectOrgId,
  selectUserId,
} from '../../redux/selectors/sessionSelectors.js';
import { hideBanner, showAlertBanner, showTransferBanner } from '../banners.js';
import { useNoticePressHandler } from './useNoticePressHandler.js';
import { useServices } from './useServices.js';

const buildBannerContent = ({ title, body, category, data }, handlePress) => {
  const createPressHandler = actionId => () => {
    hideBanner();
    handlePress({ actionId, data });
  };
  const actions =
    category === 'transfer'
      ? [
          { label: 'Accept', onPress: createPressHandler('accept') },
          { label: 'Decline', variant: 'outline', onPress: createPressHandler('decline') },
        ]
      : [
          { label: 'View', variant: 'outline', onPress: createPressHandler('default') },
          { label: 'Dismiss', variant: 'neutral', onPress: hideBanner },
        ];
  return { title, description: body, actions };
};

/** Shows each of the signed-in user's notifications once, and acts on presses. */
const useNotifications = navigationRef => {
  const dispatch = useDispatch();
  const store = useStore();
  const { push } = useServices();
  const userId = useSelector(selectUserId);
  const isAuthenticated = useSelector(selectIsAuthenticated);
  const handlePress = useNoticePressHandler(navigationRef);

  useEffect(() => {
    if (userId) {
      return push.onPress(handlePress);
    }
  }, [handlePress, push, userId]);

  useEffect(() => {
    if (!isAuthenticated) {
      return;
    }
    const isOnMyLocks = ({ category, data }) =>
      category === 'transfer' &&
      data.orgId === selectOrgId(store.getState()) &&
      navigationRef.getCurrentRoute()?.name === 'locks';

    const presentNotification = async notification => {
      const notice = await dispatch(receiveNotification(notification));
      if (!notice) {
        return;
      }
      // An alert goes to the system's tray, where it waits to be read. A transfer is a live exchange.
      if (!notification.transferId || AppState.currentState === 'background') {
        if (!(await push.show(notice))) {
          showAlertBanner(buildBannerContent(notice, handlePress));
        }
      } else if (!isOnMyLocks(notice)) {
        showTransferBanner(buildBannerContent(notice, handlePress));
      }
    };

    const unsubscribe = push.onMessage(notification =>
      dispatch(runInBackground(() => presentNotification(notification))),
    );
    dispatch(runInBackground(() => push.register()));
    return () => {
      unsubscribe();
      push.unregister();
    };
  }, [dispatch, handlePress, isAuthenticated, navigationRef, push, store, userId]);
};

export { useNotifications };
