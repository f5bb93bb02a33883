import { useDeferredValue, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack, Screen } from '@/components/ui/Screen';
import { MOODS, type MoodEmoji } from '@/lib/attachments/moods';
import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [selectedEmoji, setSelectedEmoji] = useState<MoodEmoji | null>(null);
  const deferredText = useDeferredValue(text);
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
        <SearchField text={text} onChangeText={setText} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.moodScroller}
        contentContainerStyle={styles.moods}
      >
        {MOODS.map(({ emoji, name }) => (
          <Chip
            key={emoji}
            role="checkbox"
            emoji={emoji}
            label={name}
            isSelected={emoji === selectedEmoji}
            onPress={() => setSelectedEmoji(emoji === selectedEmoji ? null : emoji)}
          />
        ))}
      </ScrollView>
      <SearchResults text={deferredText} emoji={selectedEmoji} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: PAGE_GUTTER,
  },
  moodScroller: { flexGrow: 0, flexShrink: 0 },
  moods: { gap: SPACING.sm, paddingHorizontal: PAGE_GUTTER, paddingVertical: SPACING.sm },
});
