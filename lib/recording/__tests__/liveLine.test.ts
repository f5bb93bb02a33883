import { offsetPosition } from '@/lib/track/geodesy';
import { buildSpeedRuns, type SpeedRun } from '@/lib/track/speedRuns';
import { startTestRecording, type TestRecorder } from '@/test/helpers/testRecorder';

import { CHUNK_POINT_COUNT, EMPTY_LIVE_LINE, updateLiveLine, type LiveLine } from '../liveLine';

async function updateLine({ journal, loadRoute }: TestRecorder, line: LiveLine) {
  return updateLiveLine(journal.database, (await loadRoute()).route.id, line);
}

/** Lists each coloured edge, so that lines compare equal wherever their runs are split. */
function listEdges(runs: SpeedRun[]) {
  return runs.flatMap(({ band, coordinates }) =>
    coordinates.slice(1).map((to, index) => ({ band, from: coordinates[index], to })),
  );
}

describe('updateLiveLine', () => {
  it('draws the same line in chunks as the saved route draws whole', async () => {
    const context = await startTestRecording();
    let line = EMPTY_LIVE_LINE;

    for (let stepIndex = 0; stepIndex < 300; stepIndex++) {
      if (stepIndex === 170) await context.recorder.pause('manual');
      if (stepIndex === 175) await context.recorder.resume();
      const speedMps = 2 + 1.5 * Math.sin(stepIndex);
      await context.walker.walk(7, {
        speedMps,
        batchSize: 7,
        distortFix: () => ({ speedMps: null }),
      });
      line = await updateLine(context, line);
    }

    const { points } = await context.loadRoute();
    expect(line.chunks).toHaveLength(Math.ceil(points.length / CHUNK_POINT_COUNT));
    expect(listEdges(line.chunks.flat())).toEqual(listEdges(buildSpeedRuns(points)));
  });

  it('keeps the identity of a finished chunk', async () => {
    const context = await startTestRecording();
    await context.walker.walk(1500, { batchSize: 100 });
    const line = await updateLine(context, EMPTY_LIVE_LINE);

    await context.walker.walk(10);
    const updatedLine = await updateLine(context, line);

    expect(updatedLine.chunks.map((chunk, index) => chunk === line.chunks[index])).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('forgets a first point that a confirmed jump replaced', async () => {
    const context = await startTestRecording();
    await context.walker.walk(1, { distortFix: (fix) => offsetPosition(fix, 0, 10_000) });
    const line = await updateLine(context, EMPTY_LIVE_LINE);

    await context.walker.walk(30);
    const updatedLine = await updateLine(context, line);

    expect(updatedLine.chunks[0]![0]!.coordinates[0]![1]).toBeCloseTo(51.5, 4);
  });
});
