const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** "0:42", "12:34" or "1:02:03". Fractions of a second are truncated. */
export function formatClockDuration(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
