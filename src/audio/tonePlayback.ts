import type { Waveform } from '@/lib/tone/config';
import { convertVolumeToGain, MAX_TONE_GAIN } from '@/lib/volume';
import type {
  OutputContext,
  OutputGain,
  OutputOscillator,
  OutputParam,
} from '@/services/audioOutput';
import type { Ticker } from '@/services/ticker';

export interface Tone {
  hz: number;
  waveform: Waveform;
  volume: number;
}

export interface TonePlayback {
  /** Ramps to `tone` on a later tick. */
  update(tone: Tone): void;
  fadeOut(): void;
  stopImmediately(): void;
}

interface Voice {
  oscillator: OutputOscillator;
  envelope: OutputGain;
}

// The delay, a ramp in progress and the fade-out together must not exceed `OUTPUT_DRAIN_MS`.
const RAMP_DELAY_SEC = 0.03;
const RAMP_SEC = 0.02;

const getGain = ({ volume }: Tone) => convertVolumeToGain(volume, MAX_TONE_GAIN);

function scheduleRamp(param: OutputParam, startValue: number, endValue: number, startSec: number) {
  // A ramp begins at the parameter's previous event, however long ago that was.
  param.setValueAtTime(startValue, startSec);
  param.linearRampToValueAtTime(endValue, startSec + RAMP_SEC);
}

/** The voice is silent until its envelope is raised. */
function createVoice(context: OutputContext, tone: Tone): Voice {
  const envelope = context.createGain();
  envelope.gain.value = 0;
  envelope.connect(context.destination);

  const oscillator = context.createOscillator();
  oscillator.type = tone.waveform;
  oscillator.frequency.value = tone.hz;
  oscillator.connect(envelope);
  oscillator.start();
  return { oscillator, envelope };
}

/** Plays a continuous tone on a running output. Every change is a ramp, because a step pops. */
export function playTone(context: OutputContext, ticker: Ticker, initialTone: Tone): TonePlayback {
  let tone = initialTone;
  let requestedTone = initialTone;
  let rampEndSec = 0;
  let voice = createVoice(context, tone);

  /** Returns the start time of a ramp that does not overlap the previous one. */
  function reserveRampTime(): number {
    const startSec = Math.max(context.currentTime + RAMP_DELAY_SEC, rampEndSec);
    rampEndSec = startSec + RAMP_SEC;
    return startSec;
  }

  function fadeOutVoice(startSec: number) {
    scheduleRamp(voice.envelope.gain, getGain(tone), 0, startSec);
    voice.oscillator.stop(startSec + RAMP_SEC);
  }

  function rampToTone(nextTone: Tone) {
    const startSec = reserveRampTime();
    scheduleRamp(voice.oscillator.frequency, tone.hz, nextTone.hz, startSec);
    scheduleRamp(voice.envelope.gain, getGain(tone), getGain(nextTone), startSec);
  }

  function crossfadeToTone(nextTone: Tone) {
    const nextVoice = createVoice(context, nextTone);
    const startSec = reserveRampTime();
    fadeOutVoice(startSec);
    scheduleRamp(nextVoice.envelope.gain, 0, getGain(nextTone), startSec);
    voice = nextVoice;
  }

  // One ramp at a time keeps a slider drag far below the phone's 64 queued events a parameter.
  function applyRequestedTone() {
    const isRampPending = context.currentTime + RAMP_DELAY_SEC < rampEndSec;
    if (requestedTone === tone || isRampPending) return;
    if (requestedTone.waveform === tone.waveform) rampToTone(requestedTone);
    else crossfadeToTone(requestedTone);
    tone = requestedTone;
  }

  scheduleRamp(voice.envelope.gain, 0, getGain(tone), reserveRampTime());
  const unsubscribe = ticker.subscribe(applyRequestedTone);

  return {
    update(nextTone) {
      requestedTone = nextTone;
    },
    fadeOut() {
      unsubscribe();
      fadeOutVoice(reserveRampTime());
    },
    stopImmediately() {
      unsubscribe();
      voice.oscillator.stop();
    },
  };
}
