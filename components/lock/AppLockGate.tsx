import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/components/services/servicesContext';
import { useLifecycleState } from '@/components/services/useLifecycleState';
import { useSettings } from '@/components/services/useSettings';
import { Logo } from '@/components/ui/Logo';
import { createThemedStyles } from '@/components/ui/theme';
import { useAndroidBackButton } from '@/components/ui/useAndroidBackButton';

import { LockScreen } from './LockScreen';

/** Covers `children` while locked and in the app switcher. They stay mounted, so drafts survive. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { appLock, authenticator, logError } = useServices();
  const { isLocked } = useStore(appLock.store);
  const isEnabled = useSettings().appLock;
  const isInFront = useLifecycleState() === 'active';

  useAndroidBackButton(isLocked, () => BackHandler.exitApp());
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);
  useEffect(() => {
    authenticator
      .setAppSwitcherProtection(isEnabled)
      .catch((error: unknown) => logError('setAppSwitcherProtection failed', error));
  }, [authenticator, isEnabled, logError]);

  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isLocked && (
        <View role="dialog" aria-modal aria-label="App lock" style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
      {isEnabled && !isLocked && !isInFront && (
        <View testID="app-switcher-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
          <Logo />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
