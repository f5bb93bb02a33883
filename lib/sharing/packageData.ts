/** The package's `route.json`. docs/sharing.md specifies it. */
import type { Attachment } from '@/lib/attachments/attachment';
import { getMood } from '@/lib/attachments/moods';
import { parseRouteBounds } from '@/lib/routes/route';
import type { TrackPoint } from '@/lib/track/trackPoint';

import type { ShareDraft } from './shareDraft';
import { POINTS_PER_TEXT_PART, splitIntoSlices } from './slices';

const FORMAT_VERSION = 1;

function formatUtcTime(timeMs: number | null): string | null {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

/** Fields are listed one by one, so that a column added later is not shared by accident. */
function buildAttachmentRecord(attachment: Attachment, file: string | null): object {
  const { kind, t, lat, lon, distanceM, durationS, text, emoji, origin } = attachment;
  const mood = emoji && getMood(emoji).name;
  const time = formatUtcTime(t);
  return { kind, t: time, lat, lon, distanceM, durationS, text, emoji, mood, origin, file };
}

function buildPointRecord(point: TrackPoint): object {
  const { t, lat, lon, altM, accuracyM, speedMps, segmentIndex } = point;
  return { t: formatUtcTime(t), lat, lon, altM, accuracyM, speedMps, segmentIndex };
}

/** Yields the file in parts of bounded size. `entryPaths` has each media entry by attachment id. */
export function* generatePackageData(
  { content, options }: ShareDraft,
  entryPaths: ReadonlyMap<string, string>,
): Generator<string> {
  const { route, points, pauses, attachments } = content;
  const header = {
    format: 'ambleline-route',
    formatVersion: FORMAT_VERSION,
    endsHidden: options.hidesEnds,
    route: {
      title: route.title,
      description: route.description,
      startedAt: formatUtcTime(route.startedAt),
      endedAt: formatUtcTime(route.endedAt),
      utcOffsetMinutes: route.utcOffsetMinutes,
      distanceM: route.distanceM,
      movingS: route.movingS,
      pausedS: route.pausedS,
      avgSpeedMps: route.avgSpeedMps,
      maxSpeedMps: route.maxSpeedMps,
      bounds: parseRouteBounds(route),
    },
    pauses: pauses.map(({ start, end, source }) => ({
      start: formatUtcTime(start),
      end: formatUtcTime(end ?? route.endedAt),
      source,
    })),
    attachments: attachments.map((attachment) =>
      buildAttachmentRecord(attachment, entryPaths.get(attachment.id) ?? null),
    ),
  };
  // Reopens the object to append the points, one a line.
  yield JSON.stringify(header, null, 2).replace(/\n}$/, ',\n  "points": [');
  let separator = '';
  for (const slice of splitIntoSlices(points, POINTS_PER_TEXT_PART)) {
    yield (
      separator + slice.map((point) => `\n    ${JSON.stringify(buildPointRecord(point))}`).join(',')
    );
    separator = ',';
  }
  yield '\n  ]\n}\n';
}
