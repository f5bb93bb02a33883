import { groups, sort } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Divider } from '@/components/ui/Divider';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { buildMoodCountBars } from '@/lib/insights/chartData';
import { countSiteMoods, type MoodSite } from '@/lib/insights/moodSites';

import { BarChart } from './BarChart';
import { WalkRow } from './WalkRow';

const MAX_LISTED_WALK_COUNT = 10;

interface MoodClusterSheetProps {
  /** Empty while the sheet is closed. */
  sites: readonly MoodSite[];
  onClose(): void;
}

export function MoodClusterSheet({ sites, onClose }: MoodClusterSheetProps): ReactElement {
  const formatter = useFormatter();
  const moods = sites.flatMap((site) => site.moods);
  const moodsByWalk = sort(
    groups(moods, ({ walk }) => walk),
    ([walk]) => -walk.localStartedAt,
  );
  return (
    <Sheet
      isOpen={moods.length > 0}
      onClose={onClose}
      title="Around here"
      subtitle={`${formatter.formatCount(moods.length, 'mood')} on ${formatter.formatCount(moodsByWalk.length, 'walk')}`}
    >
      <BarChart bars={buildMoodCountBars(countSiteMoods(sites), formatter)} />
      <Divider />
      <View>
        {moodsByWalk.length > MAX_LISTED_WALK_COUNT && (
          <Text variant="supportingStrong" color="onSurfaceVariant">
            The latest {MAX_LISTED_WALK_COUNT} walks
          </Text>
        )}
        {moodsByWalk.slice(0, MAX_LISTED_WALK_COUNT).map(([walk, walkMoods]) => (
          <WalkRow key={walk.id} walk={walk} moods={walkMoods} onOpen={onClose} />
        ))}
      </View>
    </Sheet>
  );
}
