import type { Unsubscribe } from './subscription';

/**
 * `play`: output only. `tune`: unprocessed input, at the cost of a quiet speaker.
 * `record`: input together with output at full volume.
 */
export type SessionProfile = 'play' | 'tune' | 'record';

/** What happens to another app's audio: it continues, is attenuated, or is paused. */
export type AudioFocus = 'mix' | 'duck' | 'exclusive';

export type InterruptionPhase = 'began' | 'ended';

export interface AudioSession {
  /** True where input and output must be stopped while the profile changes. */
  readonly restartsOnProfileChange: boolean;
  /** Rejects when the system refuses the session, as iOS does during a call. */
  activate(profile: SessionProfile): Promise<void>;
  deactivate(): Promise<void>;
  /** Interruptions are reported only while a focus is set. `null` abandons the focus. */
  setFocus(focus: AudioFocus | null): void;
  subscribeToInterruptions(listener: (phase: InterruptionPhase) => void): Unsubscribe;
}
