import { range } from 'd3-array';

import { offsetPosition } from '@/lib/track/geodesy';

import { getMetresPerPoint } from '../camera';
import { clusterMarkers, selectVisibleClusters, type MapMarker } from '../markerClusters';

const CENTER = { lat: 37.77, lon: -122.45 };
const SIZE = { width: 390, height: 600 };

/** Markers that lie `offsets` layout points east of the centre at `zoom`. */
function createMarkers(offsets: number[], zoom: number): MapMarker[] {
  const metresPerPoint = getMetresPerPoint({ center: CENTER, zoom });
  return offsets.map((offset, index) => ({
    id: String(index),
    ...offsetPosition(CENTER, offset * metresPerPoint, 0),
  }));
}

function listIds(clusters: MapMarker[][]): string[] {
  return clusters.map((members) => members.map(({ id }) => id).join('+')).sort();
}

describe('clusterMarkers', () => {
  it('returns no cluster for no markers', () => {
    expect(clusterMarkers([], 15)).toEqual([]);
  });

  it.each([14, 14.9])('merges only the markers that overlap at zoom %d', (zoom) => {
    expect(listIds(clusterMarkers(createMarkers([0, 38, 200, 250], zoom), zoom))).toEqual([
      '0+1',
      '2',
      '3',
    ]);
  });

  it('separates markers when the map zooms in', () => {
    expect(listIds(clusterMarkers(createMarkers([0, 30], 14), 15))).toEqual(['0', '1']);
  });

  it('keeps 500 markers at one position in one cluster, in input order', () => {
    const markers = createMarkers(Array(500).fill(0), 19);
    expect(clusterMarkers(markers, 19)).toEqual([markers]);
  });

  it('puts every marker in exactly one cluster', () => {
    const markers = createMarkers(range(0, 1500, 3), 15);
    expect(new Set(clusterMarkers(markers, 15).flat())).toEqual(new Set(markers));
    expect(clusterMarkers(markers, 15).flat()).toHaveLength(500);
  });
});

describe('selectVisibleClusters', () => {
  it('omits clusters far outside the view', () => {
    const clusters = clusterMarkers(createMarkers([0, 220, 900, -900], 15), 15);
    expect(listIds(selectVisibleClusters(clusters, { center: CENTER, zoom: 15 }, SIZE))).toEqual([
      '0',
      '1',
    ]);
  });

  it('R11: keeps a cluster on the other side of the antimeridian', () => {
    const clusters = clusterMarkers([{ id: 'east', lat: -16.8, lon: -179.9995 }], 16);
    const camera = { center: { lat: -16.8, lon: 179.9995 }, zoom: 16 };
    expect(listIds(selectVisibleClusters(clusters, camera, SIZE))).toEqual(['east']);
  });
});
