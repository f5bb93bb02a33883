import { createSyntheticGpx } from '@/dev/fakes/syntheticGpx';
import { pickGpxFile } from '@/test/helpers/gpxPicker';
import { openApp, test } from '@/test/helpers/preview';

import { takeScreenshot } from './takeScreenshot';

const LONG_TITLE = 'A very long way round the reservoir in the wind, the mud and far too much rain';
const UNTIMED_TRACK =
  '<trk><trkseg><trkpt lat="1" lon="1"/><trkpt lat="1" lon="2"/></trkseg></trk>';

const REFUSED_FILES = {
  'too-large': Buffer.alloc(21 * 1024 * 1024),
  empty: '',
  damaged: '<gpx><trk>',
  'not-utf8': Buffer.from([0xff, 0xfe]),
  'no-track': '<gpx/>',
  'no-times': `<gpx>${UNTIMED_TRACK}</gpx>`,
};

test('GPX import', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  const gpx = createSyntheticGpx(400, LONG_TITLE).replace('</gpx>', `${UNTIMED_TRACK}</gpx>`);
  await pickGpxFile(page, gpx, `${LONG_TITLE}.gpx`);
  await page.getByRole('heading', { name: 'Walk imported' }).waitFor();
  await takeScreenshot(page, 'import-imported');
  await page.getByRole('button', { name: 'Close' }).click();

  await pickGpxFile(page, gpx);
  await page.getByRole('heading', { name: 'Already in your journal' }).waitFor();
  await takeScreenshot(page, 'import-already-present');
  await page.getByRole('button', { name: 'Close' }).click();

  for (const [name, content] of Object.entries(REFUSED_FILES)) {
    await pickGpxFile(page, content);
    await page.getByRole('heading', { name: 'Nothing was imported' }).waitFor();
    await takeScreenshot(page, `import-refused-${name}`);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await pickGpxFile(page, createSyntheticGpx(200_000));
  await page.getByRole('progressbar', { name: 'Importing' }).waitFor();
  await takeScreenshot(page, 'import-reading');
});
