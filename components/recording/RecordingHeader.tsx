import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { UnfinishedRouteState } from '@/lib/recording/recorderState';
import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

import { RecordingBanners } from './RecordingBanners';
import { StatusPills } from './StatusPills';
import { useLiveReadings } from './useLiveReadings';

interface RecordingHeaderProps extends Pick<ViewProps, 'onLayout'> {
  state: UnfinishedRouteState;
}

/** What floats over the top of the live map. */
export function RecordingHeader({ state, onLayout }: RecordingHeaderProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const readings = useLiveReadings();
  if (!readings) return null;
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]} onLayout={onLayout}>
      <StatusPills state={state} readings={readings} />
      {state.status !== 'stopped' && (
        <RecordingBanners state={state} signalQuality={readings.signalQuality} />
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
});
