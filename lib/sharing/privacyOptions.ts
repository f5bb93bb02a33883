export const SHARE_FORMATS = ['png', 'pdf', 'gpx', 'package'] as const;
export type ShareFormat = (typeof SHARE_FORMATS)[number];

export interface PrivacyOptions {
  hidesEnds: boolean;
  /** Covers notes, the notes of moods and the route's description. */
  includesNotes: boolean;
}

export const DEFAULT_PRIVACY_OPTIONS: Record<ShareFormat, PrivacyOptions> = {
  png: { hidesEnds: true, includesNotes: false },
  pdf: { hidesEnds: true, includesNotes: false },
  gpx: { hidesEnds: false, includesNotes: false },
  package: { hidesEnds: false, includesNotes: false },
};
