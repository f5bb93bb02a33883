import { unzipSync } from 'fflate';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSyntheticRoute } from '@/dev/fakes/syntheticRoute';
import { parseGpxXml } from '@/lib/sharing/__tests__/sharingFixture';

import { UsageError } from '../command';
import { runExportRoute } from '../exportRoute';

const VIDEO_BYTES = Uint8Array.of(0x50, 0x4b, 0x07, 0x08, 1, 2, 3);

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'ambleline-test-'));
  const rows = createSyntheticRoute({ id: 'walk' }).points.map(
    ({ t, lat, lon }) => `${t},${lat},${lon},,5,1.4`,
  );
  const csv = ['timeMs,lat,lon,altM,accuracyM,speedMps', ...rows].join('\n');
  await writeFile(path.join(directory, 'trace.csv'), csv);
  await writeFile(path.join(directory, 'clip.mp4'), VIDEO_BYTES);
});

afterEach(() => rm(directory, { recursive: true }));

async function exportTrace(...options: string[]) {
  const commandArguments = [path.join(directory, 'trace.csv'), ...options];
  commandArguments.push('--output-directory', path.join(directory, 'new'));
  await runExportRoute(commandArguments)[Symbol.asyncIterator]().next();
}

const readOutput = (fileName: string) => readFile(path.join(directory, 'new', fileName));

describe('export-route', () => {
  it('writes the titled route as GPX into a new directory', async () => {
    await exportTrace('--title', 'Tom & Jo');

    expect(parseGpxXml(String(await readOutput('route.gpx'))).trk.name).toBe('Tom & Jo');
  });

  it.each(['package.zip', 'backup.zip'])('puts the video unchanged in %s', async (fileName) => {
    await exportTrace('--title', 'Walk', '--video', path.join(directory, 'clip.mp4'));

    const entries = Object.entries(unzipSync(await readOutput(fileName)));
    const media = entries.filter(([entryPath]) => entryPath.startsWith('media/'));
    expect(media.map(([, bytes]) => [...bytes])).toEqual([[...VIDEO_BYTES]]);
  });

  it.each([
    ['no title', []],
    ['a title of 81 characters', ['--title', 'a'.repeat(81)]],
    ['a missing video', ['--title', 'Walk', '--video', 'missing.mp4']],
  ])('refuses %s', async (_, options) => {
    await expect(exportTrace(...options)).rejects.toThrow(UsageError);
  });
});
