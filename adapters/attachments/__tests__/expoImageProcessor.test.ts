import { ImageManipulator } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { expoImageProcessor } from '../expoImageProcessor';

const mockFileSystem = { createParent: jest.fn(), move: jest.fn(), delete: jest.fn() };

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    uri,
    parentDirectory: { create: mockFileSystem.createParent },
    move: (destination: { uri: string }, options: object) =>
      mockFileSystem.move(uri, destination.uri, options),
    delete: () => mockFileSystem.delete(uri),
  })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

const SOURCE_URI = 'ph://photo';
const RENDERED_URI = 'file:///cache/ImageManipulator/rendered.jpg';
const DESTINATION_URI = 'file:///data/media/photo.jpg';
const OPTIONS = { maxSizePx: 1600, quality: 0.7 };

function mockSourceImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ uri: RENDERED_URI, width, height }),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

const writeJpeg = () => expoImageProcessor.writeJpeg(SOURCE_URI, DESTINATION_URI, OPTIONS);

beforeEach(() => jest.clearAllMocks());

describe('writeJpeg', () => {
  it.each([
    [4032, 3024, [[{ width: 1600 }]]],
    [3024, 4032, [[{ height: 1600 }]]],
    [800, 600, []],
  ])('resizes %d × %d with %j', async (width, height, expectedCalls) => {
    const { context } = mockSourceImage(width, height);
    await writeJpeg();
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('A6: encodes a picture that needs no resizing as JPEG too', async () => {
    const { image } = mockSourceImage(800, 600);
    expect(await writeJpeg()).toEqual({ widthPx: 800, heightPx: 600 });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  it('moves the result out of the cache, into a directory that it creates', async () => {
    mockSourceImage(800, 600);
    await writeJpeg();
    expect(mockFileSystem.createParent).toHaveBeenCalledWith({
      intermediates: true,
      idempotent: true,
    });
    expect(mockFileSystem.move).toHaveBeenCalledWith(RENDERED_URI, DESTINATION_URI, {
      overwrite: true,
    });
  });

  it('deletes the result when the move fails', async () => {
    mockSourceImage(800, 600);
    mockFileSystem.move.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(writeJpeg()).rejects.toThrow('ENOSPC');
    expect(mockFileSystem.delete).toHaveBeenCalledWith(RENDERED_URI);
  });

  it('releases the native objects when encoding fails', async () => {
    const { image, context } = mockSourceImage(800, 600);
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));
    await expect(writeJpeg()).rejects.toThrow('ENOSPC');
    expect(image.release).toHaveBeenCalledTimes(1);
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});

describe('writeVideoFrame', () => {
  it('converts the first frame and deletes its temporary file', async () => {
    mockSourceImage(1920, 1080);
    (getThumbnailAsync as jest.Mock).mockResolvedValue({ uri: 'file:///cache/frame.jpg' });
    await expoImageProcessor.writeVideoFrame('file:///video.mov', DESTINATION_URI, OPTIONS);
    expect(getThumbnailAsync).toHaveBeenCalledWith('file:///video.mov', { time: 0 });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///cache/frame.jpg');
    expect(mockFileSystem.delete).toHaveBeenCalledWith('file:///cache/frame.jpg');
  });
});
