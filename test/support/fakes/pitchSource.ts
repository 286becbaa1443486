import { FRAME_SAMPLE_COUNT, TUNER_SAMPLE_RATE_HZ } from '@/constants/audio';
import type { AudioFrame } from '@/services/pitchSource';
import type { FakeProcess } from './process';

const FRAME_INTERVAL_MS = Math.round((1000 * FRAME_SAMPLE_COUNT) / TUNER_SAMPLE_RATE_HZ);
const AMPLITUDE = 0.1;

/** A microphone that emits a sine at `hz`, or silence, in real time while it is open. */
export function createFakePitchSource(process: FakeProcess) {
  const { PI, sin } = Math;
  let intervalId: ReturnType<typeof setInterval> | undefined;
  let phase = 0;

  function renderFrame(hz: number | null): Float32Array {
    const samples = new Float32Array(FRAME_SAMPLE_COUNT);
    if (hz === null) return samples;
    const phaseStep = (2 * PI * hz) / TUNER_SAMPLE_RATE_HZ;
    return samples.map(() => AMPLITUDE * sin((phase += phaseStep)));
  }

  const source = {
    hz: null as number | null,
    isOpen: false,
    /** When true, the open microphone delivers no frames. */
    isStalled: false,
    requireRestart() {},
    start: (onFrame: (frame: AudioFrame) => void, onRestartRequired: () => void) =>
      process.runOperation('pitchSource.start', () => {
        if (source.isOpen) throw new Error('The pitch source is already open.');
        source.isOpen = true;
        source.requireRestart = onRestartRequired;
        intervalId = setInterval(() => {
          if (source.isStalled) return;
          onFrame({ samples: renderFrame(source.hz), sampleRateHz: TUNER_SAMPLE_RATE_HZ });
        }, FRAME_INTERVAL_MS);
      }),
    stop: () =>
      process.runOperation('pitchSource.stop', () => {
        source.isOpen = false;
        source.requireRestart = () => {};
        clearInterval(intervalId);
      }),
  };
  return source;
}
