import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

// iOS is 'inactive' under a system prompt such as Face ID, which must not interrupt a flow.
const getIsInForeground = () => AppState.currentState !== 'background';

const useIsInForeground = () => useSyncExternalStore(subscribeToAppState, getIsInForeground);

/** True while the user can see the calling screen. */
const useIsScreenActive = () => {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  return isFocused && isInForeground;
};

export { useIsInForeground, useIsScreenActive };
