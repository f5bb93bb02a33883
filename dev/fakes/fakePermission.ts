import type { PermissionStatus } from '@/lib/device/permission';

export interface FakePermission<Status> {
  permission: Status;
  /** What the user answers when the system prompt is shown. */
  promptAnswer: Status;
  getPermission(): Promise<Status>;
  requestPermission(): Promise<Status>;
}

/** Adds a settable permission, granted at first, to `fake`. */
export function addFakePermission<Fake extends object, ExtraStatus = never>(
  fake: Fake,
): Fake & FakePermission<PermissionStatus | ExtraStatus> {
  const result: Fake & FakePermission<PermissionStatus | ExtraStatus> = Object.assign(fake, {
    permission: 'granted' as const,
    promptAnswer: 'granted' as const,
    getPermission: async () => result.permission,
    async requestPermission() {
      if (result.permission === 'undetermined') result.permission = result.promptAnswer;
      return result.permission;
    },
  });
  return result;
}
