import { captureRef, releaseCapture } from 'react-native-view-shot';

import { createMemoryFileStorage, type MemoryFileStorage } from '@/dev/node/memoryFileStorage';

import { createViewShotCapture } from '../viewShotCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const VIEW = { current: {} };
const DESTINATION_URI = 'file:///app/temporary/Ambleline-Walk.png';

let storage: MemoryFileStorage;

beforeEach(async () => {
  jest.clearAllMocks();
  storage = createMemoryFileStorage();
  await storage.writeFile('file:///tmp/1.png', Uint8Array.of(7));
  jest.mocked(captureRef).mockResolvedValue('/tmp/1.png');
});

describe('createViewShotCapture', () => {
  it('captures the view as a PNG file', async () => {
    await createViewShotCapture(storage).captureToFile(VIEW, DESTINATION_URI);

    expect(captureRef).toHaveBeenCalledWith(VIEW, { format: 'png', result: 'tmpfile' });
  });

  it.each([
    ['the bare path of iOS', '/tmp/1.png'],
    ['the file URI of Android', 'file:///tmp/1.png'],
  ])('copies the capture from %s', async (_, location) => {
    jest.mocked(captureRef).mockResolvedValue(location);

    await createViewShotCapture(storage).captureToFile(VIEW, DESTINATION_URI);

    expect(await storage.readFile(DESTINATION_URI)).toEqual(Uint8Array.of(7));
  });

  it('releases the capture when the copy fails', async () => {
    storage.copyFile = () => Promise.reject(new Error('ENOSPC'));

    await expect(
      createViewShotCapture(storage).captureToFile(VIEW, DESTINATION_URI),
    ).rejects.toThrow('ENOSPC');
    expect(releaseCapture).toHaveBeenCalledWith('/tmp/1.png');
  });
});
