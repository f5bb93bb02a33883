import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { useBottomPadding } from './useBottomPadding';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

/** A page that clears the status bar and the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Goes back, or to Routes when a link opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenHeaderProps {
  title?: string;
  /** Icon buttons, opposite the back button. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.toolbar}>
        <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
        <View style={styles.actions}>{actions}</View>
      </View>
      {title && (
        <Text role="heading" variant="pageTitle" style={styles.title}>
          {title}
        </Text>
      )}
    </View>
  );
}

/** The scrolling body of a page, with the page gutter and a gap between its children. */
export function ScreenContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const scrollRefs = useFocusedFieldScroll();
  return (
    <ScrollView
      {...scrollRefs}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

interface ScreenFooterProps {
  children: ReactNode;
  /** False where no content scrolls beneath the footer. */
  hasSurface?: boolean;
}

/** Holds the main button of a page, clear of the home bar. */
export function ScreenFooter({ children, hasSurface = true }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.footer, hasSurface && styles.footerSurface, { paddingBottom }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  actions: { flexDirection: 'row' },
  title: { paddingHorizontal: PAGE_GUTTER, paddingBottom: SPACING.xs },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: PAGE_GUTTER, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: PAGE_GUTTER, paddingTop: SPACING.md },
  footerSurface: {
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
