/**
 * The files of a backup; see docs/formats.md. Backup checks the same schemas as restore, so a rule
 * here must hold for every row that the app can store.
 */
import { z } from 'zod';

import { MAX_ENTRY_COUNT } from '@/lib/archive/centralDirectory';
import { MOODS } from '@/lib/attachments/moods';
import { SCHEMA_VERSION } from '@/lib/database/migrations';
import { countCharacters, MAX_TITLE_LENGTH } from '@/lib/routes/routeText';
import { SPEED_BANDS } from '@/lib/track/speed';

export const FORMAT_VERSION = 1;
export const MAX_JSON_SIZE_BYTES = 64 * 1024 * 1024;
/** Per table. Even 2,000 notes of the greatest length stay far below MAX_JSON_SIZE_BYTES. */
export const MAX_ROWS_PER_PART = 2000;
export const MANIFEST_PATH = 'manifest.json';
export const SETTINGS_PATH = 'settings.json';
export const ROUTES_DIRECTORY = 'routes/';
export const MEDIA_DIRECTORY = 'media/';

/** Far enough inside the range of `Date` that any UTC offset can be added. */
const timeSchema = z.number().min(-8e15).max(8e15);
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const quantitySchema = z.number().nonnegative();
const countSchema = z.int().nonnegative();
const idSchema = z.string().min(1);
const mediaPathSchema = z.string().regex(/^media\/[\w-]{1,64}(\.[a-z0-9]{1,8})?$/);
const routePartPathSchema = z.string().regex(/^routes\/[\w-]{1,64}\.json$/);

/** Checks the length first, so that a huge array is refused without a report on every item. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>, maxLength: number): z.ZodType<Item[]> {
  return z
    .custom((list) => Array.isArray(list) && list.length <= maxLength, 'Not a list, or too long')
    .pipe(z.array(itemSchema));
}

/** A string column that screens parse as JSON without checking it again. */
function createJsonColumnSchema(contentSchema: z.ZodType): z.ZodType<string> {
  return z.string().refine((json) => {
    try {
      return contentSchema.safeParse(JSON.parse(json)).success;
    } catch {
      return false;
    }
  }, 'Invalid JSON column');
}

/** Longitudes in these two columns are unwrapped, so they may exceed 180. */
const boundsSchema = z.tuple([z.number(), latitudeSchema, z.number(), latitudeSchema]);
const speedRunSchema = z.object({
  band: z.literal(SPEED_BANDS),
  coordinates: z.array(z.tuple([z.number(), latitudeSchema])),
});

const routeSchema = z.object({
  id: idSchema,
  title: z
    .string()
    .min(1)
    .refine((title) => countCharacters(title) <= MAX_TITLE_LENGTH, 'Title too long'),
  description: z.string().nullable(),
  startedAt: timeSchema,
  endedAt: timeSchema,
  utcOffsetMinutes: z.number().min(-1440).max(1440),
  status: z.literal('saved'),
  distanceM: quantitySchema,
  movingS: quantitySchema,
  pausedS: quantitySchema,
  maxSpeedMps: quantitySchema,
  avgSpeedMps: quantitySchema,
  bboxJson: createJsonColumnSchema(boundsSchema.nullable()),
  thumbnailJson: createJsonColumnSchema(z.array(speedRunSchema)),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

const trackPointSchema = z.object({
  t: timeSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  altM: z.number().nullable(),
  accuracyM: quantitySchema,
  speedMps: quantitySchema.nullable(),
  segmentIndex: countSchema,
});

const pauseIntervalSchema = z.object({
  start: timeSchema,
  end: timeSchema.nullable(),
  source: z.enum(['manual', 'watch', 'auto']),
});

const emojiSchema = z.literal(MOODS.map((mood) => mood.emoji));
const attachmentFieldsSchema = z.object({
  id: idSchema,
  routeId: idSchema,
  t: timeSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  distanceM: quantitySchema.nullable(),
  speedMps: quantitySchema.nullable(),
  origin: z.enum(['inApp', 'autoAdded']),
  assetId: z.string().nullable(),
  fileUri: z.null(),
  thumbnailUri: z.null(),
  durationS: quantitySchema.nullable(),
  text: z.string().nullable(),
  emoji: emojiSchema.nullable(),
});
const mediaFieldsSchema = attachmentFieldsSchema.extend({
  fileUri: mediaPathSchema,
  thumbnailUri: mediaPathSchema.nullable(),
});
const attachmentSchema = z.discriminatedUnion('kind', [
  attachmentFieldsSchema.extend({ kind: z.literal('mood'), emoji: emojiSchema }),
  attachmentFieldsSchema.extend({ kind: z.literal('note'), text: z.string() }),
  mediaFieldsSchema.extend({ kind: z.literal('photo') }),
  mediaFieldsSchema.extend({ kind: z.literal('video') }),
  mediaFieldsSchema.extend({ kind: z.literal('audio') }),
]);

/** A slice of one route's rows. Only the first part of a route holds `route`. */
export const routePartSchema = z.object({
  routeId: idSchema,
  route: routeSchema.nullable(),
  points: createListSchema(trackPointSchema, MAX_ROWS_PER_PART),
  pauses: createListSchema(pauseIntervalSchema, MAX_ROWS_PER_PART),
  attachments: createListSchema(attachmentSchema, MAX_ROWS_PER_PART),
  removedAssetIds: createListSchema(z.string(), MAX_ROWS_PER_PART),
});

/** The settings that a restore may apply. Parsing strips every other one, such as the unlock. */
const preferencesSchema = z.object({
  units: z.enum(['km', 'mi']),
  autoAddPhotos: z.boolean(),
  autoPause: z.boolean(),
});

export const settingsFileSchema = z.object({ settings: preferencesSchema });

const listedFileSchema = z.object({
  path: z.union([mediaPathSchema, routePartPathSchema, z.literal(SETTINGS_PATH)]),
  sizeBytes: countSchema,
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export const manifestSchema = z.object({
  formatVersion: z.int().min(1).max(FORMAT_VERSION),
  createdAt: timeSchema,
  appSchemaVersion: z.int().min(1).max(SCHEMA_VERSION),
  routeCount: countSchema,
  fileList: createListSchema(listedFileSchema, MAX_ENTRY_COUNT),
  /** Media that an attachment names, but that the phone had already lost. */
  missingFileList: createListSchema(mediaPathSchema, MAX_ENTRY_COUNT),
});

export type RoutePart = z.output<typeof routePartSchema>;
export type Preferences = z.output<typeof preferencesSchema>;
export type ListedFile = z.output<typeof listedFileSchema>;
export type Manifest = z.output<typeof manifestSchema>;

export function listMediaPaths(
  attachments: readonly { fileUri: string | null; thumbnailUri: string | null }[],
): string[] {
  return attachments
    .flatMap(({ fileUri, thumbnailUri }) => [fileUri, thumbnailUri])
    .filter((path) => path !== null);
}

export function sumSizeBytes(files: readonly ListedFile[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}
