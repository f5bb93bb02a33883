import { launchImageLibraryAsync } from 'expo-image-picker';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { expoPhotoLibrary } from '../expoPhotoLibrary';

const mockQuery = {
  eq: jest.fn().mockReturnThis(),
  gte: jest.fn().mockReturnThis(),
  lte: jest.fn().mockReturnThis(),
  orderBy: jest.fn().mockReturnThis(),
  exeForMetadata: jest.fn(),
};
const mockAsset = { getMediaSubtypes: jest.fn(), getIsInCloud: jest.fn(), getLocation: jest.fn() };

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Query: jest.fn(() => mockQuery),
  Asset: jest.fn(() => mockAsset),
  AssetField: { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' },
  MediaType: { IMAGE: 'image' },
  MediaSubtype: { SCREENSHOT: 'screenshot' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

async function listPhoto(metadata: object = {}) {
  mockQuery.exeForMetadata.mockResolvedValue([
    { id: 'ph://A', filename: 'IMG_1.HEIC', creationTime: 1500, ...metadata },
  ]);
  return (await expoPhotoLibrary.listPhotos(1000.4, 2000.6))[0];
}

async function pickPhoto(asset: object) {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({
    assets: [{ uri: 'file:///cache/picked.heic', ...asset }],
  });
  return (await expoPhotoLibrary.pickPhotos())[0]!;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockAsset.getMediaSubtypes.mockResolvedValue([]);
  mockAsset.getIsInCloud.mockResolvedValue(false);
});

describe('permissions', () => {
  it.each([
    ['all', 0],
    ['limited', 1],
  ])('with access to %s photos makes %i requests', async (accessPrivileges, requestCount) => {
    (getPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true, accessPrivileges });
    (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
    await expoPhotoLibrary.requestPermission();
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(requestCount);
  });

  it('requests read access to photos only', async () => {
    (getPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
    (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
    expect(await expoPhotoLibrary.requestPermission()).toBe('granted');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo']);
  });

  it('reports access to selected photos as limited', async () => {
    (getPermissionsAsync as jest.Mock).mockResolvedValue({
      granted: true,
      accessPrivileges: 'limited',
    });
    expect(await expoPhotoLibrary.getPermission()).toBe('limited');
  });
});

describe('listPhotos', () => {
  it('queries images between integer creation times', async () => {
    await listPhoto();
    expect(mockQuery.eq).toHaveBeenCalledWith('mediaType', 'image');
    expect(mockQuery.gte).toHaveBeenCalledWith('creationTime', 1001);
    expect(mockQuery.lte).toHaveBeenCalledWith('creationTime', 2000);
  });

  it('uses the asset id as the URI', async () => {
    expect(await listPhoto()).toEqual({
      assetId: 'ph://A',
      uri: 'ph://A',
      takenAt: 1500,
      isScreenshot: false,
      isInCloud: false,
    });
  });

  it('omits a photo with no creation time', async () => {
    expect(await listPhoto({ creationTime: null })).toBeUndefined();
  });

  it('identifies a screenshot by its subtype on iOS', async () => {
    mockAsset.getMediaSubtypes.mockResolvedValue(['screenshot']);
    expect(await listPhoto()).toMatchObject({ isScreenshot: true });
  });

  it('identifies a photo that is only in iCloud', async () => {
    mockAsset.getIsInCloud.mockResolvedValue(true);
    expect(await listPhoto()).toMatchObject({ isInCloud: true });
  });

  it.each([
    ['Screenshot_20270110-081200.png', true],
    ['PXL_20270110_081200.jpg', false],
  ])('maps %s to isScreenshot %s on Android, with no iOS call', async (filename, isScreenshot) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    expect(await listPhoto({ filename })).toMatchObject({ isScreenshot });
    expect(mockAsset.getMediaSubtypes).not.toHaveBeenCalled();
  });
});

describe('getPhotoPosition', () => {
  it('maps the location', async () => {
    mockAsset.getLocation.mockResolvedValue({ latitude: 51.5, longitude: -0.1 });
    expect(await expoPhotoLibrary.getPhotoPosition('ph://A')).toEqual({ lat: 51.5, lon: -0.1 });
  });

  it('maps an error to null', async () => {
    mockAsset.getLocation.mockRejectedValue(new Error('ACCESS_MEDIA_LOCATION is missing'));
    expect(await expoPhotoLibrary.getPhotoPosition('ph://A')).toBeNull();
  });
});

describe('pickPhotos', () => {
  it('requests several images with their metadata', async () => {
    await pickPhoto({});
    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      exif: true,
      quality: 1,
    });
  });

  it('maps a cancel to no photos', async () => {
    (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });
    expect(await expoPhotoLibrary.pickPhotos()).toEqual([]);
  });

  it('maps missing metadata to null', async () => {
    expect(await pickPhoto({})).toMatchObject({
      assetId: null,
      takenAtLocalTimeMs: null,
      position: null,
    });
  });

  it.each([
    ['2027:01:10 08:12:30', Date.UTC(2027, 0, 10, 8, 12, 30)],
    ['0000:00:00 00:00:00', null],
  ])('maps the EXIF time %s to %s', async (DateTimeOriginal, expectedTimeMs) => {
    const photo = await pickPhoto({ exif: { DateTimeOriginal } });
    expect(photo.takenAtLocalTimeMs).toBe(expectedTimeMs);
  });

  it.each([
    ['unsigned', 1],
    ['signed', -1],
  ])('reads %s southern and western angles as negative', async (_, sign) => {
    const exif = {
      GPSLatitude: sign * 33.4,
      GPSLatitudeRef: 'S',
      GPSLongitude: sign * 70.6,
      GPSLongitudeRef: 'W',
    };
    expect((await pickPhoto({ exif })).position).toEqual({ lat: -33.4, lon: -70.6 });
  });

  it.each([
    ['ios', 'ph://42'],
    ['android', 'content://media/external/images/media/42'],
  ] as const)("converts the id to the library's form on %s", async (platform, expectedId) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect((await pickPhoto({ assetId: '42' })).assetId).toBe(expectedId);
  });
});
