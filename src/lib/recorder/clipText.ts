import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { QUALITY_LABELS } from '@/constants/audio';
import { formatCount } from '../text';
import { formatClockDuration } from '../time';
import type { Clip, ClipTotals } from './clips';

const NO_BREAK_SPACE = '\u00a0';

export function formatDefaultClipName(createdAt: Date): string {
  return `Clip ${format(createdAt, 'yyyy-MM-dd HH:mm')}`;
}

/** "40 KB", "2.3 MB" or "1.2 GB", in the decimal units that phones use for storage. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1e3);
  if (kilobytes < 1e3) return `${kilobytes}${NO_BREAK_SPACE}KB`;
  const megabytes = (sizeBytes / 1e6).toFixed(1);
  if (Number(megabytes) < 1e3) return `${megabytes}${NO_BREAK_SPACE}MB`;
  return `${(sizeBytes / 1e9).toFixed(1)}${NO_BREAK_SPACE}GB`;
}

/** Whole seconds, as the recorder counted them. A clip never reads as 0:00 long. */
export function getDisplayedDurationSec({ durationMs }: Pick<Clip, 'durationMs'>): number {
  return Math.max(1, Math.floor(durationMs / 1000));
}

export function formatClipDuration(clip: Pick<Clip, 'durationMs'>): string {
  return formatClockDuration(getDisplayedDurationSec(clip));
}

export function formatClipDate(date: Date, todayMs: number): string {
  const ageDays = differenceInCalendarDays(todayMs, date);
  if (ageDays === 0) return `Today ${format(date, 'HH:mm')}`;
  if (ageDays === 1) return 'Yesterday';
  return format(date, isSameYear(date, todayMs) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today 18:31 · High · 2.3 MB". */
export function formatClipDetails(
  { createdAt, quality, sizeBytes }: Clip,
  todayMs: number,
): string {
  const date = formatClipDate(new Date(createdAt), todayMs);
  return `${date} · ${QUALITY_LABELS[quality]} · ${formatFileSize(sizeBytes)}`;
}

/** "4 clips · 5.2 MB". */
export function formatClipTotals({ clipCount, sizeBytes }: ClipTotals): string {
  return `${formatCount(clipCount, 'clip')} · ${formatFileSize(sizeBytes)}`;
}
