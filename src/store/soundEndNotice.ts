import type { EndReason } from '@/audio/audioClient';
import type { Notifier } from './notifier';

/** Tells the user why a sound ended, unless the user ended it. */
export function showSoundEndNotice(
  notifier: Notifier,
  soundName: 'Metronome' | 'Tone',
  reason: EndReason,
): void {
  if (reason === 'recording') {
    notifier.showWarning(`${soundName} stopped, so that it stays out of your recording.`);
  } else if (reason === 'interruption') {
    notifier.showInfo(`${soundName} stopped for a call or another app’s sound.`);
  } else if (reason === 'failure') {
    notifier.showError(
      `Couldn’t play the ${soundName.toLowerCase()}. A call or another app may be using the speaker.`,
    );
  }
}
