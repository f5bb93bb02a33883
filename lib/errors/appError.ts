/** The only text that users read about a failure: what happened, what is safe, what to do next. */
const USER_MESSAGES = {
  unexpected: 'Something went wrong. Your walks are safe. Please try again.',
  databaseUnavailable:
    'Ambleline could not open your journal. Nothing has been deleted. Check that your phone has free space, then try again.',
  databaseTooNew:
    'Your journal was saved by a newer version of Ambleline. Update the app to open it.',
  readFailed: 'Could not load this. Your walks are safe. Please try again.',
  writeFailed: 'Could not save that change. Check that your phone has free space, then try again.',
  insufficientSpace: 'There is not enough free space on this phone. Free some up, then try again.',
  routeNotFound: 'This route is no longer in your journal.',
  mapCacheNotCleared: 'Your routes were deleted, but the street maps that you viewed could not be.',

  routeLimitReached: 'The free version keeps one route. Unlock the full version to keep more.',
  recordingInProgress: 'Finish your current walk first, then try again.',
  recordingWriteFailed:
    'Could not save your latest steps. The walk so far is safe. Free up some space on your phone.',
  locationUnavailable: 'GPS could not start. Check that location is switched on.',

  attachmentWriteFailed: 'Could not save item',
  mediaMissing: 'This file is no longer on your phone. The rest of the walk is safe.',
  photoUnreadable: 'This photo could not be opened. The rest of the walk is safe.',
  playbackFailed: 'This file could not be played. The rest of the walk is safe.',
  cameraUnavailable: 'The camera could not open. Your walk is safe. Please try again.',
  microphoneUnavailable: 'The microphone could not start. Another app may be using it.',

  shareFailed: 'Could not prepare this file. Your walk is safe. Please try again.',
  noPointsToShare:
    'This walk has no path, so it has no GPX file. You can still share it as a picture, a PDF or a package.',
  allPointsHidden:
    'Hiding the start and end leaves nothing of this short walk. Switch it off to share the path.',

  backupFailed: 'Could not make the backup. Your walks are safe. Please try again.',
  backupTooLarge:
    'Your journal has more files than one backup can hold. Delete some routes or media, then try again.',
  backupCopyFailed:
    'Could not save the backup there. Check that there is room, or choose another folder.',
  backupDamaged: 'Backup file is damaged or unsupported',
  restoreFailed: 'Could not restore this backup. Nothing has changed. Please try again.',

  gpxTooLarge: 'This file is larger than 20 MB, the most that Ambleline imports.',
  gpxEmpty: 'This file is empty. Try exporting it again.',
  gpxMalformed: 'This is not a GPX file, or it is damaged. Try exporting it again.',
  gpxWithoutTrack: 'This file has no track. It holds only places or a planned route.',
  gpxWithoutTimes:
    'This track has no times that Ambleline can read, so it cannot tell when you walked it.',
  gpxNotUtf8:
    'This is not a GPX file in UTF-8 text. Export it again as GPX, choosing UTF-8 if you are asked.',
  gpxImportFailed:
    'Could not import this file. Nothing has changed. Check that your phone has free space, then try again.',

  storeUnavailable: 'The store is not available right now. Please try again later.',
  purchaseRefused: 'The store did not complete the purchase.',
} as const;

export type ErrorCode = keyof typeof USER_MESSAGES;

/** A failure with a technical `message` for developers and a `code` that selects the user's text. */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getMessageForCode(code: ErrorCode): string {
  return USER_MESSAGES[code];
}

/** Returns the text for `error`, or the text for `fallbackCode` when it is not an AppError. */
export function getUserMessage(error: unknown, fallbackCode: ErrorCode = 'unexpected'): string {
  return USER_MESSAGES[error instanceof AppError ? error.code : fallbackCode];
}
