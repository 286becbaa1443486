import { randomUUID } from 'node:crypto';
import {
  consumeFailure,
  IS_IOS,
  phone,
  RECORDER_CACHE_URI,
  setNativeTimeout,
  writeAudioFile,
} from './phone';
import { SharedObject } from './sharedObject';

type PlatformOptions = Partial<Record<'android' | 'ios' | 'web', object>>;

export class AudioRecorder extends SharedObject {
  uri = '';
  isRecording = false;
  private state: 'idle' | 'prepared' | 'recording' | 'paused' = 'idle';
  private startedAtMs = 0;
  private durationBeforePauseMs = 0;

  constructor(options: object) {
    super();
    phone.encoderOptions.push(options);
    this.observePhone('lifecycle.background', () => this.pause());
    this.observePhone('session.interrupted', () => this.pause());
    this.observePhone('lifecycle.active', () => {
      if (this.state === 'paused' || (IS_IOS && this.state === 'prepared')) this.record({});
    });
    this.observePhone('recorder.error', () => {
      if (IS_IOS) this.resetState();
      this.emitFinish({ hasError: true, error: 'Encoder error', url: null });
    });
    // These two occur only on iOS, which reports neither as an error.
    this.observePhone('recorder.earlyFinish', () => this.closeFile());
    this.observePhone('recorder.mediaServicesReset', () => {
      this.openFile();
      this.emitFinish({ url: null, mediaServicesDidReset: true });
    });
  }

  async prepareToRecordAsync({ android, ios, web, ...commonOptions }: PlatformOptions) {
    if (consumeFailure('recorder.prepare')) throw new Error('Failed to prepare recorder');
    phone.encoderOptions.push({ ...commonOptions, ...(IS_IOS ? ios : android) });
    if (IS_IOS) {
      phone.session.options = { iosCategory: 'playAndRecord', iosOptions: ['allowBluetoothHFP'] };
    }
    this.openFile();
  }

  record({ forDuration }: { forDuration?: number }) {
    const hasFailed = consumeFailure('recorder.record');
    if (hasFailed && !IS_IOS) throw new Error('start failed');
    this.state = 'recording';
    this.isRecording = !hasFailed;
    this.startedAtMs = performance.now();
    if (forDuration === undefined || hasFailed) return;
    setNativeTimeout(() => {
      if (this.state !== 'idle' && !this.isReleased) this.closeFile();
    }, forDuration * 1000);
  }

  getStatus() {
    this.assertNotReleased();
    return {
      canRecord: this.state !== 'idle',
      isRecording: this.state === 'recording',
      durationMillis: this.durationMs,
      metering: IS_IOS || this.isRecording ? phone.meteringDbfs : undefined,
    };
  }

  async stop() {
    this.assertNotReleased();
    if (this.state === 'recording' || this.state === 'paused') this.closeFile();
    // Android reports success for a recorder that has already stopped, even after a failure.
    else if (!IS_IOS) this.emitFinish({ url: this.uri });
  }

  private get durationMs() {
    const runningMs = this.state === 'recording' ? performance.now() - this.startedAtMs : 0;
    return this.durationBeforePauseMs + runningMs;
  }

  private pause() {
    if (!this.isRecording) return;
    this.durationBeforePauseMs = this.durationMs;
    this.state = 'paused';
    this.isRecording = false;
  }

  private resetState() {
    this.state = 'idle';
    this.isRecording = false;
    this.durationBeforePauseMs = 0;
  }

  private openFile() {
    this.resetState();
    this.state = 'prepared';
    this.uri = `${RECORDER_CACHE_URI}recording-${randomUUID()}.m4a`;
    writeAudioFile(this.uri, null);
  }

  private closeFile() {
    if (consumeFailure('recorder.stop')) {
      this.emitFinish({ hasError: true, error: 'stop failed', url: null });
    } else {
      writeAudioFile(this.uri, this.durationMs);
      this.emitFinish({ url: this.uri });
    }
    this.resetState();
  }

  private emitFinish(fields: object) {
    const defaults = { isFinished: true, hasError: false, error: null };
    this.emitEvent('recordingStatusUpdate', { ...defaults, ...fields });
  }
}
