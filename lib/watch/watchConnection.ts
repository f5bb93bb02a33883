import type { Journal } from '@/lib/journal/journal';
import type { Recorder } from '@/lib/recording/recorder';
import type { SettingsService } from '@/lib/settings/settings';

import type { WatchCommand, WatchLink, WatchState } from './watchLink';

interface WatchDependencies {
  journal: Journal;
  settings: SettingsService;
  recorder: Recorder;
  watchLink: WatchLink;
}

function getWatchState({ journal, settings, recorder }: WatchDependencies): WatchState {
  const state = recorder.store.getState();
  const shared = { units: settings.store.getState().units, sentAt: journal.clock.getTimeMs() };
  if (state.status !== 'recording' && state.status !== 'paused') {
    return { ...shared, status: 'idle', routeId: null, elapsed: 0, distance: 0 };
  }
  return {
    ...shared,
    status: state.status,
    routeId: state.routeId,
    elapsed: recorder.getLiveReadings()?.elapsedS ?? 0,
    distance: state.distanceM,
  };
}

async function applyAction(recorder: Recorder, action: WatchCommand['action']): Promise<boolean> {
  switch (action) {
    case 'pause':
      return recorder.pause('watch');
    case 'resume':
      return recorder.resume();
    case 'end':
      return (await recorder.stopAndSave()) !== null;
  }
}

/** Mirrors the recorder to the watch and applies the watch's commands. It needs no mounted UI. */
export function connectWatch(dependencies: WatchDependencies): void {
  const { journal, settings, recorder, watchLink } = dependencies;
  const receivedCommandIds = new Set<string>();
  const sendState = (): void => watchLink.sendState(getWatchState(dependencies));

  sendState();
  recorder.store.subscribe(sendState);
  settings.store.subscribe(sendState);

  watchLink.onCommand(async ({ id, action, routeId, expiresAt }) => {
    const isDuplicate = receivedCommandIds.has(id);
    receivedCommandIds.add(id);
    const isLate = journal.clock.getTimeMs() > expiresAt;
    if (isDuplicate || isLate || routeId !== getWatchState(dependencies).routeId) return false;
    try {
      return await applyAction(recorder, action);
    } catch (error) {
      journal.logError(`Watch command ${action} failed for routeId ${routeId}`, error);
      return false;
    }
  });
}
