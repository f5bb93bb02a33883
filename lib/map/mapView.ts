import type { ColorScheme } from '@/lib/theme/colors';
import type { SpeedRun } from '@/lib/track/speedRuns';
import type { Position } from '@/lib/track/trackPoint';

import type { MapCamera } from './camera';

export const CAMERA_EASE_DURATION_MS = 600;

/** `muted` is one thin neutral line, for a map whose markers are the subject. */
export type LineStyle = 'speed' | 'muted';

/** A dot that the map draws itself, above the line and below the annotations. */
export interface MapPin {
  kind: 'start' | 'end' | 'position';
  position: Position;
}

/** A view that is centred on a position. */
export interface MapAnnotation<Content> {
  id: string;
  position: Position;
  content: Content;
  /** What a screen reader announces. */
  label: string;
  onPress?: () => void;
}

/** The props of the device's map view, which fills its parent. `Content` is a React element. */
export interface MapViewProps<Content> {
  colorScheme: ColorScheme;
  /** A chunk is sent to the renderer again only when its identity changes. */
  lineChunks: readonly (readonly SpeedRun[])[];
  lineStyle: LineStyle;
  pins: readonly MapPin[];
  annotations: readonly MapAnnotation<Content>[];
  camera: MapCamera;
  /** How the view follows a change of `camera`. With `none`, the user's gestures own the camera. */
  cameraTransition: 'jump' | 'ease' | 'none';
  isInteractive: boolean;
  onGestureStart(): void;
  /** Called when a camera movement ends, whatever caused it. */
  onCameraSettle(camera: MapCamera): void;
  /** Called with the credit that the street tiles need, or null when there are none. */
  onStyleLoad(attribution: string | null): void;
}
