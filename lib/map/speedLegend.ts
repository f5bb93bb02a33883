import type { Formatter } from '@/lib/format/formatter';
import { SPEED_BAND_COLORS } from '@/lib/theme/colors';
import {
  FAST_MAX_SPEED_MPS,
  FAST_MIN_SPEED_MPS,
  MEDIUM_MIN_SPEED_MPS,
  SPEED_BANDS,
  type SpeedBand,
} from '@/lib/track/speed';

export interface SpeedLegendEntry {
  band: SpeedBand;
  color: string;
  label: string;
  /** Only the last entry names the unit, so that all four fit on one line. */
  range: string;
}

export function buildSpeedLegend(formatter: Formatter): SpeedLegendEntry[] {
  const formatLimit = (speedMps: number): string => formatter.getSpeedQuantity(speedMps).value;
  const mediumMin = formatLimit(MEDIUM_MIN_SPEED_MPS);
  const fastMin = formatLimit(FAST_MIN_SPEED_MPS);
  const textByBand = {
    slow: { label: 'Slow', range: `under ${mediumMin}` },
    medium: { label: 'Medium', range: `${mediumMin}–${fastMin}` },
    fast: { label: 'Fast', range: `${fastMin}–${formatLimit(FAST_MAX_SPEED_MPS)}` },
    veryFast: { label: 'Very fast', range: `over ${formatter.formatSpeed(FAST_MAX_SPEED_MPS)}` },
  };
  return SPEED_BANDS.map((band) => ({ band, color: SPEED_BAND_COLORS[band], ...textByBand[band] }));
}
