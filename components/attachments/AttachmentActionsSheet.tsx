import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Attachment } from '@/lib/attachments/attachment';
import { deleteAttachment } from '@/lib/attachments/attachmentWrites';
import { getMood } from '@/lib/attachments/moods';
import { editTextEntry } from '@/lib/attachments/textEntries';

import { TextEntrySheet } from './TextEntrySheet';

interface AttachmentActionsSheetProps {
  /** Null while closed. */
  attachment: Attachment | null;
  onClose(): void;
  onDeleted?(): void;
}

type Step = 'menu' | 'edit' | 'delete';

function getDeletionMessage({ kind, assetId, fileUri }: Attachment): string {
  if (assetId !== null) return 'It leaves this walk. The original stays in your photo library.';
  if (fileUri === null) return `This ${kind} will be gone from your walk. You cannot undo this.`;
  return 'It was made in Ambleline, so there is no other copy on your phone.';
}

/** Offers to edit or delete a mood or a note. Media can only be deleted, so it asks that at once. */
export function AttachmentActionsSheet({
  attachment,
  onClose,
  onDeleted,
}: AttachmentActionsSheetProps): ReactElement {
  const { journal } = useServices();
  const [chosenStep, setChosenStep] = useState<Step>('menu');
  const entry = attachment?.kind === 'mood' || attachment?.kind === 'note' ? attachment : null;
  const step = attachment && (entry ? chosenStep : 'delete');

  function closeSheets(): void {
    setChosenStep('menu');
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={step === 'menu'}
        onClose={closeSheets}
        title={entry?.kind === 'mood' ? getMood(entry.emoji).name : 'Note'}
      >
        <View>
          <ListRow
            icon="create-outline"
            title={`Edit ${entry?.kind}`}
            onPress={() => setChosenStep('edit')}
          />
          <ListRow
            icon="trash-outline"
            title={`Delete ${entry?.kind}`}
            isDestructive
            trailing={null}
            onPress={() => setChosenStep('delete')}
          />
        </View>
      </Sheet>
      <TextEntrySheet
        kind={entry?.kind ?? 'note'}
        isOpen={step === 'edit'}
        onClose={closeSheets}
        title={`Edit ${entry?.kind}`}
        draftKey={entry?.id ?? ''}
        initialDraft={{ emoji: entry?.emoji ?? null, text: entry?.text ?? '' }}
        onSave={async (changedEntry) => {
          if (entry) await editTextEntry(journal, entry, changedEntry);
        }}
      />
      <ConfirmSheet
        isOpen={step === 'delete'}
        onClose={closeSheets}
        title={`Delete this ${attachment?.kind === 'audio' ? 'audio clip' : attachment?.kind}?`}
        message={attachment ? getDeletionMessage(attachment) : ''}
        confirmLabel="Delete"
        isDestructive
        onConfirm={async () => {
          if (attachment) await deleteAttachment(journal, attachment);
          onDeleted?.();
        }}
      />
    </>
  );
}
