import { AppError } from '@/lib/errors/appError';
import type { Journal } from '@/lib/journal/journal';
import { checkNotRecording, getUsableSpaceBytes } from '@/lib/journal/preconditions';

import type { DocumentPicker } from './documentPicker';

/** Returns the URI of a temporary copy of the file that the user picks, or null if they cancel. */
export async function pickBackupFile(
  { journal, documentPicker }: { journal: Journal; documentPicker: DocumentPicker },
  onCopyStart: () => void,
): Promise<string | null> {
  await checkNotRecording(journal.database);
  const maxSizeBytes = await getUsableSpaceBytes(journal.fileStorage);
  const result = await documentPicker.pickFile({ maxSizeBytes, onCopyStart });
  if (result.status === 'tooLarge') {
    throw new AppError('insufficientSpace', `The file exceeds the ${maxSizeBytes} usable bytes`);
  }
  return result.status === 'picked' ? result.file.uri : null;
}
