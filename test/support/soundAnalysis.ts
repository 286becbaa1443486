export interface AudioSignal {
  samples: Float32Array;
  sampleRateHz: number;
}

/** A span of a signal with silence on both sides. */
export interface Sound extends AudioSignal {
  startIndex: number;
  startSec: number;
  durationSec: number;
  peak: number;
}

const SILENCE_THRESHOLD = 0.001;
const MIN_SILENCE_SEC = 0.004;

export function getPeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Splits a signal wherever it stays below -60 dBFS for `MIN_SILENCE_SEC`. */
export function findSounds({ samples, sampleRateHz }: AudioSignal): Sound[] {
  const spans: { startIndex: number; endIndex: number }[] = [];
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] < SILENCE_THRESHOLD && samples[index] > -SILENCE_THRESHOLD) continue;
    const span = spans.at(-1);
    if (span && index - span.endIndex < MIN_SILENCE_SEC * sampleRateHz) span.endIndex = index + 1;
    else spans.push({ startIndex: index, endIndex: index + 1 });
  }

  return spans.map(({ startIndex, endIndex }) => {
    const soundSamples = samples.subarray(startIndex, endIndex);
    return {
      samples: soundSamples,
      sampleRateHz,
      startIndex,
      startSec: startIndex / sampleRateHz,
      durationSec: soundSamples.length / sampleRateHz,
      peak: getPeak(soundSamples),
    };
  });
}

/** The rate of rising zero crossings, each located by linear interpolation. */
export function measureFrequencyHz({ samples, sampleRateHz }: AudioSignal): number {
  const crossings: number[] = [];
  for (let index = 1; index < samples.length; index++) {
    const previous = samples[index - 1];
    const current = samples[index];
    if (previous < 0 && current >= 0) crossings.push(index - current / (current - previous));
  }
  const periodCount = crossings.length - 1;
  return (periodCount * sampleRateHz) / (crossings[periodCount] - crossings[0]);
}
