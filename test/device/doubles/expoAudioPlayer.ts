import { consumeFailure, IS_IOS, phone, setNativeTimeout } from './phone';
import { SharedObject } from './sharedObject';

export interface PlayerOptions {
  keepAudioSessionActive?: boolean;
  updateInterval?: number;
}

export class AudioPlayer extends SharedObject {
  loop = false;
  duration = 0;
  private positionMs = 0;
  private isLoaded = false;
  private isPlaying = false;
  private resumesInForeground = false;

  constructor(
    uri: string,
    private readonly options: PlayerOptions,
  ) {
    super();
    const { updateInterval = 500 } = options;
    setInterval(() => this.advancePosition(updateInterval), updateInterval);
    if (!consumeFailure('player.load')) setNativeTimeout(() => this.loadFile(uri), 10);
    this.observePhone('lifecycle.background', () => this.pauseUntilForeground());
    this.observePhone('routeChange', () => this.pauseUntilForeground());
    this.observePhone('lifecycle.active', () => {
      this.isPlaying ||= this.resumesInForeground;
    });
  }

  get currentTime() {
    this.assertNotReleased();
    return this.positionMs / 1000;
  }

  get currentStatus() {
    const { isLoaded, isPlaying: playing } = this;
    return { isLoaded, playing, currentTime: this.positionMs / 1000, error: null };
  }

  play() {
    this.assertNotReleased();
    this.isPlaying = true;
    const takesFocus = !IS_IOS && phone.audioModes.at(-1)?.interruptionMode !== 'mixWithOthers';
    if (takesFocus && phone.focus) phone.events.emit('interruption', { type: 'began' });
  }

  pause() {
    this.assertNotReleased();
    this.isPlaying = false;
    if (!this.options.keepAudioSessionActive) phone.session.isActive = false;
  }

  async seekTo(positionSec: number, toleranceBeforeMs?: number, toleranceAfterMs?: number) {
    this.assertNotReleased();
    const isExact = !IS_IOS || (toleranceBeforeMs === 0 && toleranceAfterMs === 0);
    this.positionMs = 1000 * (isExact ? positionSec : Math.floor(positionSec));
    this.emitStatus();
  }

  remove() {
    this.assertNotReleased();
  }

  private pauseUntilForeground() {
    this.resumesInForeground = this.isPlaying;
    this.isPlaying = false;
  }

  private loadFile(uri: string) {
    const durationMs = phone.files.get(uri)?.durationMs ?? null;
    if (consumeFailure('player.decoder')) {
      this.emitStatus({ error: 'MediaCodecAudioRenderer error' });
    } else if (durationMs === null) {
      this.emitStatus({ error: IS_IOS ? 'Cannot Open' : 'Source error' });
    } else {
      this.duration = durationMs / 1000;
      this.isLoaded = true;
      this.emitStatus();
    }
  }

  private advancePosition(elapsedMs: number) {
    if (!this.isPlaying || this.isReleased) return;
    const durationMs = this.duration * 1000;
    const positionMs = this.positionMs + elapsedMs;
    this.positionMs = this.loop ? positionMs % durationMs : Math.min(positionMs, durationMs);
    this.isPlaying = this.positionMs < durationMs;
    this.emitStatus({ didJustFinish: !this.isPlaying });
  }

  private emitStatus(fields: object = {}) {
    this.emitEvent('playbackStatusUpdate', { ...this.currentStatus, ...fields });
  }
}
