import type { BackupStatus } from '@/lib/backup/backupQueries';
import type { Clock } from '@/lib/device/clock';
import type { Formatter } from '@/lib/format/formatter';

/** `5 January`, with the year when it is not the current one. */
export function formatBackupDate(formatter: Formatter, clock: Clock, timeMs: number): string {
  const formatDate = (atMs: number, options: Intl.DateTimeFormatOptions): string =>
    formatter.formatDate(atMs, clock.getUtcOffsetMinutes(atMs), options);
  const isCurrentYear =
    formatDate(timeMs, { year: 'numeric' }) === formatDate(clock.getTimeMs(), { year: 'numeric' });
  return formatDate(timeMs, {
    day: 'numeric',
    month: 'long',
    year: isCurrentYear ? undefined : 'numeric',
  });
}

export function describeBackupStatus(
  formatter: Formatter,
  { routeCount, changedRouteCount }: BackupStatus,
  lastBackupDate: string | null,
): string {
  if (lastBackupDate === null) {
    return routeCount === 0
      ? 'No walks to back up yet'
      : `${formatter.formatCount(routeCount, 'walk')}, never backed up`;
  }
  return changedRouteCount === 0
    ? `Last backup ${lastBackupDate}`
    : `${formatter.formatCount(changedRouteCount, 'walk')} since ${lastBackupDate}`;
}
