import type { AudioFocus, InterruptionPhase, SessionProfile } from '@/services/audioSession';
import { createListenerSet } from './listenerSet';
import type { FakeProcess } from './process';

export function createFakeAudioSession(process: FakeProcess, restartsOnProfileChange: boolean) {
  const interruptions = createListenerSet<[InterruptionPhase]>();

  const session = {
    restartsOnProfileChange,
    profile: null as SessionProfile | null,
    focus: null as AudioFocus | null,
    isCallActive: false,
    activate: (profile: SessionProfile) =>
      process.runOperation(`audioSession.activate ${profile}`, () => {
        if (session.isCallActive) throw new Error('A call holds the audio session.');
        session.profile = profile;
      }),
    deactivate: () =>
      process.runOperation('audioSession.deactivate', () => {
        session.profile = null;
      }),
    setFocus(focus: AudioFocus | null) {
      session.focus = focus;
    },
    subscribeToInterruptions: interruptions.subscribe,
    /** As on a phone, the app is told of a call only while it holds a focus. */
    setCallActive(isCallActive: boolean) {
      session.isCallActive = isCallActive;
      if (session.focus !== null) interruptions.emit(isCallActive ? 'began' : 'ended');
    },
  };
  return session;
}
