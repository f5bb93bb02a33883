import { range } from 'd3-array';

import { loadRouteContent } from '@/lib/routes/routeContent';
import { createTestJournal } from '@/test/helpers/testJournal';

import { loadDemoJournal } from '../demoJournal';
import { DEMO_WALKS } from '../demoWalks';

jest.mock('@/dev/fixtures/media/readMediaFixture', () => ({
  readMediaFixture: (fileName: string) =>
    jest.requireActual('node:fs/promises').readFile(`dev/fixtures/media/${fileName}`),
}));

async function createDemoJournal(timeMs = Date.UTC(2027, 0, 10, 12)) {
  const testJournal = await createTestJournal();
  testJournal.clock.setTimeMs(timeMs);
  await loadDemoJournal(testJournal);
  const contents = await Promise.all(
    range(DEMO_WALKS.length).map((index) =>
      loadRouteContent(testJournal.journal.database, `demo-${index + 1}`),
    ),
  );
  return { ...testJournal, contents };
}

it('gives the newest walk every kind of attachment', async () => {
  const { contents } = await createDemoJournal();
  const kinds = new Set(contents[0]!.attachments.map(({ kind }) => kind));
  expect(kinds).toEqual(new Set(['mood', 'note', 'photo', 'audio', 'video']));
});

it('orders the walks newest first and ends them in the past, even just after midnight', async () => {
  const timeMs = Date.UTC(2027, 0, 10, 0, 5);
  const { contents } = await createDemoJournal(timeMs);
  const times = [timeMs, ...contents.flatMap(({ route }) => [route.endedAt!, route.startedAt])];
  expect(times).toEqual([...times].sort((first, second) => second - first));
});

it('writes exactly the files that the attachments refer to', async () => {
  const { contents, listMediaPaths } = await createDemoJournal();
  const paths = contents
    .flatMap(({ attachments }) => attachments)
    .flatMap(({ fileUri, thumbnailUri }) => [fileUri, thumbnailUri]);
  expect(listMediaPaths()).toEqual(paths.filter((path) => path !== null).sort());
});

it('adds nothing when loaded a second time', async () => {
  const { journal } = await createDemoJournal();
  await loadDemoJournal({ journal });
  expect(await journal.database.selectAll('SELECT id FROM routes')).toHaveLength(DEMO_WALKS.length);
});
