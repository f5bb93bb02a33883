import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createMemoryFileStorage } from '@/dev/node/memoryFileStorage';
import { nodeCrypto } from '@/dev/node/nodeCrypto';

import { createExpoDocumentPicker } from '../expoDocumentPicker';

/** File sizes by URI: the whole file system, as far as the adapter can tell. */
const mockSizes = new Map<string, number>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class MockFile {
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get size() {
      return mockSizes.get(this.uri) ?? 0;
    }
    async copy(destination: MockFile | MockDirectory) {
      const uri = destination instanceof MockFile ? destination.uri : destination.uri + this.name;
      mockSizes.set(uri, this.size);
    }
    async move(destination: MockFile) {
      await this.copy(destination);
      this.delete();
    }
    delete() {
      mockSizes.delete(this.uri);
    }
  }
  class MockDirectory {
    static pickDirectoryAsync = jest.fn();
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    create() {}
    list() {
      const uris = [...mockSizes.keys()].filter((uri) => uri.startsWith(this.uri));
      return uris.map((uri) => new MockFile(uri));
    }
  }
  return { File: MockFile, Directory: MockDirectory };
});

const DOCUMENT_URI = 'content://documents/42';
const COPY_URI = 'file:///app/temporary/picked-uuid';
const BACKUP_URI = 'file:///app/temporary/backup.zip';
const SAVED_URI = 'content://tree/backup.zip';

const picker = createExpoDocumentPicker(
  { ...createMemoryFileStorage(), deletePath: async (uri) => void mockSizes.delete(uri) },
  { ...nodeCrypto, createUuid: () => 'uuid' },
);

function arrangePick(platform: 'ios' | 'android', declaredSizeBytes: number | undefined) {
  jest.replaceProperty(Platform, 'OS', platform);
  mockSizes.set(DOCUMENT_URI, 100);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: DOCUMENT_URI, name: 'walks.zip', size: declaredSizeBytes, lastModified: 0 }],
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  mockSizes.clear();
});

describe('pickFile', () => {
  it('accepts any type, and asks the library for no copy', async () => {
    arrangePick('android', 100);
    await picker.pickFile({ maxSizeBytes: 100 });
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  it('returns a temporary copy with the name of the document', async () => {
    arrangePick('android', 100);
    expect(await picker.pickFile({ maxSizeBytes: 100 })).toEqual({
      status: 'picked',
      file: { uri: COPY_URI, name: 'walks.zip', sizeBytes: 100 },
    });
  });

  it("leaves the user's document in place on Android", async () => {
    arrangePick('android', 100);
    await picker.pickFile({ maxSizeBytes: 100 });
    expect([...mockSizes.keys()]).toEqual([DOCUMENT_URI, COPY_URI]);
  });

  it("moves the system's copy on iOS", async () => {
    arrangePick('ios', 100);
    await picker.pickFile({ maxSizeBytes: 100 });
    expect([...mockSizes.keys()]).toEqual([COPY_URI]);
  });

  it('maps a dismissed picker to cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await picker.pickFile({ maxSizeBytes: 100 })).toEqual({ status: 'cancelled' });
  });

  it('refuses a large file before copying it', async () => {
    arrangePick('android', 100);
    const onCopyStart = jest.fn();
    expect(await picker.pickFile({ maxSizeBytes: 99, onCopyStart })).toEqual({
      status: 'tooLarge',
    });
    expect(onCopyStart).not.toHaveBeenCalled();
  });

  it('refuses a large file of undeclared size, and keeps no copy', async () => {
    arrangePick('android', undefined);
    expect(await picker.pickFile({ maxSizeBytes: 99 })).toEqual({ status: 'tooLarge' });
    expect([...mockSizes.keys()]).toEqual([DOCUMENT_URI]);
  });

  it('deletes a partial copy after a failure', async () => {
    arrangePick('android', 100);
    jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
      mockSizes.set(COPY_URI, 50);
      throw new Error('ENOSPC');
    });
    await expect(picker.pickFile({ maxSizeBytes: 100 })).rejects.toThrow('ENOSPC');
    expect([...mockSizes.keys()]).toEqual([DOCUMENT_URI]);
  });
});

describe('saveCopy', () => {
  beforeEach(() => {
    mockSizes.set(BACKUP_URI, 100);
    jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(new Directory('content://tree/'));
  });

  it('copies the file into the chosen directory', async () => {
    expect(await picker.saveCopy(BACKUP_URI)).toBe('saved');
    expect(mockSizes.get(SAVED_URI)).toBe(100);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'maps %s to cancelled',
    async (code) => {
      jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code });
      expect(await picker.saveCopy(BACKUP_URI)).toBe('cancelled');
    },
  );

  it('passes on any other error of the directory picker', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('No activity'));
    await expect(picker.saveCopy(BACKUP_URI)).rejects.toThrow('No activity');
  });

  it('leaves an existing file of the same name untouched', async () => {
    mockSizes.set(SAVED_URI, 7);
    await expect(picker.saveCopy(BACKUP_URI)).rejects.toThrow('already has a file');
    expect(mockSizes.get(SAVED_URI)).toBe(7);
  });

  it('rejects an incomplete copy, and deletes it', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
      mockSizes.set(SAVED_URI, 50);
    });
    await expect(picker.saveCopy(BACKUP_URI)).rejects.toThrow('Incomplete copy');
    expect(mockSizes.has(SAVED_URI)).toBe(false);
  });
});
