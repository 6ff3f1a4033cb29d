import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NotifierWrapper } from 'react-native-notifier';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { createAppStore } from './src/redux/store.js';
import ErrorBoundary from './src/views/components/ErrorBoundary.js';
import { ServicesContext } from './src/views/hooks/useServices.js';
import SessionRoot from './src/views/navigation/SessionRoot.js';

const App = ({ services }) => {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ErrorBoundary crashReporter={services.crashReporter}>
          <ServicesContext value={services}>
            <Provider store={store}>
              <NotifierWrapper>
                <SessionRoot />
              </NotifierWrapper>
            </Provider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
