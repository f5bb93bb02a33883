import { groups } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Divider } from '@/components/ui/Divider';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { countMoods } from '@/lib/attachments/moods';
import { buildMoodCountBars } from '@/lib/insights/chartData';
import type { MoodMarker } from '@/lib/insights/moodMap';

import { BarChart } from './BarChart';
import { WalkRow } from './WalkRow';

const MAX_LISTED_WALK_COUNT = 10;

interface MoodClusterSheetProps {
  /** In time order. Empty while the sheet is closed. */
  markers: readonly MoodMarker[];
  onClose(): void;
}

export function MoodClusterSheet({ markers, onClose }: MoodClusterSheetProps): ReactElement {
  const formatter = useFormatter();
  const moodCounts = countMoods(markers.map(({ emoji }) => emoji));
  const markersByWalk = groups(markers, ({ walk }) => walk).reverse();
  return (
    <Sheet
      isOpen={markers.length > 0}
      onClose={onClose}
      title="Around here"
      subtitle={`${formatter.formatCount(markers.length, 'mood')} on ${formatter.formatCount(markersByWalk.length, 'walk')}`}
    >
      <BarChart bars={buildMoodCountBars(moodCounts, formatter)} />
      <Divider />
      <View>
        {markersByWalk.length > MAX_LISTED_WALK_COUNT && (
          <Text variant="supportingStrong" color="onSurfaceVariant">
            The latest {MAX_LISTED_WALK_COUNT} walks
          </Text>
        )}
        {markersByWalk.slice(0, MAX_LISTED_WALK_COUNT).map(([walk, moods]) => (
          <WalkRow key={walk.id} walk={walk} moods={moods} onOpen={onClose} />
        ))}
      </View>
    </Sheet>
  );
}
