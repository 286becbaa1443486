import { expect, type Page } from '@playwright/test';
import { type AudioSignal, findSounds } from '@test/support/soundAnalysis';

declare global {
  interface Window {
    outputCapture: {
      readSignal(): AudioSignal;
      /** The time, on the `performance.now()` clock, at which the device plays `audioTimeSec`. */
      getPlaybackTimeMs(audioTimeSec: number): number;
    };
  }
}

// Chromium leaves `currentFrame` stale while the main thread edits the graph, so frames are counted.
const PROCESSOR_SOURCE = `
  registerProcessor('output-capture', class extends AudioWorkletProcessor {
    nextFrame = 0;

    process([[samples]]) {
      const startFrame = Math.max(currentFrame, this.nextFrame);
      this.nextFrame = startFrame + 128;
      if (samples?.some((sample) => sample !== 0)) this.port.postMessage({ startFrame, samples });
      return true;
    }
  });
`;

/** Runs in the page, so it cannot refer to anything else in this module. */
function interceptAudioOutput(processorSource: string): void {
  const processorUrl = URL.createObjectURL(
    new Blob([processorSource], { type: 'text/javascript' }),
  );
  const blocks: { startFrame: number; samples: Float32Array }[] = [];
  let outputContext: AudioContext;
  let captureBus: GainNode;

  async function connectProcessor() {
    await outputContext.audioWorklet.addModule(processorUrl);
    const processor = new AudioWorkletNode(outputContext, 'output-capture', { numberOfOutputs: 0 });
    processor.port.onmessage = ({ data }) => blocks.push(data);
    captureBus.connect(processor);
  }

  window.AudioContext = class extends AudioContext {
    constructor(options?: AudioContextOptions) {
      super(options);
      // The app creates its output context at launch. Later contexts read the microphone.
      if (outputContext) return;
      outputContext = this;
      captureBus = this.createGain();
      void connectProcessor();
    }
  };

  AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
    apply(connect, node, args) {
      if (args[0] === outputContext.destination) Reflect.apply(connect, node, [captureBus]);
      return Reflect.apply(connect, node, args);
    },
  });

  window.outputCapture = {
    readSignal() {
      const { currentTime, sampleRate } = outputContext;
      const samples = new Float32Array(Math.round(currentTime * sampleRate));
      blocks
        .filter((block) => block.startFrame + block.samples.length <= samples.length)
        .forEach((block) => samples.set(block.samples, block.startFrame));
      return { samples, sampleRateHz: sampleRate };
    },
    getPlaybackTimeMs(audioTimeSec) {
      const { contextTime = NaN, performanceTime = NaN } = outputContext.getOutputTimestamp();
      return performanceTime + (audioTimeSec - contextTime) * 1000;
    },
  };
}

/**
 * Records what the app's audio context sends to the speaker. Pass it to `launchApp` as
 * `preparePage`. Clip playback does not use that context, so it is not recorded.
 */
export async function installOutputCapture(page: Page): Promise<void> {
  await page.addInitScript(interceptAudioOutput, PROCESSOR_SOURCE);
}

/** The output since the page loaded, on the audio clock, which omits suspended periods. */
export function readOutput(page: Page): Promise<AudioSignal> {
  return page.evaluate(() => window.outputCapture.readSignal());
}

/** Resolves with the output when it extends at least `durationSec` past its first sound's start. */
export async function waitForOutput(page: Page, durationSec: number): Promise<AudioSignal> {
  async function getCapturedDurationSec() {
    const signal = await readOutput(page);
    const [firstSound] = findSounds(signal);
    return firstSound ? signal.samples.length / signal.sampleRateHz - firstSound.startSec : 0;
  }

  await expect
    .poll(getCapturedDurationSec, { timeout: durationSec * 1000 + 30_000 })
    .toBeGreaterThan(durationSec);
  return readOutput(page);
}
