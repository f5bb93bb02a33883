/** The view fills its parent, plays from mount to unmount and shows the platform's controls. */
export interface VideoViewProps {
  uri: string;
  accessibilityLabel: string;
  /** Called when the file cannot be read or decoded. */
  onError(error: Error): void;
}
