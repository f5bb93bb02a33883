import { screen } from '@testing-library/react-native';

import { createSyntheticGpx } from '@/dev/fakes/syntheticGpx';
import { MAX_GPX_SIZE_BYTES } from '@/lib/gpxImport/gpxFile';
import { countSavedRoutes } from '@/lib/routes/routeQueries';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice, type TestDevice } from '@/test/helpers/testDevice';
import { insertSyntheticRoute } from '@/test/helpers/testJournal';

const GPX = createSyntheticGpx(121);

async function importFromSettings(device: TestDevice, content: string | Uint8Array = GPX) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  device.documentPicker.documentToPick = { name: 'canal.gpx', bytes };
  await renderApp(device, { path: '/settings' });
  await pressControl(/^Import GPX/);
}

async function createDeviceAtRouteLimit() {
  const device = await createTestDevice({ fullUnlocked: false });
  await insertSyntheticRoute(device.journal, { id: 'free-route', startedAt: Date.UTC(2026, 5, 1) });
  return device;
}

const findHeading = (name: string) => screen.findByRole('heading', { name });

it('opens the walk that it imported', async () => {
  await importFromSettings(await createTestDevice());

  await pressControl('Open walk');

  expect(await findHeading('Canal path')).toBeOnTheScreen();
});

it('says when the walk is already present', async () => {
  await importFromSettings(await createTestDevice());
  await pressControl('Close');

  await pressControl(/^Import GPX/);

  expect(await findHeading('Already in your journal')).toBeOnTheScreen();
});

it('deletes its copy of the picked file', async () => {
  const device = await createTestDevice();

  await importFromSettings(device);

  await findHeading('Walk imported');
  expect([...device.storage.files.keys()]).toEqual([]);
});

it.each([
  ['no track', '<gpx/>', /^This file has no track/],
  ['over 20 MB', new Uint8Array(MAX_GPX_SIZE_BYTES + 1), /^This file is larger than 20 MB/],
])('names the cause when it refuses a file with %s', async (_, content, expectedMessage) => {
  await importFromSettings(await createTestDevice(), content);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('continues after a purchase at the route limit', async () => {
  await importFromSettings(await createDeviceAtRouteLimit());

  await pressControl(/^Buy/);
  await pressControl('Continue');

  expect(await findHeading('Walk imported')).toBeOnTheScreen();
});

it('imports nothing when the Paywall is declined', async () => {
  const device = await createDeviceAtRouteLimit();
  await importFromSettings(device);

  await pressControl('Not now');

  expect(await findHeading('Nothing was imported')).toBeOnTheScreen();
  expect(await countSavedRoutes(device.journal.database)).toBe(1);
});
