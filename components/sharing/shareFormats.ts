import type { IconName } from '@/components/ui/Icon';
import type { ShareFormat } from '@/lib/sharing/privacyOptions';

interface FormatText {
  icon: IconName;
  title: string;
  subtitle: string;
  buttonLabel: string;
}

export const SHARE_FORMAT_TEXT: Record<ShareFormat, FormatText> = {
  png: {
    icon: 'image-outline',
    title: 'Picture',
    subtitle: 'Map, figures and moods, as a PNG',
    buttonLabel: 'Share picture',
  },
  pdf: {
    icon: 'document-text-outline',
    title: 'PDF summary',
    subtitle: 'Map, figures, moods and photos',
    buttonLabel: 'Share PDF',
  },
  gpx: {
    icon: 'navigate-outline',
    title: 'GPX file',
    subtitle: 'For map apps. Holds exact locations.',
    buttonLabel: 'Share GPX',
  },
  package: {
    icon: 'archive-outline',
    title: 'Route package',
    subtitle: 'All media. Holds exact locations.',
    buttonLabel: 'Share package',
  },
};
