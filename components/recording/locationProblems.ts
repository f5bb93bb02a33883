import type { IconName } from '@/components/ui/Icon';
import type { LocationProblem } from '@/lib/recording/locationService';
import type { UnfinishedRouteState } from '@/lib/recording/recorderState';
import type { AppServices } from '@/lib/services/appServices';

/** The problems with which no path can be drawn. */
export type BlockingLocationProblem = Exclude<LocationProblem, 'foregroundOnly'>;

export const LOCATION_PROBLEM_TEXT: Record<
  BlockingLocationProblem,
  { icon: IconName; title: string; remedy: string }
> = {
  servicesOff: {
    icon: 'location-outline',
    title: 'Location is switched off',
    remedy: 'Switch on location in your phone’s settings, and Ambleline can draw your path.',
  },
  denied: {
    icon: 'lock-closed-outline',
    title: 'Location is not allowed',
    remedy:
      'Allow Ambleline to use your location, and it can draw your path. It stays on this phone.',
  },
  approximate: {
    icon: 'radio-outline',
    title: 'Location is approximate',
    remedy:
      'Switch on precise location for Ambleline. An approximate one is too rough to draw a path.',
  },
};

export function canLocate({ locationProblem }: UnfinishedRouteState): boolean {
  return locationProblem === null || locationProblem === 'foregroundOnly';
}

type RemedyServices = Pick<AppServices, 'location' | 'lifecycle'>;

/**
 * iOS prompts for "Always" once per install, yet reports it as undetermined after a relaunch. A
 * prompt takes the app out of the active state, so a refusal without that change showed nothing.
 */
async function requestAlwaysOrOpenSettings({ location, lifecycle }: RemedyServices): Promise<void> {
  let hasPrompted = false;
  const unsubscribe = lifecycle.onChange(() => (hasPrompted = true));
  const status = await location.requestBackgroundPermission().finally(unsubscribe);
  if (status !== 'granted' && !hasPrompted) await lifecycle.openSystemSettings();
}

/** Shows the system's prompt where it still can appear, and opens the system settings otherwise. */
export async function requestLocationRemedy(
  { location, lifecycle }: RemedyServices,
  problem: LocationProblem,
): Promise<void> {
  const { foreground, background } = await location.getAccess();
  if (problem === 'denied' && foreground === 'undetermined') {
    await location.requestForegroundPermission();
  } else if (problem === 'foregroundOnly' && background === 'undetermined') {
    await requestAlwaysOrOpenSettings({ location, lifecycle });
  } else {
    await lifecycle.openSystemSettings();
  }
}
