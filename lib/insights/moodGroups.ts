import { createTimeSlicer } from '@/lib/device/timeSlicer';
import { convertToLocalTimeMs } from '@/lib/format/localTime';
import { getSpeedBand } from '@/lib/track/speed';

import { createToneCounts, getMoodTone, type ToneCounts } from './moodTones';
import type { LoggedMood, Walk } from './walkQueries';

/** The speed under which auto-pause also counts the walker as standing. */
const STANDING_MAX_SPEED_MPS = 0.3;

interface GroupText {
  label: string;
  /** Completes "Brighter moods were most common …". */
  phrase: string;
}

export interface MoodGroup extends GroupText {
  toneCounts: ToneCounts;
  walkCount: number;
}

export interface Grouping<Key extends string> {
  groups: Record<Key, GroupText>;
  /** Returns null for a mood that belongs to no group. */
  getKey(mood: LoggedMood, walk: Walk): Key | null;
}

export const TIME_OF_DAY_GROUPING: Grouping<'morning' | 'afternoon' | 'evening' | 'night'> = {
  groups: {
    morning: { label: 'Morning', phrase: 'in the morning' },
    afternoon: { label: 'Afternoon', phrase: 'in the afternoon' },
    evening: { label: 'Evening', phrase: 'in the evening' },
    night: { label: 'Night', phrase: 'at night' },
  },
  getKey(mood, walk) {
    const hour = new Date(convertToLocalTimeMs(mood.t, walk.utcOffsetMinutes)).getUTCHours();
    if (hour < 5 || hour >= 22) return 'night';
    if (hour < 12) return 'morning';
    return hour < 17 ? 'afternoon' : 'evening';
  },
};

export const PACE_GROUPING: Grouping<'standing' | 'slow' | 'medium' | 'fast'> = {
  groups: {
    standing: { label: 'Standing', phrase: 'while standing still' },
    slow: { label: 'Slow', phrase: 'at a slow pace' },
    medium: { label: 'Medium', phrase: 'at a medium pace' },
    fast: { label: 'Fast', phrase: 'at a fast pace' },
  },
  getKey({ speedMps }) {
    if (speedMps === null) return null;
    if (speedMps < STANDING_MAX_SPEED_MPS) return 'standing';
    const band = getSpeedBand(speedMps);
    return band === 'veryFast' ? 'fast' : band;
  },
};

/** Returns every group of `grouping`, in its order, including the empty ones. */
export async function groupMoods<Key extends string>(
  walks: readonly Walk[],
  { groups, getKey }: Grouping<Key>,
): Promise<MoodGroup[]> {
  const groupsByKey = new Map<string, MoodGroup>(
    Object.entries<GroupText>(groups).map(([key, text]) => [
      key,
      { ...text, toneCounts: createToneCounts(), walkCount: 0 },
    ]),
  );

  function addWalk(walk: Walk): void {
    const groupsOfWalk = new Set<MoodGroup>();
    for (const mood of walk.moods) {
      const key = getKey(mood, walk);
      if (key === null) continue;
      const group = groupsByKey.get(key)!;
      group.toneCounts[getMoodTone(mood.emoji)]++;
      groupsOfWalk.add(group);
    }
    for (const group of groupsOfWalk) group.walkCount++;
  }

  await createTimeSlicer().runInBatches(walks.length, (startIndex, endIndex) =>
    walks.slice(startIndex, endIndex).forEach(addWalk),
  );
  return [...groupsByKey.values()];
}
