import { createNumberSchema } from './schemas';

// Clicks and a tone can play together, and the phone rescales any block whose sum exceeds 1.
export const MAX_CLICK_GAIN = 0.7;
export const MAX_TONE_GAIN = 0.3;

export const volumeSchema = createNumberSchema({ min: 0, max: 1 });

/** The curve is quadratic, so that equal slider steps are about equal steps in loudness. */
export function convertVolumeToGain(volume: number, maxGain: number): number {
  return maxGain * volume ** 2;
}
