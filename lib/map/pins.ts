import { unwrapLongitude } from '@/lib/track/geodesy';
import type { Coordinate, SpeedRun } from '@/lib/track/speedRuns';
import type { Position } from '@/lib/track/trackPoint';

import type { MapPin } from './mapView';

/** `start` is for a walk that has not ended yet. */
export type EndPins = 'none' | 'start' | 'both';

function createPin(kind: MapPin['kind'], [lon, lat]: Coordinate): MapPin {
  return { kind, position: { lat, lon: unwrapLongitude(lon, 0) } };
}

export function buildPins(
  lineChunks: readonly (readonly SpeedRun[])[],
  endPins: EndPins,
  position: Position | null,
): MapPin[] {
  const start = lineChunks.find((runs) => runs.length > 0)?.[0]?.coordinates[0];
  const end = lineChunks
    .findLast((runs) => runs.length > 0)
    ?.at(-1)
    ?.coordinates.at(-1);
  const pins: MapPin[] = [];
  if (start && endPins !== 'none') pins.push(createPin('start', start));
  if (end && endPins === 'both') pins.push(createPin('end', end));
  if (position) pins.push(createPin('position', [position.lon, position.lat]));
  return pins;
}
