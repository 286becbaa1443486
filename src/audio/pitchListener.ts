import { createPitchTracker, type PitchTracker } from '@/lib/pitch/tracker';
import type { AudioFrame, PitchSource } from '@/services/pitchSource';
import type { AudioClient } from './audioClient';
import type { AudioCoordinator } from './audioCoordinator';

export type MicrophoneStatus =
  | 'closed'
  | 'open'
  /** Frames arrive but hold only zeros, as when the system blocks the input. */
  | 'muted'
  /** The system refuses the audio session, as it does during a call. */
  | 'busy'
  | 'failed';

interface PitchListenerCallbacks {
  /** Called for each frame. `hz` is `null` when the frame has no pitch. */
  onPitch(hz: number | null, frameDurationSec: number): void;
  onStatusChange(status: MicrophoneStatus): void;
}

// The watchdog counts checks instead of time, so a blocked JavaScript thread is not a timeout.
const WATCHDOG_INTERVAL_MS = 250;
const MAX_CHECKS_WITHOUT_FRAME = 4;
/** After this much audio, a restarted microphone may be restarted again. */
const RECOVERY_DURATION_SEC = 2;
const MUTE_TIMEOUT_SEC = 5;
/** An app without a session is not told when a call ends, so it polls. */
const BUSY_RETRY_INTERVAL_MS = 1500;

/** Runs the pitch tracker on the microphone, and restarts a stalled microphone once. */
export function createPitchListener(
  audio: AudioCoordinator,
  pitchSource: PitchSource,
  { onPitch, onStatusChange }: PitchListenerCallbacks,
) {
  let status: MicrophoneStatus = 'closed';
  let tracker: PitchTracker | null = null;
  let trackerSampleRateHz = 0;
  let watchdogId: ReturnType<typeof setInterval> | undefined;
  let checksWithoutFrame = 0;
  let sinceRestartSec = Infinity;
  let zeroInputDurationSec = 0;
  let isRequested = false;
  let hasStarted = false;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function setStatus(nextStatus: MicrophoneStatus): void {
    if (nextStatus === status) return;
    status = nextStatus;
    onStatusChange(status);
  }

  function handleFrame({ samples, sampleRateHz }: AudioFrame): void {
    if (!isRequested) return;
    if (!tracker || sampleRateHz !== trackerSampleRateHz) {
      tracker = createPitchTracker(sampleRateHz);
      trackerSampleRateHz = sampleRateHz;
    }
    const frameDurationSec = samples.length / sampleRateHz;
    checksWithoutFrame = 0;
    sinceRestartSec += frameDurationSec;
    zeroInputDurationSec = samples.some(Boolean) ? 0 : zeroInputDurationSec + frameDurationSec;
    setStatus(zeroInputDurationSec >= MUTE_TIMEOUT_SEC ? 'muted' : 'open');
    onPitch(tracker.push(samples)?.hz ?? null, frameDurationSec);
  }

  function restartOrFail(): void {
    if (!isRequested) return;
    if (sinceRestartSec < RECOVERY_DURATION_SEC) {
      void audio.releaseActivity('tuner', 'failure');
    } else {
      sinceRestartSec = 0;
      requestMicrophone();
    }
  }

  const client: AudioClient = {
    async start() {
      hasStarted = true;
      tracker = null;
      checksWithoutFrame = 0;
      zeroInputDurationSec = 0;
      await pitchSource.start(handleFrame, restartOrFail);
      setStatus('open');
      watchdogId = setInterval(() => {
        checksWithoutFrame += 1;
        if (checksWithoutFrame === MAX_CHECKS_WITHOUT_FRAME + 1) restartOrFail();
      }, WATCHDOG_INTERVAL_MS);
    },
    stop() {
      hasStarted = false;
      clearInterval(watchdogId);
      if (status !== 'failed') setStatus('closed');
      return pitchSource.stop();
    },
    onEnd(reason) {
      isRequested = false;
      if (reason !== 'failure') return;
      setStatus(hasStarted ? 'failed' : 'busy');
      if (!hasStarted) retryTimeoutId = setTimeout(requestMicrophone, BUSY_RETRY_INTERVAL_MS);
    },
  };

  function requestMicrophone(): void {
    clearTimeout(retryTimeoutId);
    void audio.requestActivity('tuner', client);
    // Set afterwards, because the call above first ends the previous request.
    isRequested = true;
  }

  return {
    startListening() {
      sinceRestartSec = Infinity;
      setStatus('closed');
      requestMicrophone();
    },
    stopListening() {
      clearTimeout(retryTimeoutId);
      void audio.releaseActivity('tuner');
    },
  };
}
