import { excludeFromBackup } from '@/modules/device-storage';

import { expoFileStorage as storage, prepareDataDirectory } from '../expoFileStorage';

// expo-file-system's own JavaScript runs here, on the in-memory native module that it ships.
jest.mock('@/modules/device-storage', () => ({ excludeFromBackup: jest.fn() }));

const directoryUri = `${storage.temporaryDirectoryUri}/nested`;
const fileUri = `${directoryUri}/a.bin`;

afterEach(() => storage.deletePath(storage.temporaryDirectoryUri));

describe('expoFileStorage', () => {
  it('writes a file into a directory that does not exist yet', async () => {
    await storage.writeFile(fileUri, Uint8Array.of(1, 2));

    expect([...(await storage.readFile(fileUri))]).toEqual([1, 2]);
  });

  it('truncates an existing file when a writer opens it', async () => {
    await storage.writeFile(fileUri, Uint8Array.of(9, 9, 9, 9));

    const writer = await storage.openWriter(fileUri);
    await writer.appendBytes(Uint8Array.of(1));
    await writer.appendBytes(Uint8Array.of(2));
    await writer.close();

    expect([...(await storage.readFile(fileUri))]).toEqual([1, 2]);
  });

  it('reads from an offset', async () => {
    await storage.writeFile(fileUri, Uint8Array.of(1, 2, 3));

    const reader = await storage.openReader(fileUri);

    expect([...(await reader.readBytes(1, 10))]).toEqual([2, 3]);
  });

  it('copies into a directory that does not exist yet', async () => {
    await storage.writeFile(fileUri, Uint8Array.of(1, 2));

    await storage.copyFile(fileUri, `${directoryUri}/copies/b.bin`);

    expect(await storage.getFileSizeBytes(`${directoryUri}/copies/b.bin`)).toBe(2);
  });

  it('deletes a directory with its files', async () => {
    await storage.writeFile(fileUri, Uint8Array.of(1));

    await storage.deletePath(directoryUri);

    expect(await storage.getFileSizeBytes(fileUri)).toBeNull();
  });

  it('accepts the deletion of a missing path', async () => {
    await expect(storage.deletePath(fileUri)).resolves.toBeUndefined();
  });

  it('excludes the data directory from system backups', async () => {
    await prepareDataDirectory();

    expect(excludeFromBackup).toHaveBeenCalledWith(storage.dataDirectoryUri);
  });
});
