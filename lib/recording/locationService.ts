import type { PermissionStatus } from '@/lib/device/permission';
import type { Position } from '@/lib/track/trackPoint';

/** One reading, as the platform reports it. Android reports an unknown value as 0, iOS as -1. */
export interface LocationFix extends Position {
  /** In the location provider's clock, which may differ from the phone's. */
  t: number;
  altM: number | null;
  accuracyM: number | null;
  speedMps: number | null;
}

export type LocationFixHandler = (fixes: readonly LocationFix[]) => Promise<void>;

export interface LocationAccess {
  /** "While using the app". */
  foreground: PermissionStatus;
  /** "Always". */
  background: PermissionStatus;
  /** False when the user allowed only an approximate location. */
  isPrecise: boolean;
  /** False when location is switched off for the whole phone. */
  areServicesEnabled: boolean;
}

/** Fixes arrive at the `LocationFixHandler` that the entry point registers, with or without a UI. */
export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<PermissionStatus>;
  /** Call it only once the foreground permission is granted. */
  requestBackgroundPermission(): Promise<PermissionStatus>;
  /** Android rejects this call while the app is in the background. Repeating it is harmless. */
  startUpdates(): Promise<void>;
  /** Does nothing when updates have not started. */
  stopUpdates(): Promise<void>;
  /** True while the request is registered, which outlasts the process and implies no delivery. */
  hasStartedUpdates(): Promise<boolean>;
}

export type LocationProblem = 'servicesOff' | 'denied' | 'approximate' | 'foregroundOnly';

/** Returns the most serious obstacle to recording. Only `foregroundOnly` still gives a track. */
export function findLocationProblem(access: LocationAccess): LocationProblem | null {
  if (!access.areServicesEnabled) return 'servicesOff';
  if (access.foreground !== 'granted') return 'denied';
  if (!access.isPrecise) return 'approximate';
  return access.background === 'granted' ? null : 'foregroundOnly';
}
