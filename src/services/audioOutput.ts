// The subset of the Web Audio API that react-native-audio-api and browsers both implement.

export interface OutputParam {
  value: number;
  setValueAtTime(value: number, timeSec: number): unknown;
  linearRampToValueAtTime(value: number, timeSec: number): unknown;
}

export interface OutputNode {
  connect(destination: OutputNode): unknown;
  disconnect(): void;
}

export interface OutputGain extends OutputNode {
  readonly gain: OutputParam;
}

export interface OutputSource extends OutputNode {
  start(timeSec?: number): void;
  stop(timeSec?: number): void;
}

export interface OutputBuffer {
  readonly duration: number;
  copyToChannel(samples: Float32Array<ArrayBuffer>, channelIndex: number): void;
}

export interface OutputBufferSource extends OutputSource {
  buffer: OutputBuffer | null;
}

export interface OutputOscillator extends OutputSource {
  type: string;
  readonly frequency: OutputParam;
}

export interface OutputContext {
  /** The audio clock, in seconds. It does not advance while the output is suspended. */
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: OutputNode;
  createGain(): OutputGain;
  createOscillator(): OutputOscillator;
  createBufferSource(): OutputBufferSource;
  createBuffer(channelCount: number, sampleCount: number, sampleRateHz: number): OutputBuffer;
}

/** The app's one audio context. Only the audio coordinator resumes and suspends it. */
export interface AudioOutput {
  readonly context: OutputContext;
  resume(): Promise<void>;
  /** Renders at least `OUTPUT_DRAIN_MS` more first, so that scheduled fade-outs complete. */
  suspend(): Promise<void>;
}
