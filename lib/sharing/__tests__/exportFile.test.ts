import fc from 'fast-check';

import { createTestJournal } from '@/test/helpers/testJournal';

import { createSafeFileName, writeExportFile } from '../exportFile';

describe('createSafeFileName', () => {
  it.each([
    ['Rain 🌧️ 3/4: A>B', 'Ambleline-Rain-3-4-A-B.gpx'],
    ['🌧'.repeat(80), 'Ambleline.gpx'],
    ['10 Jan 2027, 08:12', 'Ambleline-10-Jan-2027-08-12.gpx'],
    ['../../secret', 'Ambleline-secret.gpx'],
  ])('S4: names a file for the title %s', (title, expectedName) => {
    expect(createSafeFileName(title, 'gpx')).toBe(expectedName);
  });

  it('keeps the letters of other scripts', () => {
    expect(createSafeFileName('Café 散歩 सैर', 'png')).toBe('Ambleline-Café-散歩-सैर.png');
  });

  it('S4: stays under 255 bytes for 80 letters of 4 bytes', () => {
    expect(Buffer.byteLength(createSafeFileName('𠮷'.repeat(80), 'zip'))).toBeLessThan(255);
  });

  it('S4: holds only letters, digits and hyphens for any title', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 80 }), (title) => {
        expect(createSafeFileName(title, 'pdf')).toMatch(/^Ambleline[\p{L}\p{N}\p{M}-]*\.pdf$/u);
      }),
      { seed: 4 },
    );
  });
});

describe('writeExportFile', () => {
  it('writes where the next launch deletes the file', async () => {
    const { journal, storage, simulateRelaunch } = await createTestJournal();
    const file = await writeExportFile(journal, 'Walk', 'gpx', (uri) =>
      storage.writeFile(uri, Uint8Array.of(1)),
    );
    expect([...storage.files.keys()]).toEqual([file.uri]);

    await simulateRelaunch();

    expect(storage.files.size).toBe(0);
  });

  it('does not overwrite an earlier export that another app may still read', async () => {
    const { journal } = await createTestJournal();

    const first = await writeExportFile(journal, 'Walk', 'gpx', async () => {});
    const second = await writeExportFile(journal, 'Walk', 'gpx', async () => {});

    expect(second.uri).not.toBe(first.uri);
  });

  it('deletes the partial file after a failure', async () => {
    const { journal, storage } = await createTestJournal();

    const result = writeExportFile(journal, 'Walk', 'gpx', async (uri) => {
      await storage.writeFile(uri, Uint8Array.of(1));
      throw new Error('ENOSPC');
    });

    await expect(result).rejects.toThrow('ENOSPC');
    expect(storage.files.size).toBe(0);
  });
});
