import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { fitCamera, type EdgeInsets, type MapCamera, type Size } from '@/lib/map/camera';
import type { MapViewProps } from '@/lib/map/mapView';
import { computeDistanceM, type Bounds } from '@/lib/track/geodesy';

/** With no target: an empty part of the Sahara, which any tiles draw as the plain background. */
const EMPTY_CAMERA: MapCamera = { center: { lat: 21, lon: 12 }, zoom: 15.5 };
const ON_TARGET_DISTANCE_M = 1000;

interface MapCameraControl {
  viewProps: Pick<
    MapViewProps<unknown>,
    'camera' | 'cameraTransition' | 'onGestureStart' | 'onCameraSettle'
  >;
  isMovedByUser: boolean;
  recenter(): void;
}

/** Keeps `target` in view until a gesture moves the camera, and again after `recenter`. */
export function useMapCamera(
  target: Bounds | null,
  size: Size,
  padding: EdgeInsets,
): MapCameraControl {
  const isMotionReduced = useReducedMotion();
  const [userCamera, setUserCamera] = useState<MapCamera | null>(null);
  const [isOnTarget, setIsOnTarget] = useState(false);

  const { center, zoom } = userCamera ?? (target ? fitCamera(target, size, padding) : EMPTY_CAMERA);
  const camera = useMemo(
    () => ({ center: { lat: center.lat, lon: center.lon }, zoom }),
    [center.lat, center.lon, zoom],
  );
  // The first move is a jump, or the map would glide across the world to the first position.
  const automaticTransition = target && isOnTarget && !isMotionReduced ? 'ease' : 'jump';

  return {
    viewProps: {
      camera,
      cameraTransition: userCamera ? 'none' : automaticTransition,
      onGestureStart: () => setUserCamera((currentCamera) => currentCamera ?? camera),
      onCameraSettle(settledCamera) {
        setUserCamera((currentCamera) => currentCamera && settledCamera);
        setIsOnTarget(
          target !== null &&
            computeDistanceM(settledCamera.center, camera.center) < ON_TARGET_DISTANCE_M,
        );
      },
    },
    isMovedByUser: userCamera !== null,
    recenter: () => setUserCamera(null),
  };
}
