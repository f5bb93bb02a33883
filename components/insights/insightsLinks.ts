import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { z } from 'zod';

import { useServices } from '@/components/services/servicesContext';
import { getCurrentLocalTimeMs } from '@/lib/format/localTime';
import { createDateRange, getUnitRange, type DateRange } from '@/lib/insights/periods';
import type { ReportFormat } from '@/lib/insights/reportFile';
import type { ReportOptions } from '@/lib/insights/therapistReport';

const rangeParamsSchema = z.object({ from: z.iso.date(), to: z.iso.date() });

function convertToParams({ startMs, endMs }: DateRange): z.input<typeof rangeParamsSchema> {
  const formatIsoDate = (timeMs: number): string => new Date(timeMs).toISOString().slice(0, 10);
  return { from: formatIsoDate(startMs), to: formatIsoDate(endMs - 1) };
}

/** The range in the screen's link, or the current month when the link has no valid one. */
export function useRangeParams(): DateRange {
  const { clock } = useServices();
  const { from, to } = useLocalSearchParams();
  return useMemo(() => {
    const { data } = rangeParamsSchema.safeParse({ from, to });
    return data
      ? createDateRange(Date.parse(data.from), Date.parse(data.to))
      : getUnitRange('month', getCurrentLocalTimeMs(clock));
  }, [clock, from, to]);
}

export function useReportParams(): ReportOptions & { format: ReportFormat } {
  const range = useRangeParams();
  const { format, notes } = useLocalSearchParams();
  return { range, includesNotes: notes === 'on', format: format === 'csv' ? 'csv' : 'pdf' };
}

export function openMoodMap(range: DateRange): void {
  router.push({ pathname: '/insights/map', params: convertToParams(range) });
}

export function openReportOptions(range: DateRange): void {
  router.push({ pathname: '/insights/report', params: convertToParams(range) });
}

export function openReportPreview(
  { range, includesNotes }: ReportOptions,
  format: ReportFormat,
): void {
  router.push({
    pathname: '/insights/preview',
    params: { ...convertToParams(range), format, notes: includesNotes ? 'on' : 'off' },
  });
}

export function openWalk(routeId: string): void {
  router.push(`/route/${routeId}`);
}
