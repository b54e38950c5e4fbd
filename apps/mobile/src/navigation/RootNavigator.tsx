import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocationSharing } from '../hooks/use-location-sharing';
import { useNotificationDelivery } from '../hooks/use-notification-delivery';
import { useRuntime } from '../hooks/use-runtime';
import { AuthStateContext } from '../hooks/use-session';
import { useSessionSync } from '../hooks/use-session-sync';
import { FailureScreen } from '../screens/common/CrashBoundary';
import type { AuthState } from '../session/auth-manager';
import { colors } from '../theme/theme';
import { signedOutLinking } from './linking';
import { MainNavigator } from './MainNavigator';
import type { AppRoutes, ScreenComponents } from './routes';
import { accessLostScreens, companySetupScreens, signedOutScreens } from './routes/accounts.routes';
import { signedInScreens } from './screens';

const Stack = createNativeStackNavigator();

// By default iOS 26 goes back on a swipe anywhere, which competes with the signature, the maps and the board.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.bar, primary: colors.accent },
};

/** The screens that `auth` allows. The first is the initial one. */
function selectScreens(auth: AuthState): Partial<ScreenComponents<AppRoutes>> {
  if (auth.status === 'signed_out' && auth.cause === 'no_company_access') return accessLostScreens;
  if (auth.status !== 'signed_in') return signedOutScreens;
  return auth.profile.company ? { Main: MainNavigator, ...signedInScreens } : companySetupScreens;
}

/** What runs for a signed-in user on every screen. */
function SessionEffects(): ReactNode {
  useSessionSync();
  useLocationSharing();
  useNotificationDelivery();
  return null;
}

export function RootNavigator(): ReactNode {
  const runtime = useRuntime();
  const auth = useStore(runtime.auth.store);
  if (auth.status === 'restoring') return null;
  if (auth.status === 'restore_failed') return <FailureScreen onRetry={runtime.auth.restoreSession} />;

  // A changed role closes the screens that were opened with the previous one.
  const navigationKey = auth.status === 'signed_in' ? auth.profile.role : auth.status;
  return (
    <AuthStateContext value={auth}>
      <NavigationContainer
        theme={navigationTheme}
        linking={auth.status === 'signed_out' ? signedOutLinking : undefined}
      >
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          {Object.entries(selectScreens(auth)).map(([name, component]) => (
            <Stack.Screen key={name} name={name} navigationKey={navigationKey} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
        {auth.status === 'signed_in' && <SessionEffects />}
      </NavigationContainer>
    </AuthStateContext>
  );
}
