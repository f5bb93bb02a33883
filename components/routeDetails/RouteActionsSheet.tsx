import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

interface RouteActionsSheetProps {
  isOpen: boolean;
  onClose(): void;
  onEdit(): void;
  onAdd(): void;
  onReplay(): void;
  onDelete(): void;
}

export function RouteActionsSheet({
  isOpen,
  onClose,
  onEdit,
  onAdd,
  onReplay,
  onDelete,
}: RouteActionsSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="This route">
      <View>
        <ListRow icon="create-outline" title="Edit title and description" onPress={onEdit} />
        <ListRow icon="happy-outline" title="Add a mood or note" onPress={onAdd} />
        <ListRow icon="play-outline" title="Replay the walk" onPress={onReplay} />
        <ListRow
          icon="trash-outline"
          title="Delete route"
          isDestructive
          trailing={null}
          onPress={onDelete}
        />
      </View>
    </Sheet>
  );
}
