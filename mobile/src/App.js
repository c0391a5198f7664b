import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ICON_FONT } from './components/Icon';
import { ToastProvider } from './components/ToastProvider';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { createServices } from './services';
import { FONT_FILES, useTheme } from './styles/theme';

function App({ services }) {
  const { paperTheme } = useTheme();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const [isStarted, setIsStarted] = useState(false);
  const isReady = isStarted && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    const startPromise = services.startServices();
    startPromise.then(() => setIsStarted(true));
    return () => {
      startPromise.then((stopServices) => stopServices());
    };
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          <SafeAreaProvider>
            <PaperProvider theme={paperTheme}>
              <StatusBar style="light" />
              <ErrorBoundary onReset={() => services.queryClient.clear()}>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </ErrorBoundary>
            </PaperProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

/** Returns the root component for the `dependencies` that an entry point supplies. */
export function createRootComponent(dependencies) {
  SplashScreen.preventAutoHideAsync();

  // Android can recreate the activity in a running process, so each mount gets its own services.
  return function Root() {
    const [services] = useState(() => createServices(dependencies));
    return <App services={services} />;
  };
}
