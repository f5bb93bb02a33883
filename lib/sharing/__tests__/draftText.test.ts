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
      'Contains the title, 1 mood and every exact location with its time.',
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

    expect(describeContents(draft, fixture.formatter)).toContain('2 photos, 1 video, 1 audio clip');
  });
});

describe('listNotices', () => {
  it('says what hiding the ends does to the media of a package', async () => {
    const content = createWalk();
    await fixture.attachMedia(content, 'photo');
    await fixture.attachMedia(content, 'video');
    const draft = await fixture.createDraft(content, 'package', { hidesEnds: true });

    expect(listNotices(draft, fixture.formatter)).toEqual([
      'Leaves out 1 video, because a video can hold its location.',
      'Photos lose their location and camera details.',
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
