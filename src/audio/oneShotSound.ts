import type { Services } from '@/services';
import type { EndReason } from './audioClient';
import type { AudioCoordinator } from './audioCoordinator';
import { createMonoBuffer, scheduleBuffer } from './buffers';

const START_DELAY_SEC = 0.02;
const FADE_OUT_SEC = 0.02;
// Output latency and room reverberation keep a sound audible after its last sample.
const TAIL_SEC = 0.25;
// Leaves headroom for the clicks, because the phone rescales any block whose sum exceeds 1.
const GAIN_WITH_METRONOME = 0.5;

interface OneShotSound {
  activity: 'referenceTone' | 'chime';
  renderSamples(sampleRateHz: number): Float32Array<ArrayBuffer>;
  onStart?(): void;
  onEnd?(reason: EndReason): void;
}

/** Plays a rendered sound once, and releases its activity after the last sample. */
export function playOneShotSound(
  audio: AudioCoordinator,
  { audioOutput: { context }, ticker }: Services,
  { activity, renderSamples, onStart, onEnd }: OneShotSound,
): Promise<void> {
  let stopPlayback: (() => void) | undefined;

  return audio.requestActivity(activity, {
    start() {
      const buffer = createMonoBuffer(context, renderSamples(context.sampleRate));
      const gain = audio.getState().runningActivities.includes('metronome')
        ? GAIN_WITH_METRONOME
        : 1;
      const envelope = context.createGain();
      envelope.gain.value = gain;
      envelope.connect(context.destination);
      const startTimeSec = context.currentTime + START_DELAY_SEC;
      const source = scheduleBuffer(context, buffer, envelope, startTimeSec);
      const endTimeSec = startTimeSec + buffer.duration + TAIL_SEC;
      const unsubscribe = ticker.subscribe(() => {
        if (context.currentTime >= endTimeSec) void audio.releaseActivity(activity);
      });

      stopPlayback = () => {
        unsubscribe();
        const fadeStartSec = context.currentTime + START_DELAY_SEC;
        envelope.gain.setValueAtTime(gain, fadeStartSec);
        envelope.gain.linearRampToValueAtTime(0, fadeStartSec + FADE_OUT_SEC);
        source.stop(fadeStartSec + FADE_OUT_SEC);
      };
      onStart?.();
    },
    stop: () => stopPlayback?.(),
    onEnd,
  });
}
