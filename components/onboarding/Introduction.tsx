import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { useAndroidBackButton } from '@/components/ui/useAndroidBackButton';
import { FLOATING_SHADOW, PAGE_GUTTER, RADIUS, SPACING } from '@/lib/theme/metrics';

import { MediaArtwork } from './MediaArtwork';
import { OnboardingPage } from './OnboardingPage';
import { PrivacyArtwork } from './PrivacyArtwork';
import { RecordingArtwork } from './RecordingArtwork';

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

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.screen}>
        <OnboardingPage
          artwork={<Artwork />}
          overline="Ambleline"
          title={title}
          message={message}
          stepIndex={panelIndex}
          stepCount={PANELS.length}
        >
          <Button label="Continue" onPress={showNext} />
        </OnboardingPage>
        <Button
          label="Skip"
          variant="secondary"
          onPress={onDone}
          style={[styles.skip, { top: insets.top + SPACING.sm }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  skip: {
    position: 'absolute',
    right: PAGE_GUTTER,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
