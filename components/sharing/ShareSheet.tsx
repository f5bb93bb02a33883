import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SHARE_FORMATS, type ShareFormat } from '@/lib/sharing/privacyOptions';

import { SHARE_FORMAT_TEXT } from './shareFormats';

interface ShareSheetProps {
  routeId: string;
  isOpen: boolean;
  onClose(): void;
}

export function ShareSheet({ routeId, isOpen, onClose }: ShareSheetProps): ReactElement {
  function openPreview(format: ShareFormat): void {
    onClose();
    router.navigate({ pathname: '/route/[routeId]/share', params: { routeId, format } });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Share this walk"
      subtitle="You see a preview first."
    >
      <View>
        {SHARE_FORMATS.map((format) => {
          const { icon, title, subtitle } = SHARE_FORMAT_TEXT[format];
          return (
            <ListRow
              key={format}
              icon={icon}
              title={title}
              subtitle={subtitle}
              onPress={() => openPreview(format)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
