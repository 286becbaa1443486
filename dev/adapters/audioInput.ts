import { convertMidiToHz } from '@/lib/notes';
import { simulator, type SimulatorState } from '../simulator';

export interface AudioInput {
  node: AudioNode;
  close(): void;
}

const PLUCK_INTERVAL_SEC = 3;
const PLUCK_DECAY_SEC = 0.9;
const PLUCK_PEAK_GAIN = 0.5;
const HARMONIC_AMPLITUDES = [0, 0.6, 1, 0.55, 0.4, 0.25, 0.15, 0.1];

async function openMicrophone(context: AudioContext): Promise<AudioInput> {
  const stream = await navigator.mediaDevices.getUserMedia({
    // Voice processing attenuates a steady tone by about 19 dB.
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  return {
    node: context.createMediaStreamSource(stream),
    close: () => stream.getTracks().forEach((track) => track.stop()),
  };
}

/** A harmonic oscillator whose gain follows a looping decay envelope. */
function openGeneratedString(context: AudioContext): AudioInput {
  const { sampleRate } = context;
  const buffer = context.createBuffer(1, PLUCK_INTERVAL_SEC * sampleRate, sampleRate);
  const gains = Float32Array.from(
    { length: buffer.length },
    (_, index) => PLUCK_PEAK_GAIN * Math.exp(-index / sampleRate / PLUCK_DECAY_SEC),
  );
  buffer.copyToChannel(gains, 0);

  const envelope = new AudioBufferSourceNode(context, { buffer, loop: true });
  const periodicWave = new PeriodicWave(context, { imag: HARMONIC_AMPLITUDES });
  const oscillator = new OscillatorNode(context, { periodicWave });
  const output = new GainNode(context, { gain: 0 });
  envelope.connect(output.gain);
  oscillator.connect(output);

  function applyPitch({ stringMidi, detuneCents }: SimulatorState) {
    oscillator.frequency.value = convertMidiToHz(stringMidi + detuneCents / 100, 440);
  }
  applyPitch(simulator.getState());
  envelope.start();
  oscillator.start();
  return { node: output, close: simulator.subscribe(applyPitch) };
}

/** Opens the input that the panel has selected. The caller closes `context` afterwards. */
export async function openAudioInput(context: AudioContext): Promise<AudioInput> {
  const usesMicrophone = simulator.getState().input === 'microphone';
  return usesMicrophone ? openMicrophone(context) : openGeneratedString(context);
}
