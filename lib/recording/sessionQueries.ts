import type { SqlReader, SqlWriter } from '@/lib/database/sqlConnection';
import { selectFirst } from '@/lib/database/statements';
import { updateRoute } from '@/lib/routes/routeQueries';
import { computeRouteTotals } from '@/lib/routes/routeTotals';
import {
  insertPauseIntervals,
  insertTrackPoints,
  listPauseIntervals,
  listTrackPoints,
} from '@/lib/track/trackQueries';

import { getOpenPause } from './pauses';
import type { Session } from './session';

/** Reads no track point, because Android may start a new JS runtime for each delivery. */
export async function loadSession(reader: SqlReader): Promise<Session | null> {
  const row = await selectFirst<{ stateJson: string }>(
    reader,
    'SELECT state_json AS stateJson FROM recorder_state',
  );
  if (!row) return null;
  const state = JSON.parse(row.stateJson) as Omit<Session, 'pauses'>;
  return { ...state, pauses: await listPauseIntervals(reader, state.routeId) };
}

/** Writes what differs from `previous`. Returns the session as it is now stored. */
export async function writeSession(
  transaction: SqlWriter,
  session: Session,
  previous: Session | null,
): Promise<Session> {
  const { routeId, track, end } = session;
  await insertTrackPoints(transaction, routeId, track.newPoints);
  for (const t of track.retractedTimes) {
    await transaction.run('DELETE FROM track_points WHERE route_id = ? AND t = ?', [routeId, t]);
  }
  if (session.pauses !== previous?.pauses) await writePauses(transaction, session);
  if (end) await writeTotals(transaction, session, end.endedAt);
  else if (previous?.end) await updateRoute(transaction, routeId, { endedAt: null });

  const { pauses, ...state } = {
    ...session,
    track: { ...track, newPoints: [], retractedTimes: [] },
  };
  await transaction.run('INSERT OR REPLACE INTO recorder_state VALUES (?, ?)', [
    routeId,
    JSON.stringify(state),
  ]);
  return { ...state, pauses };
}

async function writePauses(transaction: SqlWriter, { routeId, pauses }: Session): Promise<void> {
  await transaction.run('DELETE FROM pause_intervals WHERE route_id = ?', [routeId]);
  await insertPauseIntervals(transaction, routeId, pauses);
  await transaction.run('UPDATE routes SET status = ? WHERE id = ?', [
    getOpenPause(pauses) ? 'paused' : 'recording',
    routeId,
  ]);
}

async function writeTotals(
  transaction: SqlWriter,
  { routeId, startedAt, pauses }: Session,
  endedAt: number,
): Promise<void> {
  const points = await listTrackPoints(transaction, routeId);
  const totals = computeRouteTotals({ startedAt, endedAt }, points, pauses);
  await updateRoute(transaction, routeId, { ...totals, endedAt, updatedAt: endedAt });
}

export function deleteSession(transaction: SqlWriter, routeId: string): Promise<void> {
  return transaction.run('DELETE FROM recorder_state WHERE route_id = ?', [routeId]);
}

/** Returns the time of the route's last point or attachment, or null when it has neither. */
export async function getLastStoredAt(reader: SqlReader, routeId: string): Promise<number | null> {
  const row = await selectFirst<{ t: number | null }>(
    reader,
    `SELECT max(t) AS t FROM (
       SELECT max(t) AS t FROM track_points WHERE route_id = ?
       UNION ALL SELECT max(t) FROM attachments WHERE route_id = ?
     )`,
    [routeId, routeId],
  );
  return row?.t ?? null;
}
