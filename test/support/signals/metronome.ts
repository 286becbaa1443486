import {
  convertDbToGain,
  DEFAULT_SAMPLE_RATE_HZ,
  generateSilence,
  type SignalOptions,
} from './signal';

export const METRONOME_SOUNDS = ['click', 'woodBlock', 'beep'] as const;
export type MetronomeSound = (typeof METRONOME_SOUNDS)[number];

export type MetronomeOptions = SignalOptions & {
  sound: MetronomeSound;
  hz: number;
  bpm: number;
  peakDbfs: number;
};

const BEAT_SOUND_SEC = 0.05;
const BEEP_RAMP_SEC = 0.002;

const ENVELOPES: Record<MetronomeSound, (timeSec: number) => number> = {
  click: (timeSec) => Math.exp(-timeSec / 0.004),
  woodBlock: (timeSec) => Math.exp(-timeSec / 0.012),
  beep: (timeSec) => Math.min(BEEP_RAMP_SEC, timeSec, BEAT_SOUND_SEC - timeSec) / BEEP_RAMP_SEC,
};

/** Generates a metronome track in which every beat sounds for 50 ms. */
export function generateMetronome({
  sound,
  hz,
  bpm,
  peakDbfs,
  durationSec,
  sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
}: MetronomeOptions): Float32Array {
  const peak = convertDbToGain(peakDbfs);
  const beat = generateSilence({ durationSec: BEAT_SOUND_SEC, sampleRateHz }).map((_, index) => {
    const timeSec = index / sampleRateHz;
    return peak * ENVELOPES[sound](timeSec) * Math.sin(2 * Math.PI * hz * timeSec);
  });
  const track = generateSilence({ durationSec, sampleRateHz });
  const beatInterval = Math.round((60 * sampleRateHz) / bpm);
  for (let offset = 0; offset + beat.length <= track.length; offset += beatInterval) {
    track.set(beat, offset);
  }
  return track;
}
