import { Platform } from 'react-native';
import { type AudioFocusType, AudioManager, type SessionOptions } from 'react-native-audio-api';
import type { AudioFocus, AudioSession, SessionProfile } from '@/services/audioSession';
import { withErrorLogging } from './errorLog';

// A2DP is output only, so a Bluetooth headset's telephone-quality microphone is never selected.
const INPUT_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
};

// Each profile is complete, because the library blanks the fields that are omitted.
const PROFILE_OPTIONS: Record<SessionProfile, SessionOptions> = {
  play: { iosCategory: 'playback', iosMode: 'default', iosOptions: ['mixWithOthers'] },
  tune: { ...INPUT_OPTIONS, iosMode: 'measurement' },
  record: { ...INPUT_OPTIONS, iosMode: 'default' },
};

// On Android, observing interruptions is a focus request, which always affects other apps' audio.
const FOCUS_REQUESTS: Record<AudioFocus, AudioFocusType | boolean> = {
  mix: Platform.OS === 'ios',
  duck: 'gainTransientMayDuck',
  exclusive: 'gain',
};

export const audioSession: AudioSession = {
  restartsOnProfileChange: Platform.OS === 'ios',

  async activate(profile) {
    AudioManager.setAudioSessionOptions({ ...PROFILE_OPTIONS[profile], iosAllowHaptics: true });
    await AudioManager.setAudioSessionActivity(true);
  },

  deactivate: () => AudioManager.setAudioSessionActivity(false),

  setFocus(focus) {
    AudioManager.observeAudioInterruptions(focus === null ? false : FOCUS_REQUESTS[focus]);
  },

  subscribeToInterruptions(listener) {
    const subscription = AudioManager.addSystemEventListener(
      'interruption',
      withErrorLogging(({ type }) => listener(type)),
    );
    return () => subscription.remove();
  },
};
