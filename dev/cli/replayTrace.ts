import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import Papa from 'papaparse';
import { z } from 'zod';

import { createFakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';
import { createFakeHaptics } from '@/dev/fakes/fakeHaptics';
import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { createFakeLocationService } from '@/dev/fakes/fakeLocationService';
import { runWithNodeJournal, type NodeJournal } from '@/dev/node/nodeJournal';
import type { LocationFix } from '@/lib/recording/locationService';
import { createRecorder, type Recorder } from '@/lib/recording/recorder';
import { loadRouteContent } from '@/lib/routes/routeContent';

import { UsageError, type CliCommand } from './command';

const optionalCell = z.number().nullable().default(null);
const traceRowSchema = z.object({
  timeMs: z.number().min(0).max(Date.UTC(9999, 0)),
  lat: z.number(),
  lon: z.number(),
  altM: optionalCell,
  accuracyM: optionalCell,
  speedMps: optionalCell,
});

export interface TraceSummary {
  filePath: string;
  distanceM: number;
  movingS: number;
  pausedS: number;
  maxSpeedMps: number;
  pointCount: number;
  segmentCount: number;
}

/** Reads a CSV file with the header `timeMs,lat,lon,altM,accuracyM,speedMps`. */
export async function readTraceFile(filePath: string): Promise<LocationFix[]> {
  const text = await readFile(filePath, 'utf8').catch((error: Error) => {
    throw new UsageError(`Cannot read ${filePath}: ${error.message}`);
  });
  const { data } = Papa.parse(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: 'greedy',
  });
  if (data.length === 0) throw new UsageError(`${filePath} has no rows`);
  return data.map((row, rowIndex) => {
    const result = traceRowSchema.safeParse(row);
    if (!result.success) {
      const columnNames = result.error.issues.map((issue) => issue.path[0]).join(', ');
      throw new UsageError(`${filePath}, row ${rowIndex + 1}: invalid ${columnNames}`);
    }
    const { timeMs, ...values } = result.data;
    return { t: timeMs, ...values };
  });
}

/** Creates a recorder on fake devices, for fixes that the caller passes to it directly. */
export function createNodeRecorder({ journal, settings }: NodeJournal): Promise<Recorder> {
  return createRecorder({
    journal,
    settings,
    location: createFakeLocationService(),
    haptics: createFakeHaptics(),
    lifecycle: createFakeAppLifecycle(),
    locale: FAKE_LOCALE,
    addLibraryPhotos: async () => {},
  });
}

/** Records the trace into `nodeJournal`, and returns the recorder stopped and ready to save. */
export async function replayTraceFile(
  nodeJournal: NodeJournal,
  filePath: string,
): Promise<Recorder> {
  const { clock } = nodeJournal;
  const fixes = await readTraceFile(filePath);
  const recorder = await createNodeRecorder(nodeJournal);
  clock.setTimeMs(Math.floor(fixes[0]!.t));
  await recorder.start();
  for (const fix of fixes) {
    clock.setTimeMs(Math.max(clock.getTimeMs(), Math.floor(fix.t)));
    await recorder.ingestLocationFixes([fix]);
  }
  await recorder.stop();
  return recorder;
}

export function summarizeTraceFile(filePath: string, autoPause: boolean): Promise<TraceSummary> {
  return runWithNodeJournal(async (nodeJournal) => {
    await nodeJournal.settings.updateSettings({ autoPause });
    const recorder = await replayTraceFile(nodeJournal, filePath);
    const routeId = await recorder.save();
    const { route, points } = await loadRouteContent(nodeJournal.journal.database, routeId!);
    const { distanceM, movingS, pausedS, maxSpeedMps } = route;
    const pointCount = points.length;
    const segmentCount = new Set(points.map((point) => point.segmentIndex)).size;
    return { filePath, distanceM, movingS, pausedS, maxSpeedMps, pointCount, segmentCount };
  });
}

export const runReplayTrace: CliCommand = async function* (commandArguments) {
  const { values, positionals: filePaths } = parseArgs({
    args: commandArguments,
    options: { 'auto-pause': { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (filePaths.length === 0)
    throw new UsageError('Usage: replay-trace [--auto-pause] TRACE.csv...');
  for (const filePath of filePaths) yield await summarizeTraceFile(filePath, values['auto-pause']);
};
