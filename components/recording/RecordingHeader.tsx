import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { UnfinishedRouteState } from '@/lib/recording/recorderState';
import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

import { RecordingBanners } from './RecordingBanners';
import { StatusPills } from './StatusPills';
import { useLiveReadings } from './useLiveReadings';

interface RecordingHeaderProps extends Pick<ViewProps, 'onLayout'> {
  state: UnfinishedRouteState;
  /** Banners scroll within it, since two at a large text size would reach under the panel. */
  maxHeight: number;
}

/** What floats over the top of the live map. */
export function RecordingHeader({
  state,
  maxHeight,
  onLayout,
}: RecordingHeaderProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const readings = useLiveReadings();
  if (!readings) return null;
  return (
    <View
      style={[styles.header, { maxHeight, paddingTop: insets.top + SPACING.md }]}
      onLayout={onLayout}
    >
      <StatusPills state={state} readings={readings} />
      {state.status !== 'stopped' && (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.banners}>
          <RecordingBanners state={state} signalQuality={readings.signalQuality} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: PAGE_GUTTER,
    right: PAGE_GUTTER,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  banners: { gap: SPACING.sm },
});
