import type { AppLock } from '@/lib/lock/appLock';

export interface SharedFile {
  /** A local file. Receivers see its name, and iOS takes the type from its extension. */
  uri: string;
  mimeType: string;
}

export interface ShareDialog {
  /** Resolves when the dialog closes. Neither platform reports whether the user cancelled. */
  shareFile(file: SharedFile): Promise<void>;
}

function waitUntilUnlocked({ store }: AppLock): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ isLocked }) => {
      if (isLocked) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Defers the dialog while the app is locked. The system draws it above the lock screen, so an
 * export that finished after the app locked would be offered to whoever holds the phone.
 */
export async function shareWhenUnlocked(
  { shareDialog, appLock }: { shareDialog: ShareDialog; appLock: AppLock },
  file: SharedFile,
): Promise<void> {
  if (appLock.store.getState().isLocked) await waitUntilUnlocked(appLock);
  await shareDialog.shareFile(file);
}
