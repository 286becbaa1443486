const SECONDS_SHOWN_BELOW_MINUTES = 10;

/** "45 s", "2 min 30 s", "20 min" or "3 h 45 min". The omitted units are truncated. */
export function formatPracticeDuration(durationSec: number): string {
  const totalMinutes = Math.floor(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const seconds = Math.floor(durationSec % 60);

  const parts: string[] = [];
  if (hours > 0) parts.push(`${hours} h`);
  if (minutes > 0) parts.push(`${minutes} min`);
  if (seconds > 0 && totalMinutes < SECONDS_SHOWN_BELOW_MINUTES) parts.push(`${seconds} s`);
  return parts.length > 0 ? parts.join(' ') : '0 min';
}
