import { sum } from 'd3-array';
import { statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { runWithNodeJournal } from '@/dev/node/nodeJournal';
import { importGpxFile } from '@/lib/gpxImport/gpxImport';

import { UsageError, type CliCommand } from './command';

/** Imports each file into its own empty journal. */
export const runImportGpx: CliCommand = async function* (filePaths) {
  if (filePaths.length === 0) throw new UsageError('Usage: import-gpx FILE.gpx...');
  for (const filePath of filePaths) {
    if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
      throw new UsageError(`No file exists at ${filePath}`);
    }
    const { addedRoutes, pointCount, untimedPointCount } = await runWithNodeJournal((services) =>
      importGpxFile(services, pathToFileURL(filePath).href),
    );
    if (untimedPointCount > 0) {
      console.warn(
        `${filePath}: left out ${untimedPointCount} points of tracks that have no times`,
      );
    }
    yield {
      filePath,
      routeCount: addedRoutes.length,
      distanceM: sum(addedRoutes, (route) => route.distanceM),
      pointCount,
    };
  }
};
