/** Validating and storing a byte of rows takes about this many times as long as copying one. */
const JSON_BYTE_WEIGHT = 50;

export interface OperationOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1, at most once per percentage point. */
  onProgress?(fraction: number): void;
}

export interface WorkSize {
  mediaBytes: number;
  jsonBytes: number;
}

export interface ProgressCounter {
  addMediaBytes(sizeBytes: number): void;
  addJsonBytes(sizeBytes: number): void;
}

export function createProgressCounter(
  { mediaBytes, jsonBytes }: WorkSize,
  onProgress: OperationOptions['onProgress'],
): ProgressCounter {
  const totalWork = mediaBytes + jsonBytes * JSON_BYTE_WEIGHT;
  let completedWork = 0;
  let reportedPercent = 0;

  function addWork(work: number): void {
    completedWork += work;
    const percent = Math.min(Math.floor((100 * completedWork) / totalWork), 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
  }

  return {
    addMediaBytes: addWork,
    addJsonBytes: (sizeBytes) => addWork(sizeBytes * JSON_BYTE_WEIGHT),
  };
}
