import { sum } from 'd3-array';

import { runWithNodeJournal } from '@/dev/node/nodeJournal';
import { importGpxFile } from '@/lib/gpxImport/gpxImport';

import { getInputUri, UsageError, type CliCommand } from './command';

/** Imports each file into its own empty journal. */
export const runImportGpx: CliCommand = async function* (filePaths) {
  if (filePaths.length === 0) throw new UsageError('Usage: import-gpx FILE.gpx...');
  for (const filePath of filePaths) {
    const uri = getInputUri(filePath);
    const { addedRoutes, pointCount, untimedPointCount } = await runWithNodeJournal((services) =>
      importGpxFile(services, uri),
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
