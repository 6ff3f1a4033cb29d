import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { runInBackground } from '../../redux/actions/errorActions.js';
import { receiveNotification } from '../../redux/actions/notificationActions.js';
import { selectIsAuthenticated, selectUserId } from '../../redux/selectors/sessionSelectors.js';
import { hideBanner, showNotificationBanner } from '../banners.js';
import { useNoticePressHandler } from './useNoticePressHandler.js';
import { useServices } from './useServices.js';

const showNoticeAsBanner = ({ title, body, category, data }, handlePress) => {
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
  showNotificationBanner({ title, description: body, actions });
};

/** Shows each of the signed-in user's notifications once, and acts on presses. */
const useNotifications = navigationRef => {
  const dispatch = useDispatch();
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
    const presentNotification = async notification => {
      const notice = await dispatch(receiveNotification(notification));
      // An alert goes to the system's tray, where it waits to be read. A transfer is a live exchange.
      const prefersBanner = notification.transferId && AppState.currentState !== 'background';
      if (notice && (prefersBanner || !(await push.show(notice)))) {
        showNoticeAsBanner(notice, handlePress);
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
  }, [dispatch, handlePress, isAuthenticated, push, userId]);
};

export { useNotifications };
