import type { MapSnapshot, MapSnapshotService } from '@/lib/map/mapSnapshot';

export const FAKE_MAP_SNAPSHOT: MapSnapshot = {
  dataUri:
    'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12N49+ElAAWXAsh0bOFFAAAAAElFTkSuQmCC',
  attribution: '© OpenStreetMap contributors',
};

export interface FakeMapSnapshotService extends MapSnapshotService {
  /** The result of every request. Null at first, as on a phone with no street tiles. */
  snapshot: MapSnapshot | null;
  requestedViews: Parameters<MapSnapshotService['createSnapshot']>[0][];
}

export function createFakeMapSnapshot(): FakeMapSnapshotService {
  const service: FakeMapSnapshotService = {
    snapshot: null,
    requestedViews: [],
    async createSnapshot({ camera, size }) {
      service.requestedViews.push({ camera, size });
      return service.snapshot;
    },
  };
  return service;
}
