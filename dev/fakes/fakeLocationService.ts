import type { PermissionStatus } from '@/lib/device/permission';
import type {
  LocationAccess,
  LocationFixHandler,
  LocationService,
} from '@/lib/recording/locationService';

export interface FakeLocationService extends LocationService {
  access: LocationAccess;
  /** What the user answers when an undetermined permission is requested. */
  promptAnswer: PermissionStatus;
  isUpdating: boolean;
  /** Stands in for `defineLocationTask`. */
  setFixHandler(handler: LocationFixHandler): void;
  /** Resolves once the handler has. Delivers nothing unless updates have started. */
  deliverFixes: LocationFixHandler;
}

/** Has every permission, unless `initialAccess` says otherwise. */
export function createFakeLocationService(
  initialAccess: Partial<LocationAccess> = {},
): FakeLocationService {
  let handleFixes: LocationFixHandler | undefined;

  async function requestPermission(level: 'foreground' | 'background'): Promise<PermissionStatus> {
    if (location.access[level] === 'undetermined') {
      location.access = { ...location.access, [level]: location.promptAnswer };
    }
    return location.access[level];
  }

  const canLocate = (): boolean =>
    location.access.areServicesEnabled && location.access.foreground === 'granted';

  const location: FakeLocationService = {
    access: {
      foreground: 'granted',
      background: 'granted',
      isPrecise: true,
      areServicesEnabled: true,
      ...initialAccess,
    },
    promptAnswer: 'granted',
    isUpdating: false,
    getAccess: async () => ({ ...location.access }),
    requestForegroundPermission: () => requestPermission('foreground'),
    requestBackgroundPermission: () => requestPermission('background'),
    async startUpdates() {
      if (!canLocate()) throw new Error('Location is switched off or its permission is missing');
      location.isUpdating = true;
    },
    async stopUpdates() {
      location.isUpdating = false;
    },
    hasStartedUpdates: async () => location.isUpdating,
    setFixHandler(handler) {
      handleFixes = handler;
    },
    async deliverFixes(fixes) {
      if (location.isUpdating && canLocate()) await handleFixes?.(fixes);
    },
  };
  return location;
}
