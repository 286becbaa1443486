import { MAX_LABEL_LENGTH } from '@/constants/timer';
import { normalizeText, truncateText } from '../text';

const MAX_RECENT_LABEL_COUNT = 5;

const getLabelKey = (label: string) => label.toLowerCase().replace(/\s/g, '');

/** Labels that differ only in case or whitespace are equivalent. */
export function areLabelsEquivalent(firstLabel: string, secondLabel: string): boolean {
  return getLabelKey(firstLabel) === getLabelKey(secondLabel);
}

/** `labels` is ordered newest first, so each distinct label keeps its latest spelling. */
export function selectRecentLabels(labels: string[]): string[] {
  const labelsByKey = new Map<string, string>();
  for (const label of labels) {
    const key = getLabelKey(label);
    if (!labelsByKey.has(key)) labelsByKey.set(key, label);
  }
  return [...labelsByKey.values()].slice(0, MAX_RECENT_LABEL_COUNT);
}

/** Truncates instead of rejecting, because a countdown can end while the typed text is too long. */
export function coerceLabel(text: string): string | null {
  return truncateText(normalizeText(text), MAX_LABEL_LENGTH).trimEnd() || null;
}
