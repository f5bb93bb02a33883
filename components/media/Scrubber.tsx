import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_TARGET } from '@/lib/theme/metrics';

/** A drag must travel this far sideways, so that a vertical one still scrolls the parent. */
const ACTIVATION_DISTANCE = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  label: string;
  /** From 0 to 1, as are the arguments of `onDrag` and `onRelease`. */
  fraction: number;
  /** What a screen reader says in place of the percentage. */
  valueText: string;
  isDisabled?: boolean;
  onDrag(fraction: number): void;
  /** Ends a drag, or follows a tap. */
  onRelease(fraction: number): void;
  /** A screen reader's swipe up (1) or down (-1). */
  onStep(direction: 1 | -1): void;
  children: ReactNode;
}

/** Makes `children` a horizontal time axis that can be dragged, tapped or adjusted. */
export function Scrubber({
  label,
  fraction,
  valueText,
  isDisabled = false,
  onDrag,
  onRelease,
  onStep,
  children,
}: ScrubberProps): ReactElement {
  const [width, setWidth] = useState(1);
  const getFraction = (x: number): number => Math.min(Math.max(x / width, 0), 1);

  const pan = Gesture.Pan()
    .withTestId(`${label} drag`)
    .enabled(!isDisabled)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => onDrag(getFraction(x)))
    .onEnd(({ x }) => onRelease(getFraction(x)));
  const tap = Gesture.Tap()
    .enabled(!isDisabled)
    .runOnJS(true)
    .maxDistance(ACTIVATION_DISTANCE)
    .onEnd(({ x }) => onRelease(getFraction(x)));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        // iOS gives `role="slider"` no adjustable trait, so VoiceOver could not change the value.
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        aria-label={label}
        aria-disabled={isDisabled}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View aria-hidden style={styles.content}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  content: { pointerEvents: 'none' },
});
