import { METRES_PER_UNIT } from '@/lib/format/formatter';
import type { Units } from '@/lib/settings/settings';

import { getMetresPerPoint, type MapCamera } from './camera';

/** In layout points. */
export const MAX_SCALE_BAR_WIDTH = 96;

const SHORT_UNITS = {
  km: { unit: 'm', lengthM: 1 },
  mi: { unit: 'ft', lengthM: 0.3048 },
} as const;

export interface ScaleBarLength {
  value: number;
  unit: Units | 'm' | 'ft';
  width: number;
}

/** Rounds down to 1, 2 or 5 times a power of ten. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

/** Returns the longest round distance that fits in `MAX_SCALE_BAR_WIDTH`. */
export function computeScaleBarLength(camera: MapCamera, units: Units): ScaleBarLength {
  const metresPerPoint = getMetresPerPoint(camera);
  const maxLengthM = MAX_SCALE_BAR_WIDTH * metresPerPoint;
  const { unit, lengthM } =
    maxLengthM >= METRES_PER_UNIT[units]
      ? { unit: units, lengthM: METRES_PER_UNIT[units] }
      : SHORT_UNITS[units];
  const value = roundDownToStep(maxLengthM / lengthM);
  return { value, unit, width: (value * lengthM) / metresPerPoint };
}
