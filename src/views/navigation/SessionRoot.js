import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { colors } from '../../assets/colors.js';
import { selectOrgId, selectUserId } from '../../redux/selectors/sessionSelectors.js';
import ConfirmProvider from '../components/ConfirmProvider.js';
import { useClosingReminders } from '../hooks/useClosingReminders.js';
import { useNotifications } from '../hooks/useNotifications.js';
import { useSession } from '../hooks/useSession.js';
import Launch from '../Launch.js';
import QueryProvider from './QueryProvider.js';
import RootStack from './RootStack.js';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
    border: colors.divider,
  },
};

const selectScopeKey = state =>
  [selectUserId(state), selectOrgId(state), state.snapshot.role].join();

/** Screens and cached lists start afresh whenever the user, organization or role changes. */
const SessionRoot = () => {
  const navigationRef = useNavigationContainerRef();
  const isSessionRestored = useSession();
  const scopeKey = useSelector(selectScopeKey);
  useNotifications(navigationRef);
  useClosingReminders();

  if (!isSessionRestored) {
    return <Launch />;
  }
  return (
    <QueryProvider key={scopeKey}>
      <ConfirmProvider>
        <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
          <BottomSheetModalProvider>
            <RootStack />
          </BottomSheetModalProvider>
        </NavigationContainer>
      </ConfirmProvider>
    </QueryProvider>
  );
};

export default SessionRoot;
