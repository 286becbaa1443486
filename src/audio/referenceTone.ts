const DURATION_SEC = 1.5;
const ATTACK_SEC = 0.01;
const PEAK_AMPLITUDE = 0.6;
// A phone's speaker reproduces little below 300 Hz. The ear infers a low note from its harmonics.
const HIGHEST_HARMONIC_HZ = 2500;
const MAX_HARMONIC_COUNT = 24;
const HARMONIC_ROLLOFF_EXPONENT = 0.8;
const WAVETABLE_LENGTH = 1024;

/** One normalized period, with one extra sample for interpolation. */
function createWavetable(harmonicCount: number): Float32Array {
  const wavetable = new Float32Array(WAVETABLE_LENGTH + 1);
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    const amplitude = harmonic ** -HARMONIC_ROLLOFF_EXPONENT;
    // Schroeder phases lower the crest factor, so the tone is louder at the same peak.
    const phase = (Math.PI * harmonic * (harmonic - 1)) / harmonicCount;
    const phaseStep = (2 * Math.PI * harmonic) / WAVETABLE_LENGTH;
    for (let index = 0; index <= WAVETABLE_LENGTH; index++) {
      wavetable[index] += amplitude * Math.sin(phase + index * phaseStep);
    }
  }
  const peak = Math.max(...wavetable.map(Math.abs));
  return wavetable.map((sample) => sample / peak);
}

/** A short decaying tone at `hz`. A wavetable keeps the rendering fast in an interpreter. */
export function renderReferenceTone(hz: number, sampleRateHz: number): Float32Array<ArrayBuffer> {
  const wavetable = createWavetable(
    Math.min(MAX_HARMONIC_COUNT, Math.ceil(HIGHEST_HARMONIC_HZ / hz)),
  );
  const sampleCount = Math.round(DURATION_SEC * sampleRateHz);
  const attackSampleCount = ATTACK_SEC * sampleRateHz;
  const positionStep = (hz * WAVETABLE_LENGTH) / sampleRateHz;
  const samples = new Float32Array(sampleCount);

  for (let index = 0; index < sampleCount; index++) {
    const position = (index * positionStep) % WAVETABLE_LENGTH;
    const tableIndex = Math.floor(position);
    const lowerSample = wavetable[tableIndex];
    const sample =
      lowerSample + (position - tableIndex) * (wavetable[tableIndex + 1] - lowerSample);
    const attackGain = index < attackSampleCount ? index / attackSampleCount : 1;
    const progress = index / sampleCount;
    samples[index] = PEAK_AMPLITUDE * attackGain * (1 - progress * progress) * sample;
  }
  return samples;
}
