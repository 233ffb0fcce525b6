import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastProvider } from './components/toast/ToastProvider';
import { DeviceProvider } from './contexts';
import { AppNavigator } from './navigation/AppNavigator';
import { AppThemeProvider } from './screens/common/AppThemeProvider';
import { ErrorBoundary } from './screens/common/ErrorBoundary';
import { createAppStore, type AppStoreOptions } from './store';
import { startApp } from './store/lifecycle';

export default function App(props: AppStoreOptions): ReactElement {
  const { device } = props;
  const [store] = useState(() => createAppStore(props));

  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <DeviceProvider device={device}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppThemeProvider>
              <ErrorBoundary onError={() => device.splashScreen.hide()}>
                <ToastProvider>
                  <AppNavigator />
                </ToastProvider>
              </ErrorBoundary>
            </AppThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </DeviceProvider>
  );
}
