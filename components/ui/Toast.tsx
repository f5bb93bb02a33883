import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import {
  FLOATING_SHADOW,
  MOTION_DURATION_MS,
  PAGE_GUTTER,
  RADIUS,
  SPACING,
} from '@/lib/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';

type ToastKind = 'success' | 'error';

const DISPLAY_DURATION_MS: Record<ToastKind, number> = { success: 2500, error: 6000 };

const useToastStore = create<{ toast: { message: string; kind: ToastKind } | null }>(() => ({
  toast: null,
}));

/** Reports the result of an action that has no place of its own on the screen to report in. */
export function showToast(message: string, kind: ToastKind = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useToastStore();
  useAnnouncement(toast?.message);
  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return undefined;
    const timeout = setTimeout(hideToast, DISPLAY_DURATION_MS[toast.kind]);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top + 64 }]}>
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS.medium)} style={styles.toast}>
        {toast.kind === 'error' ? (
          <Icon name="alert-circle" size={20} color="onOverlayWarning" />
        ) : (
          <Icon name="checkmark-circle" size={20} color="onOverlayAccent" />
        )}
        <Text variant="supportingStrong" color="onOverlay" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: PAGE_GUTTER,
    right: PAGE_GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.overlayOutline,
    backgroundColor: colors.overlay,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1 },
}));
