import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import { MIN_TOUCH_TARGET, PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

interface ViewerFrameProps {
  title?: string;
  caption?: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The black page around a photo or a video. */
export function ViewerFrame({ title, caption, footer, children }: ViewerFrameProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <View style={styles.titles}>
          {title && (
            <Text role="heading" variant="rowTitle" color="onOverlay" numberOfLines={1}>
              {title}
            </Text>
          )}
          <Text variant="supporting" color="onOverlay">
            {caption}
          </Text>
        </View>
        <IconButton variant="overlay" icon="close" label="Close" onPress={navigateBack} />
      </View>
      <View style={styles.content}>{children}</View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, gap: SPACING.sm, backgroundColor: colors.viewerBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: PAGE_GUTTER,
  },
  titles: { flex: 1 },
  content: { flex: 1, overflow: 'hidden' },
  footer: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: PAGE_GUTTER },
}));
