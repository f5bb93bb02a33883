import type { PictureName } from '@/dev/fixtures/media/mediaFixtures';
import type { MoodEmoji } from '@/lib/attachments/moods';

import type { PaceProfile, PathName } from './walkSimulation';

export type DemoEvent =
  | { mood: MoodEmoji; text?: string }
  | { note: string }
  | { photo: PictureName; isAutoAdded?: boolean }
  | { clip: 'audio' | 'video' }
  | { pauseS: number };

export interface DemoWalk {
  title: string;
  description?: string;
  daysAgo: number;
  /** Local time, as `H:MM`. */
  startTime: string;
  path: PathName;
  pace: PaceProfile;
  /** Each at its fraction of the path, in order. */
  events: [fraction: number, event: DemoEvent][];
}

/** Brisk on the streets, then slower on the climb or in the park. */
// prettier-ignore
const EASING: PaceProfile = [[0, 1.6], [0.3, 1.45], [0.33, 1], [0.42, 1], [0.45, 1.4], [0.66, 1.35], [0.7, 0.98], [1, 0.95]];
// prettier-ignore
const STROLL: PaceProfile = [[0, 1.4], [0.2, 1.35], [0.24, 0.9], [0.5, 0.85], [0.54, 1.35], [0.68, 1.3], [0.72, 0.9], [1, 0.95]];
// prettier-ignore
const BRISK: PaceProfile = [[0, 1.7], [0.2, 1.75], [0.22, 2.9], [0.32, 2.9], [0.34, 1.6], [0.8, 1.5], [0.84, 1.05], [1, 1.1]];
// prettier-ignore
const JOG: PaceProfile = [[0, 1.5], [0.1, 1.7], [0.13, 2.9], [0.45, 3], [0.47, 1.6], [0.56, 1.7], [0.58, 3.1], [0.85, 3], [0.88, 1.4], [1, 1.3]];

/** Newest first. Invented for the preview. */
// prettier-ignore
export const DEMO_WALKS: DemoWalk[] = [
  {
    title: 'Up to Buena Vista', description: 'The long way round, before anyone else was up.',
    daysAgo: 0, startTime: '8:12', path: 'buenaVista',
    pace: [[0, 1.5], [0.18, 1.45], [0.19, 0.95], [0.3, 1], [0.31, 1.45], [0.54, 1.45], [0.55, 2.7], [0.6, 2.7], [0.61, 1.45], [0.76, 1.4], [0.77, 1], [0.93, 0.98], [0.94, 1.35], [1, 1.3]],
    events: [
      [0.04, { mood: '😟', text: 'Still going over yesterday’s call.' }],
      [0.23, { photo: 'forest', isAutoAdded: true }],
      [0.3, { pauseS: 245 }],
      [0.39, { mood: '🤔' }],
      [0.49, { clip: 'audio' }],
      [0.6, { note: 'Ran for the lights at Frederick Street and kept going for a block. It felt good to be out of breath for a reason.' }],
      [0.71, { mood: '😌', text: 'Shoulders finally dropped under the eucalyptus.' }],
      [0.81, { photo: 'meadow' }],
      [0.905, { photo: 'sunrise' }],
      [0.91, { clip: 'video' }],
      [0.998, { mood: '😌' }],
    ],
  },
  { title: 'Conservatory loop', daysAgo: 1, startTime: '15:40', path: 'conservatory', pace: EASING,
    events: [[0.03, { mood: '😢', text: 'Homesick today.' }], [0.36, { photo: 'lake' }], [0.5, { mood: '🤔' }], [0.74, { mood: '🙂' }], [0.9, { mood: '🙂', text: 'Watched a snail cross the whole path.' }]] },
  { title: 'Before the meeting', daysAgo: 3, startTime: '7:35', path: 'loneMountain', pace: BRISK,
    events: [[0.04, { mood: '😟', text: 'Rehearsing the same three sentences.' }], [0.45, { mood: '😐' }], [0.6, { note: 'Say the hard thing first. Then stop talking.' }], [0.76, { mood: '😟' }]] },
  { title: 'Lunch break', daysAgo: 5, startTime: '12:50', path: 'alamoSquare', pace: BRISK,
    events: [[0.03, { mood: '😴' }], [0.42, { mood: '😄', text: 'Eleven dogs on the hill. I counted.' }], [0.46, { photo: 'meadow', isAutoAdded: true }], [0.92, { mood: '😄' }]] },
  { title: 'Slow morning', description: 'No podcast, no plan.', daysAgo: 7, startTime: '10:05', path: 'mountSutro', pace: STROLL,
    events: [[0.02, { mood: '😐' }], [0.3, { photo: 'fog' }], [0.38, { mood: '😌' }], [0.42, { pauseS: 540 }], [0.48, { mood: '🥰', text: 'The fog drips from the trees like rain.' }], [0.56, { photo: 'forest' }], [0.9, { mood: '🥰' }]] },
  { title: 'Last light on Tank Hill', daysAgo: 9, startTime: '17:10', path: 'tankHill', pace: STROLL,
    events: [[0.03, { mood: '😴' }], [0.46, { mood: '😌' }], [0.49, { photo: 'bay' }], [0.5, { pauseS: 360 }], [0.85, { mood: '😌', text: 'Should come up here more often.' }]] },
  { title: 'Panhandle jog', daysAgo: 12, startTime: '7:05', path: 'panhandle', pace: JOG,
    events: [[0.02, { mood: '😴' }], [0.5, { mood: '🙂' }], [0.95, { mood: '😄' }]] },
  { title: 'Walking it off', daysAgo: 14, startTime: '18:45', path: 'coronaHeights', pace: EASING,
    events: [[0.02, { mood: '😠', text: 'Left before I said something I would regret.' }], [0.2, { mood: '😠' }], [0.4, { mood: '🤔' }], [0.62, { note: 'Most of it was tiredness. Apologise for the tone, not the point.' }], [0.75, { mood: '😌' }]] },
  { title: 'Twin Peaks at last', description: 'Put it off for weeks. It took an hour.', daysAgo: 17, startTime: '9:30', path: 'twinPeaks', pace: EASING,
    events: [[0.02, { mood: '🙂' }], [0.36, { photo: 'goldenGrass' }], [0.4, { mood: '😄' }], [0.5, { pauseS: 720 }], [0.52, { photo: 'fog', isAutoAdded: true }], [0.74, { mood: '😄' }], [0.95, { mood: '🥰' }]] },
  { title: 'After dinner', daysAgo: 20, startTime: '20:15', path: 'alamoSquare', pace: EASING,
    events: [[0.05, { mood: '😐' }], [0.5, { mood: '🤔' }], [0.9, { mood: '😴' }]] },
  { title: 'Coffee and the long way home', daysAgo: 20, startTime: '8:40', path: 'panhandle', pace: STROLL,
    events: [[0.03, { mood: '😴' }], [0.3, { mood: '🙂' }], [0.6, { pauseS: 420 }], [0.62, { note: 'The café on the corner remembered my order.' }], [0.9, { mood: '🙂' }]] },
  { title: 'Rain, went anyway', daysAgo: 24, startTime: '13:20', path: 'conservatory', pace: EASING,
    events: [[0.02, { mood: '😢' }], [0.38, { mood: '😌', text: 'The whole park smells of wet bark.' }], [0.72, { photo: 'fog' }], [0.8, { mood: '😌' }]] },
  { title: 'Could not sleep', daysAgo: 27, startTime: '6:10', path: 'tankHill', pace: EASING,
    events: [[0.02, { mood: '😟', text: 'Awake since four.' }], [0.25, { mood: '😴' }], [0.48, { photo: 'sunrise' }], [0.72, { mood: '😌' }], [0.95, { mood: '🙂' }]] },
  { title: 'Errands', daysAgo: 30, startTime: '16:25', path: 'loneMountain', pace: BRISK,
    events: [[0.05, { mood: '🙂' }], [0.5, { mood: '😐' }], [0.52, { pauseS: 600 }], [0.78, { mood: '😴' }]] },
  { title: 'Cloud forest', daysAgo: 34, startTime: '10:45', path: 'mountSutro', pace: STROLL,
    events: [[0.03, { mood: '🤔' }], [0.34, { mood: '😌' }], [0.44, { photo: 'forest' }], [0.48, { mood: '😌' }], [0.88, { mood: '🥰' }]] },
  { title: 'After therapy', daysAgo: 37, startTime: '17:30', path: 'buenaVista', pace: EASING,
    events: [[0.02, { mood: '😢' }], [0.28, { note: 'Homework: notice the thought, name it, keep walking.' }], [0.38, { mood: '🤔' }], [0.72, { mood: '🤔' }], [0.97, { photo: 'bay' }], [0.98, { mood: '😌' }]] },
  { title: 'Quick run', daysAgo: 41, startTime: '18:20', path: 'conservatory', pace: JOG,
    events: [[0.03, { mood: '😠' }], [0.5, { mood: '😐' }], [0.94, { mood: '🙂' }]] },
  { title: 'Red rocks', daysAgo: 45, startTime: '14:10', path: 'coronaHeights', pace: STROLL,
    events: [[0.03, { mood: '😐' }], [0.3, { mood: '😄' }], [0.34, { photo: 'goldenGrass' }], [0.8, { mood: '🥰', text: 'A hawk, hanging perfectly still.' }]] },
  { title: 'Between calls', daysAgo: 49, startTime: '12:15', path: 'alamoSquare', pace: BRISK,
    events: [[0.04, { mood: '😟' }], [0.45, { mood: '😟' }], [0.9, { mood: '😐' }]] },
  { title: 'Leaves turning', daysAgo: 54, startTime: '9:15', path: 'conservatory', pace: STROLL,
    events: [[0.03, { mood: '🙂' }], [0.28, { photo: 'autumn' }], [0.4, { mood: '😌' }], [0.58, { photo: 'lake', isAutoAdded: true }], [0.8, { mood: '🥰' }]] },
  { title: 'Heavy day', daysAgo: 59, startTime: '19:05', path: 'panhandle', pace: EASING,
    events: [[0.03, { mood: '😢' }], [0.55, { mood: '😢', text: 'Not better, but I went out.' }], [0.9, { mood: '😢' }]] },
  { title: 'Above the fog', daysAgo: 65, startTime: '7:20', path: 'twinPeaks', pace: STROLL,
    events: [[0.02, { mood: '😴' }], [0.45, { mood: '😄' }], [0.49, { photo: 'sunrise' }], [0.5, { pauseS: 480 }], [0.9, { mood: '😌' }]] },
  { title: 'Thinking about the move', daysAgo: 72, startTime: '15:05', path: 'loneMountain', pace: EASING,
    events: [[0.04, { mood: '😟' }], [0.38, { mood: '🤔' }], [0.6, { note: 'What would I miss? These hills, mostly.' }], [0.88, { mood: '🙂' }]] },
  { title: 'Just the view', daysAgo: 80, startTime: '17:45', path: 'tankHill', pace: STROLL,
    events: [[0.48, { photo: 'bay' }]] },
  { title: 'Round the hill', daysAgo: 88, startTime: '11:00', path: 'coronaHeights', pace: EASING,
    events: [[0.03, { mood: '🙂' }], [0.38, { mood: '😄' }], [0.4, { pauseS: 300 }], [0.74, { photo: 'autumn' }], [0.85, { mood: '😄' }]] },
  { title: 'Early and cold', daysAgo: 97, startTime: '6:50', path: 'panhandle', pace: BRISK,
    events: [[0.03, { mood: '😴' }], [0.5, { mood: '😐' }], [0.92, { mood: '🙂' }]] },
  { title: 'Sutro, the back way', daysAgo: 106, startTime: '13:40', path: 'mountSutro', pace: EASING,
    events: [[0.03, { mood: '😟' }], [0.36, { mood: '😌' }], [0.44, { photo: 'forest' }], [0.85, { mood: '😌' }]] },
  { title: 'First walk', description: 'Trying this for a month.', daysAgo: 116, startTime: '18:00', path: 'alamoSquare', pace: EASING,
    events: [[0.03, { mood: '😐', text: 'Not sure what I am supposed to feel.' }], [0.4, { mood: '🤔' }], [0.9, { mood: '🙂' }]] },
];
