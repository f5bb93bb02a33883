import { createTestJournal, insertSyntheticRoute } from '@/test/helpers/testJournal';

import { updateRouteText } from '../routeEditing';
import { searchRoutes } from '../routeSearch';

async function createSearchableJournal() {
  const { journal } = await createTestJournal();
  await insertSyntheticRoute(journal, { id: 'title', title: 'Café in der Straße', moods: ['😌'] });
  await insertSyntheticRoute(journal, { id: 'description', description: 'Herons, 100% still' });
  await insertSyntheticRoute(journal, {
    id: 'note',
    notes: ['One two three four five six then a quiet CAFE at last'],
    moods: ['😟'],
  });
  const findRoutes = (text, emoji = null) =>
    searchRoutes(journal.database, { text, emoji }, { limit: 30 });
  const findIds = async (text, emoji) => (await findRoutes(text, emoji)).map(({ id }) => id).sort();
  return { journal, findRoutes, findIds };
}

describe('searchRoutes', () => {
  it.each([
    ['a title', 'der', ['title']],
    ['a description', 'heron', ['description']],
    ['a note', 'quiet', ['note']],
    ['any case and accent', 'CAFÉ', ['note', 'title']],
    ['a decomposed accent', 'cafe\u0301', ['note', 'title']],
    ['ß typed as ss', 'strasse', ['title']],
    ['words spread over title and note', 'morning quiet', ['note']],
    ['% as text', '%', ['description']],
    ['nothing for SQL syntax', "' OR 1=1 --", []],
  ])('matches %s', async (_, text, expectedIds) => {
    const { findIds } = await createSearchableJournal();

    expect(await findIds(text)).toEqual(expectedIds);
  });

  it('keeps only the routes that have the chosen mood', async () => {
    const { findIds } = await createSearchableJournal();

    expect(await findIds('cafe', '😟')).toEqual(['note']);
  });

  it('starts the excerpt a few words before the match', async () => {
    const { findRoutes } = await createSearchableJournal();

    const [result] = await findRoutes('quiet');

    expect(result.excerpt).toBe('… five six then a quiet CAFE at last');
  });

  it('finds a route by its edited title', async () => {
    const { journal, findIds } = await createSearchableJournal();

    await updateRouteText(journal, 'note', { title: 'Łódź', description: null });

    expect(await findIds('lodz')).toEqual(['note']);
  });

  it('finds each match once across scan slices', async () => {
    const { journal } = await createTestJournal();
    const matchIndexes = [0, 499, 500, 1099];
    for (let index = 0; index < 1100; index++) {
      const title = matchIndexes.includes(index) ? 'Heron' : 'Walk';
      await insertSyntheticRoute(journal, {
        id: `${index}`,
        title,
        startedAt: 1e12 - index,
        pointCount: 0,
      });
    }

    const results = await searchRoutes(
      journal.database,
      { text: 'heron', emoji: null },
      { limit: 30 },
    );

    expect(results.map(({ id }) => Number(id))).toEqual(matchIndexes);
  });
});
