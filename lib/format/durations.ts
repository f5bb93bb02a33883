function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `4:05`, or `1:02:03` from one hour. */
export function formatTimer(durationS: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = padTwoDigits(wholeSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `40 s`, `46 min`, `1 h 14 min` or `2 h`. */
export function formatDuration(durationS: number): string {
  if (durationS < 60) return `${Math.floor(durationS)} s`;
  const totalMinutes = Math.round(durationS / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
