import { getMood, MOODS, type Mood, type MoodCount, type MoodEmoji } from '@/lib/attachments/moods';
import { COLORS, type ColorScheme } from '@/lib/theme/colors';

/** The upper, middle and lower part of the mood axis, in that order. */
export const MOOD_TONES = ['brighter', 'middle', 'heavier'] as const;
export type MoodTone = (typeof MOOD_TONES)[number];
export type ToneCounts = Record<MoodTone, number>;

export const TONE_LABELS: Record<MoodTone, string> = {
  brighter: 'Brighter',
  middle: 'In between',
  heavier: 'Heavier',
};

export const CHANGE_LABELS: Record<MoodTone, string> = {
  ...TONE_LABELS,
  middle: 'Similar',
};

const { light, dark } = COLORS;

/** In both schemes, heavier moods have the darker grey. */
export const TONE_COLORS: Record<ColorScheme, Record<MoodTone, string>> = {
  light: { brighter: light.primary, middle: light.outline, heavier: light.onSurfaceSubtle },
  dark: { brighter: dark.primary, middle: dark.onSurfaceSubtle, heavier: light.onSurfaceSubtle },
};

function getValenceTone(valence: number): MoodTone {
  if (valence === 0) return 'middle';
  return valence > 0 ? 'brighter' : 'heavier';
}

export function getMoodTone(emoji: MoodEmoji): MoodTone {
  return getValenceTone(getMood(emoji).valence);
}

export function listToneMoods(tone: MoodTone): Mood[] {
  return MOODS.filter((mood) => getValenceTone(mood.valence) === tone);
}

/** The direction from one mood to another. `middle` means that both are on the same level. */
export function getChangeTone(fromEmoji: MoodEmoji, toEmoji: MoodEmoji): MoodTone {
  return getValenceTone(getMood(toEmoji).valence - getMood(fromEmoji).valence);
}

export function createToneCounts(): ToneCounts {
  return { brighter: 0, middle: 0, heavier: 0 };
}

export function countTones(moodCounts: readonly MoodCount[]): ToneCounts {
  const counts = createToneCounts();
  for (const { mood, count } of moodCounts) counts[getValenceTone(mood.valence)] += count;
  return counts;
}

export function sumToneCounts(counts: ToneCounts): number {
  return counts.brighter + counts.middle + counts.heavier;
}

/** The tone with the highest count, or null on a tie. */
export function getLeadingTone(counts: ToneCounts): MoodTone | null {
  const maxCount = Math.max(...Object.values(counts));
  const leadingTones = MOOD_TONES.filter((tone) => counts[tone] === maxCount);
  return leadingTones.length === 1 ? leadingTones[0]! : null;
}
