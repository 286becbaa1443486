// A double of react-native-audio-api.
import type { SessionOptions } from 'react-native-audio-api';
import { IS_IOS, phone, subscribeToPhone, waitForNativeThread } from './phone';

export { AudioContext } from './audioContext';

export const AudioManager = {
  setAudioSessionOptions(options: SessionOptions) {
    if (IS_IOS) phone.session.options = options;
  },
  async setAudioSessionActivity(isActive: boolean) {
    if (!IS_IOS) return;
    if (isActive && phone.isInCall) throw new Error('Failed to set audio session active state');
    phone.session.isActive = isActive;
  },
  observeAudioInterruptions(focus: string | boolean) {
    phone.focus = focus === true && !IS_IOS ? 'gain' : focus;
  },
  addSystemEventListener: subscribeToPhone,
  getDevicesInfo: async () => ({ availableInputs: phone.inputDeviceIds.map((id) => ({ id })) }),
};

export const PlaybackNotificationManager = {
  async show({ title }: { title: string }) {
    phone.notification = { ...phone.notification, title };
    await waitForNativeThread();
  },
  // This also shows a hidden notification.
  async enableControl(control: string, isEnabled: boolean) {
    const hasPauseControl = control === 'pause' && isEnabled;
    phone.notification = { ...phone.notification, hasPauseControl };
  },
  async hide() {
    phone.notification = null;
  },
  addEventListener: subscribeToPhone,
};

interface FrameFormat {
  sampleRate: number;
  bufferLength: number;
}

/** Failures resolve with an error status, and a stop can overtake an earlier start. */
export class AudioRecorder {
  private format: FrameFormat = { sampleRate: 0, bufferLength: 0 };
  private onFrame: ((event: object) => void) | null = null;
  private errorSubscription?: { remove(): void };
  private frameTimerId?: ReturnType<typeof setInterval>;
  private sampleIndex = 0;

  onAudioReady(format: FrameFormat, callback: (event: object) => void) {
    this.format = format;
    this.onFrame = callback;
    return { status: 'success' };
  }

  clearOnAudioReady() {
    this.onFrame = null;
  }

  onError(callback: (event: { message: string }) => void) {
    this.clearOnError();
    this.errorSubscription = subscribeToPhone('inputStream.error', callback);
  }

  clearOnError() {
    this.errorSubscription?.remove();
  }

  async start() {
    await waitForNativeThread(20);
    if (phone.isInputStreamOpen || phone.permission.status !== 'granted') {
      return { status: 'error', message: 'Failed to start stream' };
    }
    phone.isInputStreamOpen = true;
    const { sampleRate, bufferLength } = this.format;
    const frameDurationMs = (1000 * bufferLength) / sampleRate;
    this.frameTimerId = setInterval(() => this.emitFrame(bufferLength), frameDurationMs);
    return { status: 'success' };
  }

  async stop() {
    await waitForNativeThread(5);
    if (!phone.isInputStreamOpen) return { status: 'error', message: 'Not in recording state.' };
    phone.isInputStreamOpen = false;
    clearInterval(this.frameTimerId);
    // One frame was still queued, and stopping flushes a short one.
    this.emitFrame(this.format.bufferLength);
    this.emitFrame(100);
    return { status: 'success' };
  }

  private emitFrame(sampleCount: number) {
    const { sampleRate } = this.format;
    const phaseStep = (2 * Math.PI * phone.inputFrequencyHz) / sampleRate;
    const samples = new Float32Array(sampleCount).map(
      () => 0.3 * Math.sin(phaseStep * this.sampleIndex++),
    );
    this.onFrame?.({ buffer: { sampleRate, getChannelData: () => samples } });
  }
}
