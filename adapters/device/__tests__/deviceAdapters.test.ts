import { digest } from 'expo-crypto';
import { impactAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Vibration } from 'react-native';

import { expoCrypto } from '../expoCrypto';
import { expoHaptics } from '../expoHaptics';
import { getDeviceLocale } from '../expoLocale';
import { nativeAppLifecycle } from '../nativeAppLifecycle';

jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), digest: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

describe('expoCrypto', () => {
  it('returns a SHA-256 digest as zero-padded hexadecimal', async () => {
    digest.mockResolvedValue(Uint8Array.of(0x0a, 0xff, 0x00).buffer);
    const bytes = Uint8Array.of(1);

    expect(await expoCrypto.computeSha256(bytes)).toBe('0aff00');
    expect(digest).toHaveBeenCalledWith('SHA-256', bytes);
  });
});

describe('expoHaptics', () => {
  it('plays a medium impact', () => {
    expoHaptics.playFeedback('impact');

    expect(impactAsync).toHaveBeenCalledWith('medium');
  });

  it('vibrates for a warning', () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

    expoHaptics.playFeedback('warning');

    expect(vibrate).toHaveBeenCalledWith([0, 400, 200, 400]);
  });
});

describe('getDeviceLocale', () => {
  it('maps a US phone', () => {
    getLocales.mockReturnValue([{ languageTag: 'en-US', measurementSystem: 'us' }]);
    getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);

    expect(getDeviceLocale()).toEqual({
      languageTag: 'en-US',
      usesMiles: true,
      uses24HourClock: false,
      firstWeekday: 0,
    });
  });

  it('defaults to kilometres, 24 hours and Monday', () => {
    getLocales.mockReturnValue([{ languageTag: 'de', measurementSystem: null }]);
    getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);

    expect(getDeviceLocale()).toEqual({
      languageTag: 'de',
      usesMiles: false,
      uses24HourClock: true,
      firstWeekday: 1,
    });
  });
});

describe('nativeAppLifecycle', () => {
  it.each([
    ['active', 'active'],
    ['inactive', 'inactive'],
    ['unknown', 'background'],
    [null, 'background'],
  ])('maps AppState %s to %s', (appState, expectedState) => {
    AppState.currentState = appState;

    expect(nativeAppLifecycle.getState()).toBe(expectedState);
  });
});
