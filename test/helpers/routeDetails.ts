import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSyntheticRoute, type SyntheticRouteOptions } from '@/dev/fakes/syntheticRoute';
import {
  DEFAULT_ATTACHMENT_FIELDS,
  type Attachment,
  type MediaAttachment,
} from '@/lib/attachments/attachment';
import { resolveMediaUri } from '@/lib/journal/journal';
import { insertRouteContent, type RouteContent } from '@/lib/routes/routeContent';
import { computeRouteTotals } from '@/lib/routes/routeTotals';

import { flushPendingWork, pressControl, renderApp } from './renderApp';
import { createTestDevice } from './testDevice';

const ROUTE_STARTED_AT = Date.UTC(2027, 0, 9, 10);

type MediaOptions = Partial<MediaAttachment> & Pick<MediaAttachment, 'kind'>;

interface RouteOptions extends Partial<SyntheticRouteOptions> {
  /** Spread evenly along the route, with the ids `media-0` and upwards. */
  media?: MediaOptions[];
  /** In minutes from the start. */
  pause?: [startMinutes: number, endMinutes: number];
  /** The ids of media whose original file is absent. */
  missingIds?: string[];
}

function createMedia({ route, points }: RouteContent, media: MediaOptions[]): Attachment[] {
  return media.map((options, index) => {
    const { t, lat, lon } = points[Math.floor((index / media.length) * points.length)]!;
    const id = `media-${index}`;
    return {
      ...DEFAULT_ATTACHMENT_FIELDS,
      ...{ id, routeId: route.id, t, lat, lon, distanceM: null, speedMps: null },
      fileUri: `media/${id}-original`,
      thumbnailUri: options.kind === 'audio' ? null : `media/${id}-thumbnail`,
      durationS: options.kind === 'photo' ? null : 48,
      ...options,
    };
  });
}

/** Replaces the points between two times with a pause. */
function insertPause(content: RouteContent, [startMinutes, endMinutes]: [number, number]) {
  const start = ROUTE_STARTED_AT + startMinutes * 60_000;
  const end = ROUTE_STARTED_AT + endMinutes * 60_000;
  content.pauses = [{ start, end, source: 'manual' }];
  content.points = content.points
    .filter(({ t }) => t <= start || t >= end)
    .map((point) => ({ ...point, segmentIndex: point.t >= end ? 1 : 0 }));
  const times = { startedAt: ROUTE_STARTED_AT, endedAt: content.route.endedAt! };
  Object.assign(content.route, computeRouteTotals(times, content.points, content.pauses));
}

/** Launches the app on Route Details for a walk of 840 m, yesterday from 10:00 to 10:10. */
export async function openRouteDetails({
  media = [],
  pause,
  missingIds = [],
  ...options
}: RouteOptions = {}) {
  const device = await createTestDevice();
  const content = createSyntheticRoute({ id: 'route', startedAt: ROUTE_STARTED_AT, ...options });
  content.attachments.push(...createMedia(content, media));
  if (pause) insertPause(content, pause);
  await device.journal.database.runTransaction((transaction) =>
    insertRouteContent(transaction, content),
  );
  for (const { id, fileUri } of content.attachments) {
    if (fileUri === null || missingIds.includes(id)) continue;
    await device.storage.writeFile(resolveMediaUri(device.journal, fileUri), new Uint8Array(1));
  }
  const services = await renderApp(device, { path: '/route/route' });
  await screen.findByRole('tab', { name: 'Map' });
  return { device, services };
}

/** Turns the app lock on, then leaves the app and returns without authenticating. */
export async function lockApp({ device, services }: Awaited<ReturnType<typeof openRouteDetails>>) {
  await act(() => services.settings.updateSettings({ appLock: true }));
  device.authenticator.result = 'failed';
  act(() => device.lifecycle.setState('background'));
  act(() => device.lifecycle.setState('active'));
  await flushPendingWork();
}

export function openTab(name: 'Map' | 'Timeline' | 'Report') {
  return pressControl(name, 'tab');
}

/** Jest lays nothing out, so a view that measures itself has to be told its size. */
export function sendLayout(element: Parameters<typeof fireEvent>[0], width: number, height = 100) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

/** The URI of every mounted image with `testID`. */
export function listImageUris(testID: 'media-thumbnail' | 'viewer-photo'): string[] {
  return screen
    .queryAllByTestId(testID, { includeHiddenElements: true })
    .map((image) => image.props.source[0].uri);
}

export function createPhotos(count: number): MediaOptions[] {
  return Array.from({ length: count }, () => ({ kind: 'photo' }));
}
