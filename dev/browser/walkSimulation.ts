import { getSimulatedFix } from '@/dev/demo/simulatedWalker';
import type { FakeLocationService } from '@/dev/fakes/fakeLocationService';
import { systemClock, type Clock } from '@/lib/device/clock';

import { usePreviewState } from './previewState';

const TICK_INTERVAL_MS = 1000;
const FIXES_PER_BATCH = 10;

export const simulatedClock: Clock = {
  ...systemClock,
  getTimeMs: () => Date.now() + usePreviewState.getState().clockOffsetMs,
};

function advanceClock(durationS: number): void {
  usePreviewState.setState(({ clockOffsetMs }) => ({
    clockOffsetMs: clockOffsetMs + durationS * 1000,
  }));
}

/** Delivers one fix for each of the last `fixCount` seconds. */
function deliverRecentFixes(location: FakeLocationService, fixCount: number): Promise<void> {
  const { walkedS, gpsQuality } = usePreviewState.getState();
  const startMs = simulatedClock.getTimeMs() - fixCount * 1000;
  usePreviewState.setState({ walkedS: walkedS + fixCount });
  const fixes = Array.from({ length: fixCount }, (_, index) =>
    getSimulatedFix(walkedS + index + 1, startMs + (index + 1) * 1000, gpsQuality),
  ).filter((fix) => fix !== null);
  return fixes.length > 0 ? location.deliverFixes(fixes) : Promise.resolve();
}

/** Walks for `durationS` simulated seconds at once. */
export async function simulateWalk(
  location: FakeLocationService,
  durationS: number,
): Promise<void> {
  for (let remainingS = durationS; remainingS > 0; remainingS -= FIXES_PER_BATCH) {
    const fixCount = Math.min(FIXES_PER_BATCH, remainingS);
    advanceClock(fixCount);
    await deliverRecentFixes(location, fixCount);
  }
}

export function startWalkSimulation(location: FakeLocationService): void {
  setInterval(() => {
    const { simulationSpeed } = usePreviewState.getState();
    if (!location.isUpdating || simulationSpeed === 0) return;
    // One of the simulated seconds has really passed.
    advanceClock(simulationSpeed - 1);
    void deliverRecentFixes(location, simulationSpeed);
  }, TICK_INTERVAL_MS);
}
