import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { useAndroidBackButton } from '@/components/ui/useAndroidBackButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { FLOATING_SHADOW, PAGE_GUTTER, RADIUS, SPACING } from '@/lib/theme/metrics';

import { MediaArtwork } from './MediaArtwork';
import { PrivacyArtwork } from './PrivacyArtwork';
import { RecordingArtwork } from './RecordingArtwork';
import { StepIndicator } from './StepIndicator';

const PANELS = [
  {
    Artwork: RecordingArtwork,
    title: 'Remember how\nthe walk felt',
    message: 'Press Start and put your phone away. Your path draws itself as you go.',
  },
  {
    Artwork: MediaArtwork,
    title: 'Pin a moment\nwhere it happened',
    message: 'Add a mood, a note, a photo or a sound, and find it later on the map.',
  },
  {
    Artwork: PrivacyArtwork,
    title: 'It all stays\non this phone',
    message: 'No account, no cloud and no tracking. You alone choose what to share.',
  },
];

export function Introduction({ onDone }: { onDone(): void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [panelIndex, setPanelIndex] = useState(0);
  const { Artwork, title, message } = PANELS[panelIndex]!;

  const showPrevious = (): void => setPanelIndex(Math.max(0, panelIndex - 1));
  const showNext = (): void =>
    panelIndex + 1 < PANELS.length ? setPanelIndex(panelIndex + 1) : onDone();
  const swipe = Gesture.Race(
    Gesture.Fling().direction(Directions.LEFT).runOnJS(true).onStart(showNext),
    Gesture.Fling().direction(Directions.RIGHT).runOnJS(true).onStart(showPrevious),
  );
  useAndroidBackButton(panelIndex > 0, showPrevious);
  useAnnouncement(panelIndex > 0 ? title : null);

  return (
    <View style={styles.screen}>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false} style={styles.content}>
            <Artwork />
            <View style={styles.text}>
              <Text variant="supportingStrong" color="onPrimaryContainer">
                Ambleline
              </Text>
              <Text role="heading" variant="pageTitle">
                {title}
              </Text>
              <Text color="onSurfaceVariant">{message}</Text>
              <StepIndicator stepIndex={panelIndex} stepCount={PANELS.length} />
            </View>
          </View>
        </GestureDetector>
      </ScrollView>
      <Button
        label="Skip"
        variant="secondary"
        onPress={onDone}
        style={[styles.skip, { top: insets.top + SPACING.sm }]}
      />
      <ScreenFooter hasSurface={false}>
        <Button label="Continue" onPress={showNext} />
      </ScreenFooter>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  skip: {
    position: 'absolute',
    right: PAGE_GUTTER,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
}));
