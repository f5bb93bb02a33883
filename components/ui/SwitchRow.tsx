import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADIUS } from '@/lib/theme/metrics';

import { ListRow, type ListRowProps } from './ListRow';
import { createThemedStyles } from './theme';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'isDisabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that its target is large and it is one screen-reader stop. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS.short }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 50,
    height: 30,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: colors.marker },
}));
