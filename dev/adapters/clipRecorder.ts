import type { ClipRecorder, RecordingOptions } from '@/services/clipRecorder';
import { type AudioInput, openAudioInput } from './audioInput';
import { getCacheUri, writeFile } from './fileStore';

// Longer than the interval between two level readings, so that no peak is missed.
const ANALYSER_SAMPLE_COUNT = 4096;

function readPeakDbfs(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

/** Records Opus at the requested bit rate, because not every browser can encode AAC. */
export const browserClipRecorder: ClipRecorder = {
  async prepare({ sampleRateHz, bitsPerSecond, maxDurationSec, onAutoStop }: RecordingOptions) {
    const uri = getCacheUri(`${crypto.randomUUID()}.webm`);
    const context = new AudioContext({ sampleRate: sampleRateHz });
    const analyser = new AnalyserNode(context, { fftSize: ANALYSER_SAMPLE_COUNT });
    const destination = new MediaStreamAudioDestinationNode(context, { channelCount: 1 });
    const recorder = new MediaRecorder(destination.stream, { audioBitsPerSecond: bitsPerSecond });
    const recordedData = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.onerror = () => onAutoStop('error');

    let input: AudioInput | undefined;
    let startTimeSec: number | undefined;
    let limitTimeoutId: ReturnType<typeof setTimeout> | undefined;

    function getDurationMs(): number {
      if (startTimeSec === undefined) return 0;
      return Math.round(1000 * Math.min(context.currentTime - startTimeSec, maxDurationSec));
    }

    /** Checks again after the timeout, because the audio clock can run behind the timers. */
    function enforceLimit(): void {
      const remainingMs = maxDurationSec * 1000 - getDurationMs();
      if (remainingMs > 0) limitTimeoutId = setTimeout(enforceLimit, remainingMs);
      else onAutoStop('limit');
    }

    return {
      async start() {
        input = await openAudioInput(context);
        input.node.connect(analyser).connect(destination);
        await context.resume();
        // As on a phone, closing the app during a take leaves an unplayable file.
        await writeFile(uri, new Blob());
        recorder.start();
        startTimeSec = context.currentTime;
        enforceLimit();
      },

      getStatus: () => ({ durationMs: getDurationMs(), peakDbfs: readPeakDbfs(analyser) }),

      async stop() {
        const durationMs = getDurationMs();
        clearTimeout(limitTimeoutId);
        recorder.stop();
        input?.close();
        void context.close();
        if (startTimeSec === undefined) return null;
        await writeFile(uri, await recordedData);
        return { uri, durationMs };
      },
    };
  },
};
