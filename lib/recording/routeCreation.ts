import { canAddRoute } from '@/lib/billing/freeTier';
import type { SqlReader } from '@/lib/database/sqlConnection';
import type { DeviceLocale } from '@/lib/device/deviceLocale';
import { AppError } from '@/lib/errors/appError';
import { createFormatter } from '@/lib/format/formatter';
import type { Journal } from '@/lib/journal/journal';
import type { Route } from '@/lib/routes/route';
import { countSavedRoutes } from '@/lib/routes/routeQueries';
import { computeRouteTotals } from '@/lib/routes/routeTotals';
import type { Settings } from '@/lib/settings/settings';

export async function assertCanAddRoute(reader: SqlReader, settings: Settings): Promise<void> {
  const savedRouteCount = await countSavedRoutes(reader);
  if (canAddRoute(settings, savedRouteCount)) return;
  throw new AppError(
    'routeLimitReached',
    `Free tier is full: savedRouteCount is ${savedRouteCount}`,
  );
}

/** Returns a route that starts now, titled with its date and time. */
export function createRoute(
  { clock, crypto }: Journal,
  locale: DeviceLocale,
  { units }: Settings,
): Route {
  const startedAt = clock.getTimeMs();
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(startedAt);
  const { formatDate, formatTime } = createFormatter(locale, units, clock);
  const date = formatDate(startedAt, utcOffsetMinutes, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return {
    id: crypto.createUuid(),
    title: `${date}, ${formatTime(startedAt, utcOffsetMinutes)}`,
    description: null,
    startedAt,
    endedAt: null,
    utcOffsetMinutes,
    status: 'recording',
    createdAt: startedAt,
    updatedAt: startedAt,
    ...computeRouteTotals({ startedAt, endedAt: startedAt }, [], []),
  };
}
