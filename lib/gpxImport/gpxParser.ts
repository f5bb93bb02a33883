import { SaxesParser } from 'saxes';

import { AppError } from '@/lib/errors/appError';

import type { GpxDocument, GpxPoint, GpxTrack, GpxWaypoint } from './gpxDocument';
import { parseAltitudeM, parsePosition, parseTime } from './gpxValues';

export interface GpxParser {
  appendText(text: string): void;
  /** Throws when the document is incomplete. */
  finishDocument(): GpxDocument;
}

/** Reads one element. A child that `openChild` does not return is skipped with its content. */
interface ElementReader {
  openChild?(name: string, attributes: Record<string, string>): ElementReader | undefined;
  acceptText?(text: string): void;
}

const SKIPPED_ELEMENT: ElementReader = {};

function readTextInto<Key extends string>(target: Record<Key, string>, key: Key): ElementReader {
  return {
    acceptText(text) {
      target[key] = text.trim();
    },
  };
}

function readPointChild(point: GpxPoint, name: string): ElementReader | undefined {
  if (name === 'time') return { acceptText: (text) => Object.assign(point, parseTime(text)) };
  if (name === 'ele') return { acceptText: (text) => (point.altM = parseAltitudeM(text)) };
  return undefined;
}

function readCaptionChild(owner: GpxTrack | GpxWaypoint, name: string): ElementReader | undefined {
  if (name === 'name') return readTextInto(owner, 'name');
  if (name === 'desc') return readTextInto(owner, 'description');
  return undefined;
}

function createPoint(attributes: Record<string, string>): GpxPoint {
  const { lat, lon } = parsePosition(attributes);
  return { lat, lon, altM: null, t: null, utcOffsetMinutes: null };
}

function readWaypoint(document: GpxDocument, attributes: Record<string, string>): ElementReader {
  const waypoint: GpxWaypoint = { ...createPoint(attributes), name: '', description: '' };
  document.waypoints.push(waypoint);
  return {
    openChild: (name) => readPointChild(waypoint, name) ?? readCaptionChild(waypoint, name),
  };
}

function readSegment(track: GpxTrack): ElementReader {
  const points: GpxPoint[] = [];
  track.segments.push(points);
  return {
    openChild(name, attributes) {
      if (name !== 'trkpt') return undefined;
      const point = createPoint(attributes);
      points.push(point);
      return { openChild: (childName) => readPointChild(point, childName) };
    },
  };
}

function readTrack(document: GpxDocument): ElementReader {
  const track: GpxTrack = { name: '', description: '', segments: [] };
  document.tracks.push(track);
  return {
    openChild: (name) => (name === 'trkseg' ? readSegment(track) : readCaptionChild(track, name)),
  };
}

function readRoot(document: GpxDocument): ElementReader {
  const metadataReader: ElementReader = {
    openChild: (name) => (name === 'name' ? readTextInto(document, 'name') : undefined),
  };
  return {
    openChild(name, attributes) {
      if (name === 'trk') return readTrack(document);
      if (name === 'wpt') return readWaypoint(document, attributes);
      if (name === 'metadata') return metadataReader;
      // GPX 1.0 has the metadata directly under the root.
      return metadataReader.openChild?.(name, attributes);
    },
  };
}

/** Parses GPX 1.0 or 1.1 incrementally. It expands no custom entity and loads nothing. */
export function createGpxParser(): GpxParser {
  const document: GpxDocument = { name: '', tracks: [], waypoints: [] };
  const readers: ElementReader[] = [];
  const xmlParser = new SaxesParser();
  let elementText = '';
  let hasStarted = false;

  xmlParser.on('opentag', ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(':') + 1);
    const parentReader = readers[readers.length - 1];
    if (!parentReader && localName !== 'gpx') {
      throw new AppError('gpxMalformed', `Invalid root element: expected gpx, received ${name}`);
    }
    const reader = parentReader
      ? parentReader.openChild?.(localName, attributes)
      : readRoot(document);
    readers.push(reader ?? SKIPPED_ELEMENT);
    elementText = '';
  });
  xmlParser.on('text', (text) => (elementText += text));
  xmlParser.on('cdata', (text) => (elementText += text));
  xmlParser.on('closetag', () => readers.pop()?.acceptText?.(elementText));
  xmlParser.on('error', (error) => {
    throw new AppError('gpxMalformed', `Invalid XML at ${error.message}`, { cause: error });
  });

  return {
    appendText(text) {
      // XML forbids white space before the declaration, but some exporters write it.
      const xmlText = hasStarted ? text : text.trimStart();
      hasStarted ||= xmlText !== '';
      xmlParser.write(xmlText);
    },
    finishDocument() {
      xmlParser.close();
      return document;
    },
  };
}
