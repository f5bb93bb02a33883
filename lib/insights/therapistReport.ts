import { group } from 'd3-array';

import { getMood, type Mood, type MoodEmoji } from '@/lib/attachments/moods';
import type { SqlReader } from '@/lib/database/sqlConnection';
import { convertToLocalTimeMs } from '@/lib/format/localTime';
import { getTotalDurationS } from '@/lib/routes/route';

import { loadInsights, type Insights } from './insights';
import type { DateRange } from './periods';
import { selectForWalks } from './walkQueries';

export interface ReportOptions {
  range: DateRange;
  includesNotes: boolean;
}

/** A mood, or a note when `mood` is null. */
export interface ReportEntry {
  localTimeMs: number;
  mood: Mood | null;
  text: string | null;
  speedMps: number | null;
}

/** All that a report says about one walk. It has no title, position or media on purpose. */
export interface ReportWalk {
  localStartedAt: number;
  distanceM: number;
  durationS: number;
  entries: ReportEntry[];
}

export interface TherapistReport extends ReportOptions {
  insights: Insights;
  walks: ReportWalk[];
}

interface EntryRow {
  routeId: string;
  t: number;
  emoji: MoodEmoji | null;
  text: string | null;
  speedMps: number | null;
}

export async function loadTherapistReport(
  reader: SqlReader,
  { range, includesNotes }: ReportOptions,
): Promise<TherapistReport> {
  const insights = await loadInsights(reader, range);
  const rowsByRouteId = new Map<string, EntryRow[]>();
  await selectForWalks<EntryRow>(
    reader,
    insights.walks,
    `SELECT route_id AS routeId, t, emoji, speed_mps AS speedMps,
       ${includesNotes ? 'text' : 'NULL'} AS text
     FROM attachments
     WHERE kind IN (${includesNotes ? `'mood', 'note'` : `'mood'`})
       AND route_id IN (SELECT value FROM json_each(?))
     ORDER BY t, rowid`,
    (rows) =>
      group(rows, (row) => row.routeId).forEach((routeRows, routeId) =>
        rowsByRouteId.set(routeId, routeRows),
      ),
  );

  const walks = insights.walks.map((walk) => ({
    localStartedAt: walk.localStartedAt,
    distanceM: walk.distanceM,
    durationS: getTotalDurationS(walk),
    entries: (rowsByRouteId.get(walk.id) ?? []).map(({ t, emoji, text, speedMps }) => ({
      localTimeMs: convertToLocalTimeMs(t, walk.utcOffsetMinutes),
      mood: emoji && getMood(emoji),
      text,
      speedMps,
    })),
  }));
  return { range, includesNotes, insights, walks };
}
