import { router } from 'expo-router';

import type { Attachment } from '@/lib/attachments/attachment';

export function openMediaViewer({ routeId, id }: Attachment): void {
  router.push({ pathname: '/route/[routeId]/media', params: { routeId, attachmentId: id } });
}
