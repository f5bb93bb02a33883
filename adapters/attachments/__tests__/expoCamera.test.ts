import * as ImagePicker from 'expo-image-picker';

import { expoCamera } from '../expoCamera';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const URI = 'file:///cache/ImagePicker/capture';

beforeEach(() => jest.clearAllMocks());

describe('expoCamera', () => {
  it('does not request a granted permission', async () => {
    picker.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await expoCamera.requestPermission()).toBe('granted');
    expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission %o to %s', async (response, expectedStatus) => {
    picker.getCameraPermissionsAsync.mockResolvedValue({ granted: false });
    picker.requestCameraPermissionsAsync.mockResolvedValue(response);
    expect(await expoCamera.requestPermission()).toBe(expectedStatus);
  });

  it('captures a photo, which has no duration', async () => {
    picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: URI, duration: null }] });
    expect(await expoCamera.capturePhoto()).toEqual({ uri: URI, durationS: null });
    expect(picker.launchCameraAsync).toHaveBeenLastCalledWith({
      mediaTypes: 'images',
      quality: 0.9,
    });
  });

  it('passes the video limit in seconds and converts the duration from milliseconds', async () => {
    picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: URI, duration: 12_500 }] });
    expect(await expoCamera.captureVideo(180)).toEqual({ uri: URI, durationS: 12.5 });
    expect(picker.launchCameraAsync).toHaveBeenLastCalledWith({
      mediaTypes: 'videos',
      videoMaxDuration: 180,
    });
  });

  it('maps a cancel to null', async () => {
    picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await expoCamera.capturePhoto()).toBeNull();
  });

  it.each([
    [null, null],
    [{ assets: [{ uri: URI }] }, { uri: URI, durationS: null }],
  ])('maps the pending result %j to %j', async (result, expectedFile) => {
    picker.getPendingResultAsync.mockResolvedValue(result);
    expect(await expoCamera.consumePendingResult()).toEqual(expectedFile);
  });

  it('rejects when the pending result is an error', async () => {
    picker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_PICK', message: 'No data' });
    await expect(expoCamera.consumePendingResult()).rejects.toThrow('ERR_PICK: No data');
  });
});
