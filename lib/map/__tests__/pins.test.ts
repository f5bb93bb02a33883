import type { SpeedRun } from '@/lib/track/speedRuns';

import { buildPins } from '../pins';

const LINE_CHUNKS: SpeedRun[][] = [
  [],
  [
    {
      band: 'slow',
      coordinates: [
        [179, 1],
        [180, 2],
      ],
    },
  ],
  [
    {
      band: 'fast',
      coordinates: [
        [180, 2],
        [181, 3],
      ],
    },
  ],
  [],
];

it('puts the end pins at the ends of the line, with valid longitudes', () => {
  expect(buildPins(LINE_CHUNKS, 'both', null)).toEqual([
    { kind: 'start', position: { lat: 1, lon: 179 } },
    { kind: 'end', position: { lat: 3, lon: -179 } },
  ]);
});

it('gives a walk in progress a start pin and a position pin', () => {
  const pins = buildPins(LINE_CHUNKS, 'start', { lat: 3, lon: -179 });
  expect(pins.map(({ kind }) => kind)).toEqual(['start', 'position']);
});

it('returns no end pins for an empty line', () => {
  expect(buildPins([[]], 'both', null)).toEqual([]);
});
