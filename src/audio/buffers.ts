import type {
  OutputBuffer,
  OutputBufferSource,
  OutputContext,
  OutputNode,
} from '@/services/audioOutput';

/** `samples` must be rendered at `context.sampleRate`: the phone does not resample buffers. */
export function createMonoBuffer(
  context: OutputContext,
  samples: Float32Array<ArrayBuffer>,
): OutputBuffer {
  const buffer = context.createBuffer(1, samples.length, context.sampleRate);
  buffer.copyToChannel(samples, 0);
  return buffer;
}

export function scheduleBuffer(
  context: OutputContext,
  buffer: OutputBuffer,
  destination: OutputNode,
  startTimeSec: number,
): OutputBufferSource {
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(destination);
  source.start(startTimeSec);
  return source;
}
