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
