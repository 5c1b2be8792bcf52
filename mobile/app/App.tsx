import '../global.css';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountProvider } from '@/components/providers/AccountProvider';
import { KeyboardProvider } from '@/components/providers/KeyboardProvider';
import { SavedDataProvider } from '@/components/providers/SavedDataProvider';
import { Toast } from '@/components/ui/Toast';
import { followOtherTabs, restoreSession, useSessionStore } from '@/hooks/auth/session';
import { useFontsReady } from '@/hooks/useFontsReady';
import { keepAppShell } from '@/utils/app-shell';
import { isSecureContext } from '@/utils/secure-context';

import { AuthNavigator } from './auth/AuthNavigator';
import { NeedsHttpsScreen } from './auth/NeedsHttpsScreen';
import { PinGate } from './auth/pin/PinGate';
import { CrashScreen } from './CrashScreen';
import { AppNavigator } from './tabs/AppNavigator';

void SplashScreen.preventAutoHideAsync();

function Content() {
  const session = useSessionStore((state) => state.session);
  if (!isSecureContext) return <NeedsHttpsScreen />;
  if (!session) {
    return (
      <>
        <AuthNavigator />
        <Toast />
      </>
    );
  }
  return (
    <SavedDataProvider key={session.token} session={session}>
      <PinGate userId={session.userId}>
        <AccountProvider>
          <AppNavigator />
        </AccountProvider>
        <Toast />
      </PinGate>
    </SavedDataProvider>
  );
}

export function App() {
  const restored = useSessionStore((state) => state.restored);
  const ready = useFontsReady() && restored;

  useEffect(() => void restoreSession(), []);
  useEffect(() => followOtherTabs(), []);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    keepAppShell();
  }, [ready]);

  return (
    <View className="flex-1 bg-line">
      <View role="main" className="w-full max-w-column flex-1 self-center overflow-hidden bg-page">
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>{ready && <Content />}</ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </View>
    </View>
  );
}
