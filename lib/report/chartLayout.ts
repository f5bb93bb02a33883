import { extent, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import type { Attachment, MoodAttachment } from '@/lib/attachments/attachment';
import { getMood, type MoodEmoji } from '@/lib/attachments/moods';
import type { Route } from '@/lib/routes/route';

import type { RouteTrack } from './routeTrack';
import type { SpeedSample } from './speedProfile';
import { getPauseSpan, getRouteSpan, type TimeSpan } from './timeSpan';

export const MOOD_MARKER_SIZE = 32;
const VALENCE_STEP = 22;
const SPEED_LABEL_HEIGHT = 20;
const SPEED_AREA_HEIGHT = 44;
const MIN_PAUSE_WIDTH = 2;
/** The least speed at the top of the scale, so that a slow, even walk does not fill the chart. */
const MIN_SCALE_SPEED_MPS = 2;

interface MoodPoint {
  id: string;
  emoji: MoodEmoji;
  x: number;
  y: number;
}

interface PauseBand {
  x: number;
  width: number;
}

/** Lengths are in points from the top left corner. Moods lie above speed, on one time axis. */
export interface ChartLayout {
  height: number;
  /** Every mood. Those in `moodMarkers` show their emoji; the rest are dots. */
  moodPoints: MoodPoint[];
  moodMarkers: MoodPoint[];
  moodLinePath: string;
  speedLabelY: number;
  /** Empty for a route with no point. */
  speedAreaPath: string;
  pauseBands: PauseBand[];
}

export interface ChartData extends Pick<RouteTrack, 'pauses' | 'speedProfile'> {
  span: TimeSpan;
  /** In time order. */
  moods: readonly MoodAttachment[];
}

export function buildChartData(
  route: Route,
  attachments: readonly Attachment[],
  { pauses, speedProfile }: Pick<RouteTrack, 'pauses' | 'speedProfile'>,
): ChartData {
  const moods = attachments.filter((attachment) => attachment.kind === 'mood');
  return { span: getRouteSpan(route), moods, pauses, speedProfile };
}

/** Selects markers that do not overlap. The last and the first mood take priority. */
function selectMoodMarkers(points: readonly MoodPoint[]): MoodPoint[] {
  const markers: MoodPoint[] = [];
  for (const point of [...points.slice(-1), ...points.slice(0, -1)]) {
    const isClear = markers.every(
      (marker) => Math.hypot(marker.x - point.x, marker.y - point.y) >= MOOD_MARKER_SIZE - 2,
    );
    if (isClear) markers.push(point);
  }
  return markers;
}

export function computeChartLayout(
  { span, moods, pauses, speedProfile }: ChartData,
  width: number,
): ChartLayout {
  const scaleTime = scaleLinear([span.startMs, span.endMs], [0, width]).clamp(true);

  const markerRadius = MOOD_MARKER_SIZE / 2;
  const [minValence = 0, maxValence = 0] = extent(moods, ({ emoji }) => getMood(emoji).valence);
  const moodHeight =
    moods.length > 0 ? (maxValence - minValence) * VALENCE_STEP + MOOD_MARKER_SIZE : 0;
  const moodPoints = moods.map(({ id, emoji, t }) => ({
    id,
    emoji,
    x: Math.min(Math.max(scaleTime(t), markerRadius), width - markerRadius),
    y: (maxValence - getMood(emoji).valence) * VALENCE_STEP + markerRadius,
  }));
  const drawMoodLine = line<MoodPoint>(
    ({ x }) => x,
    ({ y }) => y,
  ).curve(curveMonotoneX);

  const hasSpeed = speedProfile.length > 0;
  const height = hasSpeed
    ? moodHeight + SPEED_LABEL_HEIGHT + SPEED_AREA_HEIGHT
    : Math.max(moodHeight + SPEED_LABEL_HEIGHT / 2, SPEED_AREA_HEIGHT);
  const maxSpeedMps = Math.max(
    MIN_SCALE_SPEED_MPS,
    max(speedProfile.flat(), ({ speedMps }) => speedMps) ?? 0,
  );
  const scaleSpeed = scaleLinear([0, maxSpeedMps], [height, height - SPEED_AREA_HEIGHT]);
  const drawSpeedArea = area<SpeedSample>(
    ({ t }) => scaleTime(t),
    height,
    ({ speedMps }) => scaleSpeed(speedMps),
  ).curve(curveMonotoneX);

  return {
    height,
    moodPoints,
    moodMarkers: selectMoodMarkers(moodPoints),
    moodLinePath: drawMoodLine(moodPoints) ?? '',
    speedLabelY: moodHeight,
    speedAreaPath: speedProfile.map((samples) => drawSpeedArea(samples)).join(''),
    pauseBands: pauses.map((pause) => {
      const { startMs, endMs } = getPauseSpan(pause, span);
      const x = scaleTime(startMs);
      return { x, width: Math.max(scaleTime(endMs) - x, MIN_PAUSE_WIDTH) };
    }),
  };
}
