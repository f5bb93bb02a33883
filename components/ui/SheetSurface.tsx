import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, memo, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, RADIUS, SHEET_GUTTER, SPACING } from '@/lib/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useBottomPadding } from './useBottomPadding';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose(): void;
  title: string;
  /** A short rust line above the title. */
  overline?: string;
  subtitle?: string;
  /** False removes the close button and ignores swipes, the backdrop and Android's back button. */
  isDismissible?: boolean;
  children?: ReactNode;
}

export const IsInSheetContext = createContext(false);

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS.long };

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'none' }): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior="none" />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function Background({ style }: Pick<BottomSheetBackdropProps, 'style'>): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

/** Keeps its last open content while the sheet slides away, so a caller may clear its data. */
const SheetContent = memo(
  function SheetContent(props: SheetProps): ReactElement {
    const { title, overline, subtitle, isDismissible = true, onClose, children } = props;
    const styles = useStyles();
    return (
      <IsInSheetContext value>
        <View style={styles.header}>
          <View style={styles.titles}>
            {overline && (
              <Text variant="supportingStrong" color="onPrimaryContainer">
                {overline}
              </Text>
            )}
            <Text role="heading" variant="sheetTitle">
              {title}
            </Text>
            {subtitle && (
              <Text variant="supporting" color="onSurfaceVariant">
                {subtitle}
              </Text>
            )}
          </View>
          {isDismissible && (
            <IconButton icon="close" label="Close" onPress={onClose} style={styles.closeButton} />
          )}
        </View>
        {children}
      </IsInSheetContext>
    );
  },
  (_, nextProps) => !nextProps.isOpen,
);

interface SheetSurfaceProps extends SheetProps {
  isTopSheet: boolean;
  onSlidOut(): void;
}

/** The drawn part of `Sheet`. */
export function SheetSurface({ isTopSheet, onSlidOut, ...props }: SheetSurfaceProps): ReactElement {
  const { isOpen, onClose, title, isDismissible = true } = props;
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const topInset = useSafeAreaInsets().top + SPACING.sm;
  const windowHeight = useWindowDimensions().height;
  const paddingBottom = useBottomPadding();
  const scrollRefs = useFocusedFieldScroll();

  function requestClose(): void {
    if (isOpen && isDismissible) onClose();
  }

  useAndroidBackButton(isOpen, requestClose);
  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <View
      // A flattened view gets no escape gesture, and reattaches its children when it is hidden.
      collapsable={false}
      role="dialog"
      aria-label={title}
      aria-modal={isTopSheet}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        // The defaults present the whole sheet to a screen reader as one adjustable element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={isDismissible ? Backdrop : InertBackdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        enablePanDownToClose={isDismissible}
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={topInset}
        maxDynamicContentSize={windowHeight - topInset}
        // While the sheet is still open, it was the user who slid it out.
        onClose={isOpen ? onClose : onSlidOut}
      >
        <BottomSheetScrollView
          {...scrollRefs}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <SheetContent {...props} />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SHEET_GUTTER },
  header: { flexDirection: 'row', gap: SPACING.sm },
  titles: { flex: 1, gap: SPACING.xxs, paddingTop: SPACING.xs },
  closeButton: { marginRight: -SPACING.md },
}));
