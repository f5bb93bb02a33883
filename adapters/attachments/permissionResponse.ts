import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/lib/device/permission';

/** After a first refusal, Android reports `denied` although a request still shows its prompt. */
export function convertPermissionResponse({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/**
 * On Android a request pauses the activity even when the permission is granted. The app then counts
 * as in the background, which engages the app lock.
 */
export async function requestMissingPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): Promise<PermissionStatus> {
  if ((await getPermission()).granted) return 'granted';
  return convertPermissionResponse(await requestPermission());
}
