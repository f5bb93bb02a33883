import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '@/lib/device/appLifecycle';
import type { SettingsService } from '@/lib/settings/settings';

import type { AuthenticationResult, Authenticator } from './authenticator';

export interface AppLockState {
  isLocked: boolean;
  /** Why the last attempt since the app locked did not unlock it. */
  lastFailure: Exclude<AuthenticationResult, 'success'> | null;
}

/** Decides only whether screens are covered. The recorder and the watch do not consult it. */
export interface AppLock {
  store: StoreApi<AppLockState>;
  unlock(): Promise<void>;
  /** Authenticates first, so that the lock is known to open and only its owner removes it. */
  setEnabled(isEnabled: boolean): Promise<AuthenticationResult>;
}

interface AppLockDependencies {
  settings: SettingsService;
  lifecycle: AppLifecycle;
  authenticator: Authenticator;
}

export function createAppLock({
  settings,
  lifecycle,
  authenticator,
}: AppLockDependencies): AppLock {
  const store = createStore<AppLockState>(() => ({
    isLocked: settings.store.getState().appLock,
    lastFailure: null,
  }));
  let isAuthenticating = false;

  function lockIfInBackground(): void {
    // Android's passcode prompt is another activity, so it puts the app in the background.
    if (isAuthenticating || lifecycle.getState() !== 'background') return;
    if (settings.store.getState().appLock) store.setState({ isLocked: true, lastFailure: null });
  }
  lifecycle.onChange(lockIfInBackground);

  async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
    isAuthenticating = true;
    try {
      return await authenticator.authenticate(promptMessage);
    } catch {
      return 'failed';
    } finally {
      isAuthenticating = false;
    }
  }

  return {
    store,
    async unlock() {
      if (isAuthenticating) return;
      const result = await authenticate('Unlock Ambleline');
      store.setState(
        result === 'success' ? { isLocked: false, lastFailure: null } : { lastFailure: result },
      );
    },
    async setEnabled(isEnabled) {
      const result = await authenticate(isEnabled ? 'Turn on app lock' : 'Turn off app lock');
      // Removing the phone's passcode took that passcode, and leaves nothing to ask for.
      const isAuthorized = result === 'success' || (result === 'noPasscode' && !isEnabled);
      if (!isAuthorized) {
        lockIfInBackground();
        return result;
      }
      await settings.updateSettings({ appLock: isEnabled });
      store.setState({ isLocked: false, lastFailure: null });
      return 'success';
    },
  };
}
