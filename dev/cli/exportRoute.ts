import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { runWithNodeJournal, type NodeJournal } from '@/dev/node/nodeJournal';
import type { ImageProcessor } from '@/lib/attachments/imageProcessor';
import { addMediaFile } from '@/lib/attachments/mediaAttachments';
import { createBackupArchive } from '@/lib/backup/createBackup';
import { loadRouteContent } from '@/lib/routes/routeContent';
import { routeTextSchema, type RouteText } from '@/lib/routes/routeText';
import { writeGpxFile } from '@/lib/sharing/gpxFile';
import { DEFAULT_PRIVACY_OPTIONS } from '@/lib/sharing/privacyOptions';
import { writeRoutePackage } from '@/lib/sharing/routePackage';
import { createShareDraft } from '@/lib/sharing/shareDraft';

import { getInputUri, UsageError, type CliCommand } from './command';
import { replayTraceFile } from './replayTrace';

const USAGE = 'Usage: export-route TRACE.csv --title TEXT --output-directory DIR [--video FILE]';

const rejectDecoding = (uri: string): Promise<never> =>
  Promise.reject(new Error(`Node has no decoder for ${uri}`));

/** The video is attached without a thumbnail, as one that a phone cannot decode is. */
const NO_DECODER: ImageProcessor = { writeJpeg: rejectDecoding, writeVideoFrame: rejectDecoding };

interface ExportRequest {
  filePath: string;
  text: RouteText;
  outputDirectory: string;
  videoUri: string | null;
}

function parseExportRequest(commandArguments: string[]): ExportRequest {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    options: {
      title: { type: 'string' },
      'output-directory': { type: 'string' },
      video: { type: 'string' },
    },
    allowPositionals: true,
  });
  const { title, 'output-directory': outputDirectory, video: videoPath } = values;
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1 || title === undefined || !outputDirectory) {
    throw new UsageError(USAGE);
  }
  const videoUri = videoPath === undefined ? null : getInputUri(videoPath);
  const text = routeTextSchema.safeParse({ title, description: '' });
  if (!text.success) throw new UsageError(text.error.issues[0]!.message);
  return { filePath, text: text.data, outputDirectory, videoUri };
}

async function exportRoute(nodeJournal: NodeJournal, request: ExportRequest): Promise<object> {
  const { filePath, text, outputDirectory, videoUri } = request;
  const { journal } = nodeJournal;
  const { fileStorage, database } = journal;
  const services = { ...nodeJournal, imageProcessor: NO_DECODER };

  const recorder = await replayTraceFile(nodeJournal, filePath);
  const stamp = recorder.getCurrentStamp();
  const routeId = (await recorder.save(text))!;
  if (videoUri !== null) {
    const video = { uri: videoUri, durationS: null };
    // The missing thumbnail is expected here, so it is not logged.
    const silentJournal = { ...journal, logError: () => {} };
    await addMediaFile({ ...services, journal: silentJournal }, { routeId, stamp }, 'video', video);
  }

  const content = await loadRouteContent(database, routeId);
  const { gpx: gpxOptions, package: packageOptions } = DEFAULT_PRIVACY_OPTIONS;
  const gpxDraft = await createShareDraft(services, content, 'gpx', gpxOptions);
  const packageDraft = await createShareDraft(services, content, 'package', packageOptions);
  const gpxFile = await writeGpxFile(journal, gpxDraft);
  const packageFile = await writeRoutePackage(services, packageDraft);

  const gpxPath = path.join(outputDirectory, 'route.gpx');
  const packagePath = path.join(outputDirectory, 'package.zip');
  const backupPath = path.join(outputDirectory, 'backup.zip');
  await fileStorage.copyFile(gpxFile.uri, pathToFileURL(gpxPath).href);
  await fileStorage.copyFile(packageFile.uri, pathToFileURL(packagePath).href);
  await createBackupArchive(services, pathToFileURL(backupPath).href);
  return { filePath, gpxPath, packagePath, backupPath };
}

export const runExportRoute: CliCommand = async function* (commandArguments) {
  const request = parseExportRequest(commandArguments);
  yield await runWithNodeJournal((nodeJournal) => exportRoute(nodeJournal, request));
};
