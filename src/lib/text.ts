import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// Twice the longest standard emoji sequence. It bounds the cost of checking a very long paste.
const MAX_CODE_UNITS_PER_GRAPHEME = 32;

/** Lengths count graphemes, so an emoji or an accented letter is one character. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return (
    text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME && countGraphemes(text) <= maxLength
  );
}

export function truncateText(text: string, maxLength: number): string {
  return [...splitGraphemes(text)].slice(0, maxLength).join('');
}

/** Trims the text and replaces control characters, because SQLite truncates text at U+0000. */
export function normalizeText(text: string, isMultiline = false): string {
  const controlCharacters = isMultiline ? /[\0-\t\v-\x1f]+/g : /[\0-\x1f]+/g;
  return text.replaceAll('\r\n', '\n').replace(controlCharacters, ' ').normalize('NFC').trim();
}

/** "1 clip", "1,200 clips". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}
