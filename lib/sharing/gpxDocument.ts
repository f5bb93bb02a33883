import { groups } from 'd3-array';
import { XMLBuilder } from 'fast-xml-parser';

import { hasPosition, type LocatedAttachment } from '@/lib/attachments/attachment';
import { getMood } from '@/lib/attachments/moods';
import type { RouteContent } from '@/lib/routes/routeContent';
import type { Position, TrackPoint } from '@/lib/track/trackPoint';

import { replaceInvalidCharacters } from './html';
import { POINTS_PER_TEXT_PART, splitIntoSlices } from './slices';

const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Ambleline" xmlns="http://www.topografix.com/GPX/1/1">
`;

/** Seven decimals are about one centimetre. */
export const COORDINATE_DECIMAL_COUNT = 7;

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false, format: true });

/** `toFixed` ignores the locale, and writes no exponent for a small number. */
function buildPositionAttributes({ lat, lon }: Position): Record<string, string> {
  const roundedLon = Number(lon.toFixed(COORDINATE_DECIMAL_COUNT));
  return {
    '@_lat': lat.toFixed(COORDINATE_DECIMAL_COUNT),
    // The schema allows -180 and excludes 180.
    '@_lon': (roundedLon === 180 ? -180 : roundedLon).toFixed(COORDINATE_DECIMAL_COUNT),
  };
}

/** The builder omits an element whose value is undefined. */
function buildOptionalText(text: string | null): string | undefined {
  return text ? replaceInvalidCharacters(text) : undefined;
}

/** Here and below, the order of the keys is the element order that GPX 1.1 requires. */
function buildWaypoint(attachment: LocatedAttachment): object {
  const { emoji } = attachment;
  return {
    ...buildPositionAttributes(attachment),
    time: new Date(attachment.t).toISOString(),
    name: emoji ? `${emoji} ${getMood(emoji).name}` : 'Note',
    desc: buildOptionalText(attachment.text),
    type: attachment.kind,
  };
}

function buildTrackPoint(point: TrackPoint): object {
  return {
    ...buildPositionAttributes(point),
    ele: point.altM?.toFixed(1),
    time: new Date(point.t).toISOString(),
  };
}

/** Returns the moods and notes that have a position. */
export function listWaypoints({ attachments }: RouteContent): LocatedAttachment[] {
  return attachments.filter(hasPosition).filter(({ kind }) => kind === 'mood' || kind === 'note');
}

/** Yields a GPX 1.1 document in parts of bounded size. */
export function* generateGpx(content: RouteContent): Generator<string> {
  const name = replaceInvalidCharacters(content.route.title);
  yield GPX_START;
  yield xmlBuilder.build({
    metadata: { name, time: new Date(content.route.startedAt).toISOString() },
    wpt: listWaypoints(content).map(buildWaypoint),
  });
  yield '<trk>\n';
  yield xmlBuilder.build({ name, desc: buildOptionalText(content.route.description) });
  for (const [, segment] of groups(content.points, (point) => point.segmentIndex)) {
    yield '<trkseg>\n';
    for (const points of splitIntoSlices(segment, POINTS_PER_TEXT_PART)) {
      yield xmlBuilder.build({ trkpt: points.map(buildTrackPoint) });
    }
    yield '</trkseg>\n';
  }
  yield '</trk>\n</gpx>\n';
}
