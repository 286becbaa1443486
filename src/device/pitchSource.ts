import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { AudioRecorder } from 'react-native-audio-api';
import { FRAME_SAMPLE_COUNT, TUNER_SAMPLE_RATE_HZ } from '@/constants/audio';
import type { AudioFrame, PitchSource } from '@/services/pitchSource';
import type { Unsubscribe } from '@/services/subscription';
import { logError, withErrorLogging } from './errorLog';
import { pollInputDevices } from './inputDevices';

// Both platforms resample the input to this format.
const FRAME_FORMAT = {
  sampleRate: TUNER_SAMPLE_RATE_HZ,
  bufferLength: FRAME_SAMPLE_COUNT,
  channelCount: 1,
};

interface StreamListener {
  onFrame(frame: AudioFrame): void;
  onRestartRequired(): void;
}

export function createPitchSource(): PitchSource {
  // One recorder is held for the process, because garbage collection would stop it.
  const recorder = new AudioRecorder();
  // The native start and stop run on a thread pool, where overlapping calls can be reordered.
  const mutex = new Mutex();
  let listener: StreamListener | null = null;
  let stopPolling: Unsubscribe | null = null;

  async function openStream(): Promise<void> {
    recorder.onError(
      withErrorLogging(({ message }) => {
        logError(new Error(`The input stream failed: ${message}`));
        listener?.onRestartRequired();
      }),
    );
    const callbackResult = recorder.onAudioReady(
      FRAME_FORMAT,
      withErrorLogging(({ buffer }) => {
        const samples = buffer.getChannelData(0);
        // A stop flushes a short frame, which can arrive after the next start.
        if (samples.length !== FRAME_SAMPLE_COUNT) return;
        listener?.onFrame({ samples, sampleRateHz: buffer.sampleRate });
      }),
    );
    if (callbackResult.status === 'error') throw new Error(callbackResult.message);

    const startResult = await recorder.start();
    if (startResult.status === 'error') throw new Error(startResult.message);

    // After a device change Android reopens the stream with its old resampler, which shifts pitch.
    if (Platform.OS === 'android') {
      stopPolling = pollInputDevices(() => listener?.onRestartRequired());
    }
  }

  async function closeStream(): Promise<void> {
    stopPolling?.();
    stopPolling = null;
    // Without file output, the only error status is that the recorder has already stopped.
    await recorder.stop();
    recorder.clearOnAudioReady();
    recorder.clearOnError();
  }

  return {
    start(onFrame, onRestartRequired) {
      listener = { onFrame, onRestartRequired };
      return mutex.runExclusive(openStream);
    },

    stop() {
      listener = null;
      return mutex.runExclusive(closeStream);
    },
  };
}
