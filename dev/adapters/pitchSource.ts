import { FRAME_SAMPLE_COUNT, TUNER_SAMPLE_RATE_HZ } from '@/constants/audio';
import type { PitchSource } from '@/services/pitchSource';
import { openAudioInput } from './audioInput';

const PROCESSOR_NAME = 'frame-collector';
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  frame = new Float32Array(${FRAME_SAMPLE_COUNT});
  sampleCount = 0;

  process([[block]]) {
    if (!block) return true;
    this.frame.set(block, this.sampleCount);
    this.sampleCount = (this.sampleCount + block.length) % this.frame.length;
    if (this.sampleCount === 0) this.port.postMessage(this.frame);
    return true;
  }
});`;

export function createBrowserPitchSource(): PitchSource {
  const processorUrl = URL.createObjectURL(
    new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }),
  );
  const cleanupTasks: (() => unknown)[] = [];

  return {
    async start(onFrame) {
      const context = new AudioContext({ sampleRate: TUNER_SAMPLE_RATE_HZ });
      cleanupTasks.push(() => context.close());
      const [input] = await Promise.all([
        openAudioInput(context),
        context.audioWorklet.addModule(processorUrl),
      ]);
      const collector = new AudioWorkletNode(context, PROCESSOR_NAME, {
        numberOfOutputs: 0,
        channelCount: 1,
        channelCountMode: 'explicit',
      });
      collector.port.onmessage = ({ data: samples }: MessageEvent<Float32Array>) =>
        onFrame({ samples, sampleRateHz: context.sampleRate });
      input.node.connect(collector);
      cleanupTasks.push(input.close, () => (collector.port.onmessage = null));
      // The autoplay policy starts a context suspended, and allows it to resume during capture.
      void context.resume();
    },

    async stop() {
      cleanupTasks.splice(0).forEach((cleanUp) => cleanUp());
    },
  };
}
