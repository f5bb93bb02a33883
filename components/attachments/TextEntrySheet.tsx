import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { MAX_NOTE_LENGTH } from '@/lib/attachments/attachment';
import {
  MAX_MOOD_NOTE_LENGTH,
  textEntrySchema,
  type TextEntry,
} from '@/lib/attachments/textEntries';

import { MoodGrid } from './MoodGrid';
import { EMPTY_DRAFT, useDraft, type Draft } from './useDraft';

/** The counter of a mood's note appears only this close to its limit. */
const MOOD_COUNTER_MARGIN = 60;

interface TextEntrySheetProps {
  kind: TextEntry['kind'];
  isOpen: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  /** Unsaved text comes back when a sheet with the same key opens. */
  draftKey: string;
  initialDraft?: Draft;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSave(entry: TextEntry): Promise<void>;
}

function TextEntryForm({
  kind,
  draftKey,
  initialDraft = EMPTY_DRAFT,
  onSave,
  onClose,
}: TextEntrySheetProps): ReactElement {
  const { formatNumber } = useFormatter();
  const { draft, updateDraft, clearDraft } = useDraft(draftKey, initialDraft);
  const entry = { kind, ...draft } as TextEntry;
  const saving = useAsyncAction(async () => {
    await onSave(entry);
    onClose();
    clearDraft();
  }, 'attachmentWriteFailed');

  const maxLength = kind === 'mood' ? MAX_MOOD_NOTE_LENGTH : MAX_NOTE_LENGTH;
  const remainingLength = maxLength - draft.text.length;
  const isCounterShown = kind === 'note' || remainingLength <= MOOD_COUNTER_MARGIN;
  const counterText = `${formatNumber(draft.text.length)} / ${formatNumber(maxLength)}`;
  const fieldProps = {
    isLabelHidden: true,
    initialValue: draft.text,
    onChangeText: (text: string) => updateDraft({ text }),
    maxLength,
    counterText: isCounterShown ? counterText : undefined,
    errorMessage: remainingLength <= 0 ? 'You have reached the limit.' : null,
  };

  return (
    <>
      {kind === 'mood' ? (
        <>
          <MoodGrid selectedEmoji={draft.emoji} onSelect={(emoji) => updateDraft({ emoji })} />
          <TextField
            {...fieldProps}
            label="A few words about this mood"
            placeholder="Add a few words (optional)"
            // Existing words may be too long to edit in one line.
            multiline={initialDraft.text !== ''}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
        </>
      ) : (
        <TextField
          {...fieldProps}
          label="Note"
          placeholder="What do you notice?"
          multiline
          autoFocus
          style={styles.noteField}
        />
      )}
      {saving.errorMessage && <Banner tone="error" message={saving.errorMessage} />}
      <Button
        label={`Save ${kind}`}
        isDisabled={!textEntrySchema.safeParse(entry).success}
        isBusy={saving.isRunning}
        onPress={() => saving.run()}
      />
    </>
  );
}

/** Adds or edits a mood or a note. */
export function TextEntrySheet(props: TextEntrySheetProps): ReactElement {
  const { isOpen, onClose, title, subtitle } = props;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={subtitle}>
      <TextEntryForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  noteField: { minHeight: 140 },
});
