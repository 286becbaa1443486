import type { PlaybackNotification } from '@/services/playbackNotification';
import type { KeepAwake } from '@/services/system';
import { ACTIVITY_POLICIES, type AudioActivity } from './activityPolicy';
import type { AudioCoordinator, AudioState } from './audioCoordinator';

export function bindKeepAwake(audio: AudioCoordinator, keepAwake: KeepAwake): void {
  const requiresAwakeScreen = ({ runningActivities }: AudioState) =>
    runningActivities.some((activity) => ACTIVITY_POLICIES[activity].keepsScreenAwake);

  audio.subscribe((state, previousState) => {
    const isEnabled = requiresAwakeScreen(state);
    if (isEnabled !== requiresAwakeScreen(previousState)) keepAwake.setEnabled('audio', isEnabled);
  });
}

/** In order of precedence: the notification controls the first of these that is running. */
const NOTIFICATIONS: { activity: AudioActivity; title: string }[] = [
  { activity: 'metronome', title: 'Metronome' },
  { activity: 'countdown', title: 'Practice timer' },
  { activity: 'chime', title: 'Practice timer' },
];

export function bindPlaybackNotification(
  audio: AudioCoordinator,
  playbackNotification: PlaybackNotification,
): void {
  const findNotification = ({ runningActivities }: AudioState) =>
    NOTIFICATIONS.find(({ activity }) => runningActivities.includes(activity));

  audio.subscribe((state, previousState) => {
    const title = findNotification(state)?.title;
    if (title !== findNotification(previousState)?.title)
      playbackNotification.setTitle(title ?? null);
  });

  playbackNotification.subscribeToPause(() => {
    const notification = findNotification(audio.getState());
    if (notification) void audio.releaseActivity(notification.activity, 'notification');
  });
}
