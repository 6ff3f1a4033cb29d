import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** An unknown state counts as connected, so that it never holds back an upload. */
const subscribe = listener => {
  const unsubscribe = NetInfo.addEventListener(state => listener(state.isConnected !== false));
  // iOS reports no network change to a suspended app.
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
};

const createNetwork = () => {
  // The reachability probe polls a Google host for a value that the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribe };
};

export { createNetwork };
