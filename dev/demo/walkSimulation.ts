import { pairs, cumsum } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import PATHS from '@/dev/fixtures/map/paths.json';
import { computeDistanceM } from '@/lib/track/geodesy';
import type { Position } from '@/lib/track/trackPoint';

export type PathName = keyof typeof PATHS;

/** The speed at fractions of the path, from 0 to 1. It changes linearly between them. */
export type PaceProfile = [fraction: number, speedMps: number][];

export interface WalkSample extends Position {
  fraction: number;
  speedMps: number;
}

/** Returns one sample for every `intervalS` of a walk along the streets of the fixture tiles. */
export function simulateWalk(
  pathName: PathName,
  pace: PaceProfile,
  intervalS: number,
): WalkSample[] {
  const path = PATHS[pathName].map(([lon, lat]) => ({ lat: lat!, lon: lon! }));
  const distancesM = [0, ...cumsum(pairs(path, computeDistanceM))];
  const totalDistanceM = distancesM.at(-1)!;
  const getLat = scaleLinear(
    distancesM,
    path.map(({ lat }) => lat),
  );
  const getLon = scaleLinear(
    distancesM,
    path.map(({ lon }) => lon),
  );
  const getSpeedMps = scaleLinear(
    pace.map(([fraction]) => fraction),
    pace.map(([, speedMps]) => speedMps),
  );

  const samples: WalkSample[] = [];
  for (let distanceM = 0; distanceM < totalDistanceM;) {
    const fraction = distanceM / totalDistanceM;
    const variation = 0.04 * Math.sin(distanceM / 23) + 0.03 * Math.sin(distanceM / 61);
    const speedMps = getSpeedMps(fraction) * (1 + variation);
    samples.push({ lat: getLat(distanceM), lon: getLon(distanceM), fraction, speedMps });
    distanceM += speedMps * intervalS;
  }
  return samples;
}
