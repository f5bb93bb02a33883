import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MapPanel } from '@/components/ui/MapPanel';
import { navigateBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import type { UnfinishedRouteState } from '@/lib/recording/recorderState';
import { FLOATING_SHADOW, RADIUS, SHEET_GUTTER, SPACING } from '@/lib/theme/metrics';
import type { PauseSource } from '@/lib/track/trackPoint';

import { LiveFigures } from './LiveFigures';
import { RecordingControls, type RecordingControlsProps } from './RecordingControls';

const PAUSE_MESSAGES: Record<PauseSource, string> = {
  manual: 'Paused until you resume',
  watch: 'Paused from your watch',
  auto: 'Paused until you walk on',
};

interface RecordingPanelProps
  extends Omit<RecordingControlsProps, 'isPaused'>, Pick<ViewProps, 'onLayout'> {
  state: UnfinishedRouteState;
}

export function RecordingPanel({
  state: { pauseSource, distanceM },
  onLayout,
  ...controlProps
}: RecordingPanelProps): ReactElement {
  const styles = useStyles();
  const isPaused = pauseSource !== null;
  return (
    <View style={[styles.container, isPaused && styles.pausedContainer]} onLayout={onLayout}>
      {isPaused && (
        <View style={styles.pauseStrip}>
          <Icon name="pause" size={18} color="onMarker" />
          <Text
            variant="rowTitle"
            color="onMarker"
            maxFontSizeMultiplier={1.4}
            style={styles.pauseText}
          >
            {PAUSE_MESSAGES[pauseSource]}
          </Text>
        </View>
      )}
      <MapPanel style={styles.panel}>
        <LiveFigures distanceM={distanceM} isPaused={isPaused} />
        <RecordingControls isPaused={isPaused} {...controlProps} />
        <IconButton
          icon="chevron-down"
          iconSize={22}
          label="Back to Routes"
          onPress={navigateBack}
          style={styles.backButton}
        />
      </MapPanel>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  pausedContainer: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.onOverlayWarning,
    boxShadow: FLOATING_SHADOW,
  },
  pauseStrip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SHEET_GUTTER,
    paddingVertical: SPACING.md,
  },
  pauseText: { flexShrink: 1 },
  panel: { gap: SPACING.lg, paddingHorizontal: 0 },
  backButton: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
}));
