import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { expoAuthenticator } from '../expoAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

describe('authenticate', () => {
  it.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'system_cancel' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'failed'],
    [{ success: false, error: 'not_enrolled' }, 'failed'],
  ])('maps %j to %s', async (result, expectedResult) => {
    authenticateAsync.mockResolvedValue(result);

    expect(await expoAuthenticator.authenticate('Unlock')).toBe(expectedResult);
  });

  it('leaves the passcode fallback on', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    await expoAuthenticator.authenticate('Unlock');

    expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
  });

  it('returns noPasscode when nothing is enrolled', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

    expect(await expoAuthenticator.authenticate('Unlock')).toBe('noPasscode');
  });
});

describe('setAppSwitcherProtection', () => {
  it.each([
    ['ios', true, 'enableAppSwitcherProtectionAsync'],
    ['ios', false, 'disableAppSwitcherProtectionAsync'],
    ['android', true, 'preventScreenCaptureAsync'],
    ['android', false, 'allowScreenCaptureAsync'],
  ])('on %s with %s calls %s', async (platform, isEnabled, functionName) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await expoAuthenticator.setAppSwitcherProtection(isEnabled);

    expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
  });

  it('clears the request of an earlier Android activity before it makes its own', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await expoAuthenticator.setAppSwitcherProtection(true);

    const [allowCallOrder] = ScreenCapture.allowScreenCaptureAsync.mock.invocationCallOrder;
    const [preventCallOrder] = ScreenCapture.preventScreenCaptureAsync.mock.invocationCallOrder;
    expect(allowCallOrder).toBeLessThan(preventCallOrder);
  });
});
