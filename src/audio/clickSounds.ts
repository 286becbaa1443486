import type { ClickSound } from '@/lib/metronome/config';

export type ClickLevel = 'accented' | 'plain' | 'subdivision';

/** A sum of exponentially decaying sine waves. */
interface Timbre {
  /** At most 45 ms: the tuner ignores sounds this short, and the fastest clicks are 50 ms apart. */
  durationSec: number;
  attackSec: number;
  partials: { hz: number; amplitude: number; decaySec: number }[];
}

// The partials lie above 800 Hz, because a phone's speaker is weak below that.
const TIMBRES: Record<ClickSound, Timbre> = {
  // Dense, inharmonic and strongly damped, like the escapement of a mechanical metronome.
  click: {
    durationSec: 0.025,
    attackSec: 0.0002,
    partials: [
      { hz: 1370, amplitude: 0.6, decaySec: 0.004 },
      { hz: 2100, amplitude: 1, decaySec: 0.005 },
      { hz: 2710, amplitude: 0.7, decaySec: 0.004 },
      { hz: 3590, amplitude: 0.5, decaySec: 0.003 },
      { hz: 5230, amplitude: 0.35, decaySec: 0.0015 },
    ],
  },
  // The cavity resonance of a wood block, with its shorter plate modes.
  wood: {
    durationSec: 0.042,
    attackSec: 0.0004,
    partials: [
      { hz: 840, amplitude: 1, decaySec: 0.01 },
      { hz: 1330, amplitude: 0.45, decaySec: 0.007 },
      { hz: 2290, amplitude: 0.3, decaySec: 0.003 },
    ],
  },
  beep: {
    durationSec: 0.04,
    attackSec: 0.002,
    partials: [{ hz: 1175, amplitude: 0.4, decaySec: 0.08 }],
  },
};

interface Emphasis {
  peak: number;
  pitchRatio: number;
  durationRatio: number;
}

const EMPHASES: Record<ClickLevel, Emphasis> = {
  accented: { peak: 1, pitchRatio: 4 / 3, durationRatio: 1 },
  plain: { peak: 0.7, pitchRatio: 1, durationRatio: 1 },
  // At full length, fast subdivisions would merge into a tone.
  subdivision: { peak: 0.35, pitchRatio: 1, durationRatio: 0.55 },
};

const RELEASE_SEC = 0.01;
/** Soft saturation raises the loudness that a given peak allows. */
const SATURATION_DRIVE = 1.2;

function sumPartials({ partials }: Timbre, pitchRatio: number, timeSec: number): number {
  let sum = 0;
  for (const { hz, amplitude, decaySec } of partials) {
    const phase = 2 * Math.PI * hz * pitchRatio * timeSec;
    sum += amplitude * Math.exp(-timeSec / decaySec) * Math.sin(phase);
  }
  return sum;
}

export function renderClick(
  sound: ClickSound,
  level: ClickLevel,
  sampleRateHz: number,
): Float32Array<ArrayBuffer> {
  const timbre = TIMBRES[sound];
  const { peak, pitchRatio, durationRatio } = EMPHASES[level];
  const durationSec = timbre.durationSec * durationRatio;

  const samples = new Float32Array(Math.round(durationSec * sampleRateHz)).map((_, index) => {
    const timeSec = index / sampleRateHz;
    const envelope = Math.min(1, timeSec / timbre.attackSec, (durationSec - timeSec) / RELEASE_SEC);
    return envelope * Math.tanh(SATURATION_DRIVE * sumPartials(timbre, pitchRatio, timeSec));
  });
  const renderedPeak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / renderedPeak);
}
