/** A React ref to a mounted view. */
export interface ViewReference {
  current: unknown;
}

export interface ViewCapture {
  /** Writes the view to `destinationUri` as a PNG, at the screen's pixel density. */
  captureToFile(view: ViewReference, destinationUri: string): Promise<void>;
}
