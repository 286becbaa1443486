export const DEFAULT_SAMPLE_RATE_HZ = 44_100;
export const FRAME_LENGTH = 2048;

export type SignalOptions = {
  durationSec: number;
  sampleRateHz?: number;
};

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function generateSilence({
  durationSec,
  sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
}: SignalOptions): Float32Array {
  return new Float32Array(Math.round(durationSec * sampleRateHz));
}

/** Returns the RMS level of `signal`. */
export function measureLevelDbfs(signal: ArrayLike<number>): number {
  let energy = 0;
  for (let index = 0; index < signal.length; index++) energy += signal[index] * signal[index];
  return 10 * Math.log10(energy / signal.length);
}

/** Adds signals that start together. The result is as long as the longest. */
export function mixSignals(...signals: Float32Array[]): Float32Array {
  const mix = new Float32Array(Math.max(...signals.map((signal) => signal.length)));
  for (const signal of signals) {
    for (let index = 0; index < signal.length; index++) mix[index] += signal[index];
  }
  return mix;
}

export function concatenateSignals(...signals: Float32Array[]): Float32Array {
  const joined = new Float32Array(signals.reduce((length, signal) => length + signal.length, 0));
  let offset = 0;
  for (const signal of signals) {
    joined.set(signal, offset);
    offset += signal.length;
  }
  return joined;
}

export function delaySignal(
  signal: Float32Array,
  delaySec: number,
  sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
): Float32Array {
  return concatenateSignals(generateSilence({ durationSec: delaySec, sampleRateHz }), signal);
}

/** Cuts `signal` into whole frames and drops the remainder. */
export function splitIntoFrames(signal: Float32Array, frameLength = FRAME_LENGTH): Float32Array[] {
  return Array.from({ length: Math.floor(signal.length / frameLength) }, (_, index) =>
    signal.subarray(index * frameLength, (index + 1) * frameLength),
  );
}
