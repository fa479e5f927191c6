import './themes/global.css';

import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {ToastHost} from './components/ToastHost';
import {LocaleProvider} from './contexts/LocaleProvider';
import {ServicesContext} from './contexts/ServicesContext';
import {ThemeProvider} from './contexts/ThemeProvider';
import {TimeProvider} from './contexts/TimeProvider';
import {RootNavigator} from './navigation/RootNavigator';
import {ErrorBoundary} from './screens/launch/ErrorBoundary';
import {LaunchGuard} from './screens/launch/LaunchGuard';
import type {AppRuntime} from './store/startApp';

interface AppProps {
  runtime: AppRuntime;
  initialSafeAreaMetrics?: Metrics;
}

export function App({runtime, initialSafeAreaMetrics}: AppProps) {
  return (
    <SafeAreaProvider
      initialMetrics={initialSafeAreaMetrics ?? initialWindowMetrics}>
      <StoreProvider store={runtime.store}>
        <ServicesContext value={runtime.services}>
          <ThemeProvider>
            <LocaleProvider>
              <TimeProvider>
                <ErrorBoundary>
                  <LaunchGuard>
                    <RootNavigator />
                  </LaunchGuard>
                </ErrorBoundary>
                <ToastHost />
              </TimeProvider>
            </LocaleProvider>
          </ThemeProvider>
        </ServicesContext>
      </StoreProvider>
    </SafeAreaProvider>
  );
}
