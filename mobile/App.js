import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import ErrorBoundary from './src/components/ErrorBoundary';
import FeedbackProvider from './src/components/FeedbackProvider';
import DisplayProvider from './src/features/auth/components/DisplayProvider';
import { selectActiveUserId } from './src/features/auth/sessionSlice';
import RootNavigator from './src/navigation/RootNavigator';
import { ServicesContext } from './src/services/context';
import { getCacheStorage } from './src/services/openAccount';
import { createQueryClient } from './src/services/queryClient';
import { createStore } from './src/store/createStore';

/** The entry point builds `services` with `createServices`. */
const App = ({ services }) => {
  const [{ store, persistor }] = useState(() => createStore(services.storage));
  const [queryClient] = useState(() => createQueryClient(services.network));

  const clearQueryCache = async () => {
    const userId = selectActiveUserId(store.getState());
    await getCacheStorage(services.storage, userId).clearEntries();
    queryClient.removeQueries();
  };

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <PersistGate persistor={persistor} onBeforeLift={services.tokenStore.loadToken}>
            <QueryClientProvider client={queryClient}>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <DisplayProvider>
                    <ErrorBoundary services={services} onClearCache={clearQueryCache}>
                      <FeedbackProvider>
                        <RootNavigator />
                      </FeedbackProvider>
                    </ErrorBoundary>
                  </DisplayProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </QueryClientProvider>
          </PersistGate>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
};

export default App;
