import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { DateRange, PeriodKind } from '@/lib/insights/periods';
import { MIN_TOUCH_TARGET, SPACING } from '@/lib/theme/metrics';

interface PeriodStepperProps {
  kind: PeriodKind;
  title: string;
  range: DateRange;
  /** The stepper does not leave the periods that overlap this. */
  limits: DateRange;
  /** Receives a local time inside the previous or the next period. */
  onStep(localTimeMs: number): void;
}

export function PeriodStepper({
  kind,
  title,
  range,
  limits,
  onStep,
}: PeriodStepperProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.row}>
      <Text role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {kind !== 'all' && (
        <>
          <IconButton
            icon="chevron-back"
            iconSize={20}
            label={`Previous ${kind}`}
            isDisabled={range.startMs <= limits.startMs}
            onPress={() => onStep(range.startMs - 1)}
          />
          <IconButton
            icon="chevron-forward"
            iconSize={20}
            label={`Next ${kind}`}
            isDisabled={range.endMs >= limits.endMs}
            onPress={() => onStep(range.endMs)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginRight: -SPACING.md,
  },
  title: { flex: 1 },
});
