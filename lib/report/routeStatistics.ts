import { formatTimer } from '@/lib/format/durations';
import type { Formatter } from '@/lib/format/formatter';
import { getTotalDurationS, type RouteTotals } from '@/lib/routes/route';

export interface RouteStatistic {
  label: string;
  value: string;
  unit?: string;
}

/** The six figures of the report, in display order. */
export function buildRouteStatistics(route: RouteTotals, formatter: Formatter): RouteStatistic[] {
  // Moving time is the difference of the other two in whole seconds, so that the three add up.
  const totalS = Math.floor(getTotalDurationS(route));
  const pausedS = Math.floor(route.pausedS);
  return [
    { label: 'Distance', ...formatter.getDistanceQuantity(route.distanceM) },
    { label: 'Moving', value: formatTimer(totalS - pausedS) },
    { label: 'Paused', value: formatTimer(pausedS) },
    { label: 'Total', value: formatTimer(totalS) },
    { label: 'Average', ...formatter.getSpeedQuantity(route.avgSpeedMps) },
    { label: 'Maximum', ...formatter.getSpeedQuantity(route.maxSpeedMps) },
  ];
}
