import { createTestJournal, insertSyntheticRoute } from '@/test/helpers/testJournal';

import type { PauseInterval } from '../trackPoint';
import {
  insertPauseIntervals,
  insertTrackPoints,
  listPauseIntervals,
  listTrackPoints,
} from '../trackQueries';
import { createPoints } from './trackFixtures';

async function createDatabaseWithEmptyRoute() {
  const { journal } = await createTestJournal();
  await insertSyntheticRoute(journal, { id: 'route', pointCount: 0 });
  return journal.database;
}

it('lists track points in insertion order, whatever their times', async () => {
  const database = await createDatabaseWithEmptyRoute();
  const points = createPoints([
    { t: 9000, altM: 12 },
    { t: 1000, speedMps: null, segmentIndex: 1 },
  ]);
  await database.runTransaction((transaction) => insertTrackPoints(transaction, 'route', points));
  expect(await listTrackPoints(database, 'route')).toEqual(points);
});

it('lists pause intervals in order of their start', async () => {
  const database = await createDatabaseWithEmptyRoute();
  const openPause: PauseInterval = { start: 5000, end: null, source: 'watch' };
  const closedPause: PauseInterval = { start: 1000, end: 2000, source: 'auto' };
  await database.runTransaction((transaction) =>
    insertPauseIntervals(transaction, 'route', [openPause, closedPause]),
  );
  expect(await listPauseIntervals(database, 'route')).toEqual([closedPause, openPause]);
});
