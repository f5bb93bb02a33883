import { loadRouteContent } from '@/lib/routes/routeContent';
import { createTestJournal, type TestJournal } from '@/test/helpers/testJournal';

import { importGpxFile, type GpxImportOptions } from '../gpxImport';

export const START_MS = Date.UTC(2026, 5, 1, 9);
/** The distance between consecutive points of `buildSegment`. */
export const STEP_M = 11.12;

const FILE_URI = 'file:///app/temporary/walk.gpx';

export function formatTime(elapsedS: number) {
  return new Date(START_MS + elapsedS * 1000).toISOString();
}

/** One point for each entry, heading north. A number is seconds after `START_MS`. */
export function buildSegment(times: (number | string | null)[], startLat = 50) {
  const points = times.map((time, index) => {
    const text = typeof time === 'number' ? formatTime(time) : time;
    const lat = (startLat + index * 0.0001).toFixed(4);
    return `<trkpt lat="${lat}" lon="6.5">${text === null ? '' : `<time>${text}</time>`}</trkpt>`;
  });
  return `<trkseg>\n${points.join('\n')}\n</trkseg>`;
}

export function buildTrack(...children: string[]) {
  return `<trk>${children.join('\n')}</trk>`;
}

export function buildGpx(...children: string[]) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1">\n${children.join('\n')}\n</gpx>\n`;
}

export async function importFile(
  testJournal: TestJournal,
  content: string | Uint8Array,
  options?: GpxImportOptions,
) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  await testJournal.storage.writeFile(FILE_URI, bytes);
  return importGpxFile(testJournal, FILE_URI, options);
}

/** Imports into an empty journal, and reads the first route back from the database. */
export async function importRouteContent(content: string) {
  const testJournal = await createTestJournal();
  const { addedRoutes } = await importFile(testJournal, content);
  return loadRouteContent(testJournal.journal.database, addedRoutes[0]!.id);
}
