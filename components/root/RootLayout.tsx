import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { PaywallProvider } from '@/components/billing/PaywallProvider';
import { AppLockGate } from '@/components/lock/AppLockGate';
import { useRecordingNavigation } from '@/components/recording/useRecordingNavigation';
import { useServices } from '@/components/services/servicesContext';
import { useSettings } from '@/components/services/useSettings';
import { useTheme } from '@/components/ui/theme';
import { ToastHost } from '@/components/ui/Toast';

function ScreenStack(): ReactElement {
  const { onboardingCompleted } = useSettings();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      {/* On iOS 26 a back swipe from anywhere would compete with maps, photos and Replay. */}
      <Stack screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}>
        <Stack.Protected guard={onboardingCompleted}>
          <Stack.Screen name="index" />
        </Stack.Protected>
        <Stack.Protected guard={!onboardingCompleted}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

/** A component of its own, because the hook renders again on each navigation. */
function RecordingNavigation(): null {
  useRecordingNavigation();
  return null;
}

export function RootLayout(): ReactElement {
  const { billing } = useServices();

  // Here and not in createAppServices: a headless launch for a fix must not call the store.
  useEffect(() => {
    void billing.checkEntitlement();
  }, [billing]);

  return (
    <AppLockGate>
      <PaywallProvider>
        <ScreenStack />
        <RecordingNavigation />
      </PaywallProvider>
      <ToastHost />
    </AppLockGate>
  );
}
