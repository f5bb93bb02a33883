import { describeContents, listNotices } from '../draftText';
import { createSharingFixture, createWalk, type SharingFixture } from './sharingFixture';

let fixture: SharingFixture;

beforeEach(async () => {
  fixture = await createSharingFixture();
});

describe('describeContents', () => {
  it('says that a GPX file holds exact locations', async () => {
    const draft = await fixture.createDraft(createWalk({ moods: ['😌'], notes: ['A'] }), 'gpx');

    expect(describeContents(draft, fixture.formatter)).toBe(
      'Contains the title, every exact location with its time and 1 mood.',
    );
  });

  it('says how many notes fit on the picture', async () => {
    const content = createWalk({ notes: ['A', 'B', 'C', 'D'] });
    const draft = await fixture.createDraft(content, 'png', { includesNotes: true });

    expect(describeContents(draft, fixture.formatter)).toContain('3 of 4 notes');
  });

  it('counts each kind of media in a package', async () => {
    const content = createWalk();
    for (const kind of ['photo', 'photo', 'video', 'audio'] as const) {
      await fixture.attachMedia(content, kind);
    }
    const draft = await fixture.createDraft(content, 'package');

    expect(describeContents(draft, fixture.formatter)).toContain(
      '2 photos, 1 video and 1 audio clip',
    );
  });
});

describe('listNotices', () => {
  it('explains why a short walk has no map', async () => {
    const draft = await fixture.createDraft(createWalk({ pointCount: 60 }), 'png');

    expect(listNotices(draft, fixture.formatter)).toEqual([expect.stringContaining('whole shape')]);
  });

  it('says what hiding the ends does to the media of a package', async () => {
    const content = createWalk();
    await fixture.attachMedia(content, 'photo');
    await fixture.attachMedia(content, 'video');
    const draft = await fixture.createDraft(content, 'package', { hidesEnds: true });

    expect(listNotices(draft, fixture.formatter)).toEqual([
      'Photos lose their location and camera details.',
      'Leaves out 1 video, because a video can hold its location.',
    ]);
  });

  it('counts missing files', async () => {
    const content = createWalk();
    await fixture.storage.deletePath(await fixture.attachMedia(content, 'photo'));
    const draft = await fixture.createDraft(content, 'pdf');

    expect(listNotices(draft, fixture.formatter)).toEqual([
      'Leaves out 1 file no longer on your phone.',
    ]);
  });
});
