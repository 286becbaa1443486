import { consumeFailure, IS_IOS, phone } from './phone';

const RENDER_INTERVAL_MS = 5;

const createNode = () => ({ connect() {}, disconnect() {} });
const createParam = () => ({ value: 0, setValueAtTime() {}, linearRampToValueAtTime() {} });

class SourceNode {
  buffer: { duration: number } | null = null;
  loop = false;
  onLoopEnded: (() => void) | null = null;
  private isConnected = false;
  private positionMs = 0;

  constructor(private readonly loops: Set<SourceNode>) {}

  connect() {
    this.isConnected = true;
  }

  disconnect() {
    this.isConnected = false;
  }

  start(timeSec = 0) {
    if (this.loop) this.loops.add(this);
    else phone.soundStartTimesSec.push(timeSec);
    phone.runningLoopCount = this.loops.size;
  }

  stop() {
    this.loops.delete(this);
    phone.runningLoopCount = this.loops.size;
  }

  renderLoop() {
    if (!this.isConnected || !this.buffer) return;
    this.positionMs += RENDER_INTERVAL_MS;
    if (this.positionMs < this.buffer.duration * 1000) return;
    this.positionMs = 0;
    this.onLoopEnded?.();
  }
}

/** react-native-audio-api's context. Its clock and its loops advance only while it renders. */
export class AudioContext {
  readonly sampleRate: number;
  readonly destination = createNode();
  private readonly loops = new Set<SourceNode>();
  private renderedMs = 0;
  private isResumed = false;
  private isStreamDisconnected = false;

  constructor({ sampleRate }: { sampleRate: number }) {
    this.sampleRate = sampleRate;
    setInterval(() => {
      if (this.state !== 'running') return;
      this.renderedMs += RENDER_INTERVAL_MS;
      [...this.loops].forEach((loop) => loop.renderLoop());
    }, RENDER_INTERVAL_MS);
  }

  get state() {
    return this.isResumed && phone.isOutputRendering ? 'running' : 'suspended';
  }

  get currentTime() {
    return this.renderedMs / 1000;
  }

  async resume() {
    this.isStreamDisconnected ||= consumeFailure('outputStream.start');
    if (this.isStreamDisconnected || (IS_IOS && phone.isInCall)) {
      throw new Error('Failed to resume audio context.');
    }
    this.isResumed = true;
    phone.isOutputRendering = true;
  }

  async suspend() {
    // The library skips a context whose driver has stopped.
    if (this.state !== 'running') return;
    this.isResumed = false;
    phone.isOutputRendering = false;
  }

  async close() {
    this.isResumed = false;
  }

  createBuffer(_channelCount: number, sampleCount: number) {
    // Buffers are not resampled.
    return { duration: sampleCount / this.sampleRate, copyToChannel() {} };
  }

  createBufferSource() {
    this.assertResumed();
    return new SourceNode(this.loops);
  }

  createOscillator() {
    return Object.assign(this.createBufferSource(), { type: 'sine', frequency: createParam() });
  }

  createGain() {
    this.assertResumed();
    return { ...createNode(), gain: createParam() };
  }

  // On a phone these nodes fill a queue that only rendering drains, until JavaScript hangs.
  private assertResumed() {
    if (!this.isResumed) throw new Error('A node was created on a suspended context.');
  }
}
