import type { TimeSlicer } from '@/lib/device/timeSlicer';

import type { GpxPoint } from './gpxDocument';

/** True when the neighbours are in order and `t` is not between them. */
function isOutlier(t: number, previous?: GpxPoint, next?: GpxPoint): boolean {
  const previousT = previous?.t ?? -Infinity;
  const nextT = next?.t ?? null;
  return nextT !== null && previousT <= nextT && (t < previousT || t > nextT);
}

/**
 * Returns a time for each point, never decreasing, or null when most points have no time. A missing
 * time or a lone outlier is interpolated. Where the clock was set back, later times shift forward.
 */
export async function resolvePointTimes(
  points: readonly GpxPoint[],
  slicer: TimeSlicer,
): Promise<number[] | null> {
  const times: number[] = [];
  let timedPointCount = 0;
  let shiftMs = 0;

  await slicer.runInBatches(points.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const { t } = points[index]!;
      if (t === null) continue;
      timedPointCount++;
      if (isOutlier(t, points[index - 1], points[index + 1])) continue;
      const previousT = times[times.length - 1] ?? t;
      shiftMs = Math.max(shiftMs, previousT - t);
      const stepCount = index + 1 - times.length;
      for (let step = 1; step <= stepCount; step++) {
        times.push(Math.round(previousT + ((t + shiftMs - previousT) * step) / stepCount));
      }
    }
  });

  const lastT = times[times.length - 1];
  if (lastT === undefined || timedPointCount * 2 < points.length) return null;
  while (times.length < points.length) times.push(lastT);
  return times;
}
