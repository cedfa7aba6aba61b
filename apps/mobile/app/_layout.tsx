import { PortalProvider } from '@gorhom/portal';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ConnectionFrame } from '@/components/layout/ConnectionFrame';
import { CrashScreen } from '@/components/layout/CrashScreen';
import { ToastHost } from '@/components/ui';
import { useAccountRefresh } from '@/hooks/useAccountRefresh';
import { useAppStart } from '@/hooks/useAppStart';
import { useJurisdictionCleanup } from '@/hooks/useJurisdictionCleanup';
import { useParcelStorage } from '@/hooks/useParcelStorage';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useIncomingLinks } from '@/hooks/useIncomingLinks';
import { useSessionStore } from '@/stores/session.store';
import { colors } from '@/theme';

export { CrashScreen as ErrorBoundary };

// A screen that a link opens has the tabs below it, so that Back leads into the app.
export const unstable_settings = { anchor: '(tabs)' };

function RootStack(): ReactElement {
  const status = useSessionStore((state) => state.status);
  useAccountRefresh();
  useIncomingLinks();
  useLiveUpdates();
  useParcelStorage();
  useJurisdictionCleanup();

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: styles.root }}>
      <Stack.Protected guard={status !== 'signedOut'}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="language" />
        <Stack.Screen name="parcel/[id]/export" />
        <Stack.Screen name="parcel/[id]/index" />
        {/* A full-screen back swipe would compete with panning the map. */}
        <Stack.Screen name="parcel/[id]/map" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="places" />
        <Stack.Screen name="plans" />
        <Stack.Screen name="sources" />
        <Stack.Screen name="support" />
        <Stack.Screen name="jurisdiction" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'signedIn'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement | null {
  const isReady = useAppStart();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <PortalProvider>
          <ConnectionFrame>
            <RootStack />
          </ConnectionFrame>
        </PortalProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
