import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './components/ui/DialogHost';
import { ToastHost } from './components/ui/Toast';
import { RuntimeContext } from './hooks/use-runtime';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './screens/common/CrashBoundary';
import type { AppRuntime } from './session/app-runtime';
import { colors } from './theme/theme';
import { useAppFonts } from './theme/use-app-fonts';

export function App({ runtime }: { runtime: AppRuntime }): ReactNode {
  const areFontsReady = useAppFonts();
  useEffect(() => void runtime.auth.restoreSession(), [runtime]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>
              <StatusBar style="light" />
              <CrashBoundary>{areFontsReady && <RootNavigator />}</CrashBoundary>
              <DialogHost />
              <ToastHost />
            </QueryClientProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
