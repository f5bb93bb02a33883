import type { SharedFile, ShareDialog } from '@/lib/sharing/shareDialog';

export interface FakeShareDialog extends ShareDialog {
  sharedFiles: SharedFile[];
  /** While set, `shareFile` rejects with it. */
  error: Error | null;
}

export function createFakeShareDialog(): FakeShareDialog {
  const dialog: FakeShareDialog = {
    sharedFiles: [],
    error: null,
    async shareFile(file) {
      if (dialog.error) throw dialog.error;
      dialog.sharedFiles.push(file);
    },
  };
  return dialog;
}
