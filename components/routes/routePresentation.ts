import { router } from 'expo-router';

import { getMood } from '@/lib/attachments/moods';
import { formatDuration } from '@/lib/format/durations';
import type { Formatter } from '@/lib/format/formatter';
import { getTotalDurationS, type Route } from '@/lib/routes/route';
import type { RouteSummary } from '@/lib/routes/routeList';

/** `Thu 7 Jan · 3.40 km · 52 min`. A line may break only between the three parts. */
export function formatRouteMetadata(formatter: Formatter, route: Route): string {
  return [
    formatter.formatRelativeDate(route.startedAt, route.utcOffsetMinutes),
    formatter.formatDistance(route.distanceM),
    formatDuration(getTotalDurationS(route)),
  ]
    .map((part) => part.replaceAll(' ', '\u00a0'))
    .join(' · ');
}

export function formatRouteLabel(formatter: Formatter, route: RouteSummary): string {
  const mood = route.summaryEmoji ? `, mostly ${getMood(route.summaryEmoji).name}` : '';
  return `${route.title}, ${formatRouteMetadata(formatter, route)}${mood}`;
}

export function openRouteDetails(routeId: string): void {
  router.navigate({ pathname: '/route/[routeId]', params: { routeId } });
}
