import type { Formatter } from './formatter';

/** In the decimal units that a phone's own storage settings use. */
export function formatFileSize(formatter: Formatter, sizeBytes: number): string {
  if (sizeBytes >= 1e9) return `${formatter.formatNumber(sizeBytes / 1e9, 1)} GB`;
  if (sizeBytes >= 1e6) return `${formatter.formatNumber(sizeBytes / 1e6, 1)} MB`;
  return `${formatter.formatNumber(Math.ceil(sizeBytes / 1e3))} KB`;
}
