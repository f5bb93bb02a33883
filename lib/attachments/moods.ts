/** In display order. Valence only orders the axis of a chart; it is never shown as a score. */
export const MOODS = [
  { emoji: '😄', name: 'Joyful', valence: 2 },
  { emoji: '🥰', name: 'Grateful', valence: 2 },
  { emoji: '😌', name: 'Calm', valence: 1 },
  { emoji: '🙂', name: 'Content', valence: 1 },
  { emoji: '🤔', name: 'Thoughtful', valence: 0 },
  { emoji: '😐', name: 'Neutral', valence: 0 },
  { emoji: '😴', name: 'Tired', valence: -1 },
  { emoji: '😟', name: 'Anxious', valence: -1 },
  { emoji: '😢', name: 'Sad', valence: -2 },
  { emoji: '😠', name: 'Angry', valence: -2 },
] as const;

export type Mood = (typeof MOODS)[number];
export type MoodEmoji = Mood['emoji'];

const MOODS_BY_EMOJI = Object.fromEntries(MOODS.map((mood) => [mood.emoji, mood])) as Record<
  MoodEmoji,
  Mood
>;

export function getMood(emoji: MoodEmoji): Mood {
  return MOODS_BY_EMOJI[emoji];
}

export interface MoodCount {
  mood: Mood;
  count: number;
}

/** Counts `emojis`, given in time order. Sorts by count, and the latest first on a tie. */
export function countMoods(emojis: readonly MoodEmoji[]): MoodCount[] {
  const counts = new Map<MoodEmoji, number>();
  for (const emoji of [...emojis].reverse()) counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
  return Array.from(counts, ([emoji, count]) => ({ mood: getMood(emoji), count })).sort(
    (first, second) => second.count - first.count,
  );
}
