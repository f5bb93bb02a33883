import { getRoute } from '@/lib/routes/routeQueries';

import { addClosingEntry, addTextEntry, editTextEntry, type TextEntry } from '../textEntries';
import { createAttachmentTestSetup, ROUTE_ID } from './attachmentTestSetup';

async function addEntry(entry: TextEntry) {
  const setup = await createAttachmentTestSetup();
  await addTextEntry(setup.journal, setup.target, entry);
  const [attachment] = await setup.listRouteAttachments();
  return { ...setup, attachment: attachment! };
}

describe('addTextEntry', () => {
  it('stores a mood with its stamp and trimmed note', async () => {
    const { attachment, target } = await addEntry({ kind: 'mood', emoji: '😌', text: ' Sun ' });
    expect(attachment).toMatchObject({ ...target.stamp, kind: 'mood', emoji: '😌', text: 'Sun' });
  });

  it('stores a blank mood note as null', async () => {
    const { attachment } = await addEntry({ kind: 'mood', emoji: '😌', text: '  ' });
    expect(attachment.text).toBeNull();
  });

  it('stores a note of 2,000 characters', async () => {
    const { attachment } = await addEntry({ kind: 'note', text: 'a'.repeat(2000) });
    expect(attachment.text).toHaveLength(2000);
  });

  it.each([
    ['a blank note', ' \n'],
    ['a note of 2,001 characters', 'a'.repeat(2001)],
  ])('rejects %s', async (_, text) => {
    await expect(addEntry({ kind: 'note', text })).rejects.toMatchObject({ name: 'ZodError' });
  });

  it('sets the updatedAt of the route', async () => {
    const { journal, clock } = await addEntry({ kind: 'note', text: 'Heron' });
    expect((await getRoute(journal.database, ROUTE_ID))!.updatedAt).toBe(clock.getTimeMs());
  });

  it('reports a failed write as attachmentWriteFailed', async () => {
    const { journal, target, faults } = await createAttachmentTestSetup();
    faults.scheduleFault('fail');
    await expect(
      addTextEntry(journal, target, { kind: 'note', text: 'Heron' }),
    ).rejects.toMatchObject({ code: 'attachmentWriteFailed' });
  });
});

describe('addClosingEntry', () => {
  it('stamps the entry with the end of the route', async () => {
    const { journal, route, points, listRouteAttachments } = await createAttachmentTestSetup();
    await addClosingEntry(journal, ROUTE_ID, { kind: 'mood', emoji: '🥰', text: '' });
    expect(await listRouteAttachments()).toMatchObject([
      { t: route.endedAt, lat: points.at(-1)!.lat, distanceM: expect.closeTo(route.distanceM) },
    ]);
  });

  it('rejects an unknown route', async () => {
    const { journal } = await createAttachmentTestSetup();
    await expect(
      addClosingEntry(journal, 'unknown', { kind: 'note', text: 'Heron' }),
    ).rejects.toMatchObject({ code: 'routeNotFound' });
  });
});

describe('editTextEntry', () => {
  it('changes only the emoji and the text', async () => {
    const { journal, attachment, listRouteAttachments } = await addEntry({
      kind: 'mood',
      emoji: '😌',
      text: 'Sun',
    });
    await editTextEntry(journal, attachment, { kind: 'mood', emoji: '😴', text: 'Hill' });
    expect(await listRouteAttachments()).toEqual([{ ...attachment, emoji: '😴', text: 'Hill' }]);
  });

  it('replaces the text that search matches', async () => {
    const { journal, attachment } = await addEntry({ kind: 'note', text: 'Heron' });
    await editTextEntry(journal, attachment, { kind: 'note', text: 'Café' });
    expect(await journal.database.selectAll('SELECT search_text FROM attachments')).toEqual([
      { search_text: 'cafe' },
    ]);
  });

  it('sets the updatedAt of the route', async () => {
    const { journal, attachment, clock } = await addEntry({ kind: 'note', text: 'Heron' });
    clock.advanceTime(5000);
    await editTextEntry(journal, attachment, { kind: 'note', text: 'Egret' });
    expect((await getRoute(journal.database, ROUTE_ID))!.updatedAt).toBe(clock.getTimeMs());
  });
});
