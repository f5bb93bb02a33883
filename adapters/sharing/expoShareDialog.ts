import { shareAsync } from 'expo-sharing';

import type { ShareDialog } from '@/lib/sharing/shareDialog';

export const expoShareDialog: ShareDialog = {
  // Without `mimeType`, Android offers a GPX file as `*/*`.
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
