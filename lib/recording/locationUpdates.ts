import type { Journal } from '@/lib/journal/journal';

import { findLocationProblem, type LocationService } from './locationService';
import type { RecorderConditions } from './recorderState';

/** Never rejects, because a walk may have no track. Returns what stands in the way of one. */
export async function startLocationUpdates(
  journal: Journal,
  location: LocationService,
): Promise<RecorderConditions['locationProblem']> {
  try {
    const problem = findLocationProblem(await location.getAccess());
    if (problem !== 'servicesOff' && problem !== 'denied') await location.startUpdates();
    return problem;
  } catch (error) {
    journal.logError('Could not start location updates', error);
    return 'startFailed';
  }
}

/** Never rejects: the next delivery finds no active route and stops the updates again. */
export async function stopLocationUpdates(
  journal: Journal,
  location: LocationService,
): Promise<void> {
  try {
    await location.stopUpdates();
  } catch (error) {
    journal.logError('Could not stop location updates', error);
  }
}
