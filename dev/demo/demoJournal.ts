import type { MediaFixtureName } from '@/dev/fixtures/media/mediaFixtures';
import { readMediaFixture } from '@/dev/fixtures/media/readMediaFixture';
import { resolveMediaUri, type Journal } from '@/lib/journal/journal';
import { commitWithNewFiles } from '@/lib/journal/mediaFiles';
import { insertRouteContent } from '@/lib/routes/routeContent';

import { buildDemoRoute } from './demoRoute';
import { DEMO_WALKS } from './demoWalks';

/** Adds each demo walk that the journal lacks. Their ids are `demo-1`, the newest, and upwards. */
export async function loadDemoJournal({ journal }: { journal: Journal }): Promise<void> {
  const rows = await journal.database.selectAll<{ id: string }>('SELECT id FROM routes');
  const existingIds = new Set(rows.map(({ id }) => id));
  const routes = DEMO_WALKS.map((walk, index) =>
    buildDemoRoute(`demo-${index + 1}`, walk, journal.clock),
  ).filter(({ route }) => !existingIds.has(route.id));
  const files = routes.flatMap(({ fixturesByPath }) => Object.entries(fixturesByPath));

  async function copyFixture(fixtureName: MediaFixtureName): Promise<void> {
    const bytes = await readMediaFixture(fixtureName);
    for (const [path] of files.filter(([, name]) => name === fixtureName)) {
      await journal.fileStorage.writeFile(resolveMediaUri(journal, path), bytes);
    }
  }

  await commitWithNewFiles(
    journal,
    files.map(([path]) => path),
    async () => {
      await Promise.all(Array.from(new Set(files.map(([, name]) => name)), copyFixture));
    },
    async (transaction) => {
      for (const route of routes) await insertRouteContent(transaction, route);
    },
  );
}
