import { listNoteExcerpts, sampleEvenly } from '../summaryContent';
import { createSharingFixture, createWalk } from './sharingFixture';

async function getExcerpt(note: string) {
  const { createDraft } = await createSharingFixture();
  const draft = await createDraft(createWalk({ notes: [note] }), 'png', { includesNotes: true });
  return listNoteExcerpts(draft)[0]!.excerpt;
}

describe('sampleEvenly', () => {
  it('keeps the first and the last item', () => {
    expect(sampleEvenly([1, 2, 3, 4, 5, 6, 7], 3)).toEqual([1, 4, 7]);
  });
});

describe('listNoteExcerpts', () => {
  it('joins the lines of a note', async () => {
    expect(await getExcerpt('Rain\n\nthen sun')).toBe('Rain then sun');
  });

  it('cuts a long note between words', async () => {
    expect(await getExcerpt('kingfisher '.repeat(20))).toMatch(/^(kingfisher ){9}kingfisher…$/);
  });

  it('cuts a long note with no spaces between characters', async () => {
    expect(await getExcerpt('🌧'.repeat(200))).toBe(`${'🌧'.repeat(120)}…`);
  });
});
