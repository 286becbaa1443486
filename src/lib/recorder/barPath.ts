import { LEVEL_BAR_COUNT } from '@/constants/recorder';

const BAR_FILL_RATIO = 0.64;

export function getBarWidth(width: number): number {
  'worklet';
  return (BAR_FILL_RATIO * width) / LEVEL_BAR_COUNT;
}

/**
 * An SVG path of centered vertical lines, to be stroked at `getBarWidth` with round caps. A
 * missing level is drawn as silence, and a level below `minLevel` is omitted.
 */
export function createBarPath(levels: number[], width: number, height: number, minLevel = 0) {
  'worklet';
  const maxLength = height - getBarWidth(width);
  let path = 'M0 0';
  for (let index = 0; index < LEVEL_BAR_COUNT; index++) {
    const level = levels[index] ?? 0;
    if (level < minLevel) continue;
    const length = Math.max(1, level * maxLength);
    const x = ((index + 0.5) * width) / LEVEL_BAR_COUNT;
    path += `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  }
  return path;
}
