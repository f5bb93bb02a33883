import { create } from 'zustand';

import type { MoodEmoji } from '@/lib/attachments/moods';

export interface Draft {
  emoji: MoodEmoji | null;
  text: string;
}

export const EMPTY_DRAFT: Draft = { emoji: null, text: '' };

/** Outlives sheets and screens, so that text survives a dismissal and the stop of its walk. */
const useDraftStore = create<Record<string, Draft | undefined>>(() => ({}));

interface DraftState {
  draft: Draft;
  updateDraft(changes: Partial<Draft>): void;
  clearDraft(): void;
}

/** The unsaved content of the form identified by `draftKey`, kept in memory only. */
export function useDraft(draftKey: string, initialDraft: Draft): DraftState {
  return {
    draft: useDraftStore((drafts) => drafts[draftKey]) ?? initialDraft,
    updateDraft: (changes) =>
      useDraftStore.setState((drafts) => ({
        [draftKey]: { ...initialDraft, ...drafts[draftKey], ...changes },
      })),
    clearDraft: () => useDraftStore.setState({ [draftKey]: undefined }),
  };
}
