import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { DialogProvider } from '../components/DialogProvider';
import { ToastOutlet } from '../components/ToastProvider';
import { useServices } from '../hooks/useServices';
import { PermissionsScreen } from '../screens/onboarding/PermissionsScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { createProfileQuery } from '../services/api/profile.api';
import { selectPreferences } from '../store/preferences.slice';
import { selectIsSessionExpired, selectUserId } from '../store/session.slice';
import { useTheme } from '../styles/theme';
import { ADMIN_SCREENS } from './admin-screens';
import { SCREENS, SHEETS } from './screens';
import { createRouterOverrides } from './stack-router';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 150,
};

function renderScreenLayout({ children }) {
  return (
    <>
      <DialogProvider>{children}</DialogProvider>
      <ToastOutlet />
    </>
  );
}

function renderScreens(loadersByName) {
  return Object.entries(loadersByName).map(([name, loadComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={loadComponent} />
  ));
}

function useIsAdmin() {
  const { http } = useServices();
  const { data: user } = useQuery(createProfileQuery(http, useSelector(selectUserId)));
  return user?.role === 'admin';
}

export function RootNavigator() {
  const { colors } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isOnboarded = useSelector((state) => selectPreferences(state).isOnboarded);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const isAdmin = useIsAdmin();
  const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  useEffect(() => {
    if (isReady && isSessionExpired) navigationRef.navigate('SignIn', { purpose: 'continue' });
  }, [isReady, isSessionExpired, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
        UNSTABLE_router={createRouterOverrides}
      >
        {isOnboarded ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Permissions" component={PermissionsScreen} />
          </>
        )}
        {renderScreens(SCREENS)}
        {isAdmin && renderScreens(ADMIN_SCREENS)}
        <Stack.Group screenOptions={SHEET_OPTIONS}>{renderScreens(SHEETS)}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
