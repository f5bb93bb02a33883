import type { FileStorage } from '@/lib/device/fileStorage';
import { createTimeSlicer } from '@/lib/device/timeSlicer';

/** Writes `parts` as UTF-8, letting the screen update between them. */
export async function writeTextFile(
  fileStorage: FileStorage,
  uri: string,
  parts: Iterable<string>,
  { signal, onPartWritten }: { signal?: AbortSignal; onPartWritten?(): void },
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  const encoder = new TextEncoder();
  const writer = await fileStorage.openWriter(uri);
  try {
    for (const part of parts) {
      await writer.appendBytes(encoder.encode(part));
      onPartWritten?.();
      await slicer.yieldWhenDue();
    }
  } finally {
    await writer.close();
  }
}
