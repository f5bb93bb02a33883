import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Authenticator } from '@/lib/lock/authenticator';

const CANCEL_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'app_cancel', 'system_cancel'];
const MAX_BLUR_INTENSITY = 1;

export const expoAuthenticator: Authenticator = {
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'success';
    return CANCEL_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
  async setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // The library ignores a repeated request, but JS can outlive the activity that has the flag.
    await allowScreenCaptureAsync();
    // Android takes its picture before JS can draw a cover; FLAG_SECURE blanks that picture.
    if (isEnabled) await preventScreenCaptureAsync();
  },
};
