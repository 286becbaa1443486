import type { AudioOutput } from '@/services/audioOutput';
import type { AudioFocus, AudioSession, SessionProfile } from '@/services/audioSession';
import type { SessionConfig } from './activityPolicy';

export interface SessionController {
  /** True if the microphone must be closed before `profile` is applied. */
  requiresInputRestart(profile: SessionProfile): boolean;
  applyConfig(config: SessionConfig): Promise<void>;
  deactivateSession(): Promise<void>;
  /** Makes the next `applyConfig` activate the session again, after the system deactivated it. */
  invalidateSession(): void;
}

/** Applies only the differences between configurations, in the order that iOS requires. */
export function createSessionController(
  session: AudioSession,
  output: AudioOutput,
): SessionController {
  let activeProfile: SessionProfile | null = null;
  let activeFocus: AudioFocus | null = null;
  let isOutputRunning = false;

  function requiresActivation(profile: SessionProfile): boolean {
    return activeProfile === null || (session.restartsOnProfileChange && profile !== activeProfile);
  }

  async function setOutputRunning(shouldRun: boolean): Promise<void> {
    if (shouldRun === isOutputRunning) return;
    await (shouldRun ? output.resume() : output.suspend());
    isOutputRunning = shouldRun;
  }

  function invalidateSession(): void {
    activeProfile = null;
    activeFocus = null;
  }

  return {
    requiresInputRestart: requiresActivation,
    invalidateSession,

    async applyConfig(config) {
      if (requiresActivation(config.profile)) {
        activeProfile = null;
        await setOutputRunning(false);
        await session.activate(config.profile);
        activeProfile = config.profile;
      }
      if (config.focus !== activeFocus) {
        activeFocus = config.focus;
        session.setFocus(config.focus);
      }
      await setOutputRunning(config.isOutputRunning);
    },

    async deactivateSession() {
      invalidateSession();
      session.setFocus(null);
      // Unconditional, because a `suspend` during an iOS interruption has no effect.
      await output.suspend();
      isOutputRunning = false;
      await session.deactivate();
    },
  };
}
