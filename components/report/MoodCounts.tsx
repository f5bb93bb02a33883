import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Emoji } from '@/components/ui/Emoji';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import type { MoodAttachment } from '@/lib/attachments/attachment';
import { countMoods } from '@/lib/attachments/moods';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

export function MoodCounts({ moods }: { moods: readonly MoodAttachment[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {countMoods(moods.map(({ emoji }) => emoji)).map(({ mood, count }) => (
        <View
          key={mood.emoji}
          accessible
          role="group"
          aria-label={`${mood.name}: ${count}`}
          style={styles.pill}
        >
          <Emoji emoji={mood.emoji} size={14} />
          <Text variant="label">{mood.name}</Text>
          <Text variant="labelStrong">{count}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 30,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
