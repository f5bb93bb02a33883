import { printToFileAsync } from 'expo-print';

import { createMemoryFileStorage, type MemoryFileStorage } from '@/dev/node/memoryFileStorage';

import { createExpoPdfPrinter } from '../expoPdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ base64: async () => `base64 of ${uri}` })),
}));

const PRINTED_URI = 'file:///cache/Print/1.pdf';
const DESTINATION_URI = 'file:///app/temporary/Ambleline-Walk.pdf';

let storage: MemoryFileStorage;

beforeEach(async () => {
  storage = createMemoryFileStorage();
  await storage.writeFile(PRINTED_URI, Uint8Array.of(1));
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PRINTED_URI, numberOfPages: 1 });
});

describe('createExpoPdfPrinter', () => {
  it('prints on A4 with margins, at a fixed text size', async () => {
    await createExpoPdfPrinter(storage).printToFile('<p>Walk</p>', DESTINATION_URI);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Walk</p>',
      width: 595,
      height: 842,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
      textZoom: 100,
    });
  });

  it('moves the PDF to the destination', async () => {
    await createExpoPdfPrinter(storage).printToFile('', DESTINATION_URI);

    expect([...storage.files.keys()]).toEqual([DESTINATION_URI]);
  });

  it('deletes the printed file when the copy fails', async () => {
    storage.copyFile = () => Promise.reject(new Error('ENOSPC'));

    await expect(createExpoPdfPrinter(storage).printToFile('', DESTINATION_URI)).rejects.toThrow(
      'ENOSPC',
    );
    expect(storage.files.size).toBe(0);
  });

  it('reads the font from the local copy of its asset', async () => {
    expect(await createExpoPdfPrinter(storage).loadDisplayFont()).toBe(
      'base64 of file:///font.ttf',
    );
  });
});
