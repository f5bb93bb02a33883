import { createSyntheticRoute } from './syntheticRoute';

/** No point of `createSyntheticGpx` takes more than this. */
export const GPX_POINT_SIZE_BYTES = 97;

/** A GPX file of one walk at 1.4 m/s with a point every 5 s and two named waypoints. */
export function createSyntheticGpx(pointCount: number, title = 'Canal path'): string {
  const { points } = createSyntheticRoute({ id: 'gpx', pointCount });
  const formatPosition = ({ lat, lon }: { lat: number; lon: number }): string =>
    `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;
  const trackPoints = points.map(
    (point) =>
      `<trkpt ${formatPosition(point)}><ele>${point.altM}</ele><time>${new Date(point.t).toISOString().replace('.000', '')}</time></trkpt>`,
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Ambleline tests" xmlns="http://www.topografix.com/GPX/1/1">',
    `<wpt ${formatPosition(points[0]!)}><name>Café</name></wpt>`,
    `<wpt ${formatPosition(points.at(-1)!)}><name>Lock</name><desc>A heron</desc></wpt>`,
    `<trk><name>${title}</name><trkseg>`,
    ...trackPoints,
    '</trkseg></trk>',
    '</gpx>',
  ].join('\n');
}
