import { waitFor } from '@testing-library/react-native';

import { parseGpxXml } from '@/lib/sharing/__tests__/sharingFixture';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';
import { insertSyntheticRoute } from '@/test/helpers/testJournal';

it('acceptance 12: opens the share dialog with a valid GPX file', async () => {
  const device = await createTestDevice({ fullUnlocked: false });
  const { points } = await insertSyntheticRoute(device.journal, { id: 'walk' });
  await renderApp(device, { path: '/route/walk' });

  await pressControl('Share');
  await pressControl(/^GPX file/);
  await pressControl('Share GPX');

  await waitFor(() => expect(device.shareDialog.sharedFiles).toHaveLength(1));
  const [{ uri, mimeType }] = device.shareDialog.sharedFiles;
  expect(uri).toMatch(/\/Ambleline-Morning-walk\.gpx$/);
  expect(mimeType).toBe('application/gpx+xml');
  const gpx = parseGpxXml(new TextDecoder().decode(await device.storage.readFile(uri)));
  expect(gpx).toMatchObject({ version: '1.1', xmlns: 'http://www.topografix.com/GPX/1/1' });
  expect(gpx.trk.trkseg[0].trkpt).toHaveLength(points.length);
});
