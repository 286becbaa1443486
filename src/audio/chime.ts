import type { Services } from '@/services';
import type { AudioCoordinator } from './audioCoordinator';
import { playOneShotSound } from './oneShotSound';

const DURATION_SEC = 2.6;
const STRIKE_INTERVAL_SEC = 0.2;
/** A rising triad (G5, C6, E6), in the range in which a phone's speaker is loudest. */
const STRIKE_FREQUENCIES_HZ = [783.99, 1046.5, 1318.51];
/** `decaySec` is the time constant of the exponential decay. */
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 0.36, decaySec: 0.32 },
  { frequencyRatio: 3, amplitude: 0.1, decaySec: 0.12 },
];

export function renderChimeSamples(sampleRateHz: number): Float32Array<ArrayBuffer> {
  const samples = new Float32Array(Math.round(DURATION_SEC * sampleRateHz));

  STRIKE_FREQUENCIES_HZ.forEach((frequencyHz, strikeIndex) => {
    const startIndex = Math.round(strikeIndex * STRIKE_INTERVAL_SEC * sampleRateHz);
    for (const { frequencyRatio, amplitude, decaySec } of PARTIALS) {
      // A two-pole resonator gives a decaying sine without a call to Math.sin for each sample,
      // which matters because the metronome is scheduled on the same thread.
      const phaseStep = (2 * Math.PI * frequencyHz * frequencyRatio) / sampleRateHz;
      const poleRadius = Math.exp(-1 / (decaySec * sampleRateHz));
      const feedback = 2 * poleRadius * Math.cos(phaseStep);
      const damping = poleRadius ** 2;
      let previousSample = 0;
      let sample = amplitude * Math.sin(phaseStep);
      for (let index = startIndex + 1; index < samples.length; index++) {
        samples[index] += sample;
        const nextSample = feedback * sample - damping * previousSample;
        previousSample = sample;
        sample = nextSample;
      }
    }
  });
  return samples;
}

/** Chimes and vibrates. During a recording both are deferred, so that neither is in the clip. */
export function playChime(audio: AudioCoordinator, services: Services): Promise<void> {
  let hasVibrated = false;

  function vibrateOnce() {
    if (!hasVibrated) services.haptics.vibrateAlert();
    hasVibrated = true;
  }

  return playOneShotSound(audio, services, {
    activity: 'chime',
    renderSamples: renderChimeSamples,
    onStart: vibrateOnce,
    // If the sound cannot start, as during a call, the vibration is the only alert.
    onEnd: vibrateOnce,
  });
}
