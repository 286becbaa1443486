import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '@/lib/readonlyStore';
import type { Services } from '@/services';
import {
  ACTIVITY_POLICIES,
  type AudioActivity,
  type AudioCondition,
  type ConditionResponse,
} from './activityPolicy';
import { type AudioRequest, createActivityRunner } from './activityRunner';
import type { AudioClient, EndReason } from './audioClient';
import { createSessionController } from './sessionController';

export interface AudioState {
  runningActivities: AudioActivity[];
  /** True while a call or another app holds the audio session. */
  isInterrupted: boolean;
}

/** The only owner of the speaker and the microphone. Its promises never reject. */
export interface AudioCoordinator extends ReadonlyStore<AudioState> {
  /** Runs `client` as `activity` whenever the policy allows, replacing any earlier request. */
  requestActivity(activity: AudioActivity, client: AudioClient): Promise<void>;
  /** Resolves after the client has stopped. */
  releaseActivity(activity: AudioActivity, reason?: EndReason): Promise<void>;
}

export function createAudioCoordinator(
  { appLifecycle, audioOutput, audioSession, logError }: Services,
  onRefusedDuringRecording: () => void,
): AudioCoordinator {
  const store = createStore<AudioState>(() => ({ runningActivities: [], isInterrupted: false }));
  const requests = new Map<AudioActivity, AudioRequest>();
  const mutex = new Mutex();
  const sessionController = createSessionController(audioSession, audioOutput);
  let isInterrupted = false;

  const runner = createActivityRunner({
    sessionController,
    logError,
    isInterrupted: () => isInterrupted,
    listRunnableRequests: () =>
      [...requests.values()].filter(({ activity }) => !findCondition(activity, 'defer')),
    onStartFailure(request) {
      if (requests.get(request.activity) === request) endRequest(request.activity, 'failure');
      void applyPolicies();
    },
  });

  /** The first current condition to which `activity` has the given response. */
  function findCondition(activity: AudioActivity, response: ConditionResponse) {
    const conditions: AudioCondition[] = [];
    if (isInterrupted) conditions.push('interruption');
    if (!appLifecycle.isInForeground()) conditions.push('background');
    if (requests.has('recorder')) conditions.push('recording');
    const { responses } = ACTIVITY_POLICIES[activity];
    return conditions.find((condition) => responses[condition] === response);
  }

  function endRequest(activity: AudioActivity, reason: EndReason): void {
    const request = requests.get(activity);
    requests.delete(activity);
    request?.client.onEnd?.(reason);
  }

  function applyPolicies(): Promise<void> {
    for (const activity of [...requests.keys()]) {
      const endingCondition = findCondition(activity, 'end');
      if (endingCondition) endRequest(activity, endingCondition);
    }
    // With no request left to resume, the end of the interruption is not awaited.
    if (requests.size === 0) isInterrupted = false;

    return mutex.runExclusive(async () => {
      await runner.reconcileClients();
      store.setState({ runningActivities: runner.listStartedActivities(), isInterrupted });
    });
  }

  audioSession.subscribeToInterruptions((phase) => {
    isInterrupted = phase === 'began';
    if (isInterrupted) sessionController.invalidateSession();
    void applyPolicies();
  });

  appLifecycle.subscribe((isInForeground) => {
    // Neither platform guarantees an `ended` event.
    if (isInForeground) isInterrupted = false;
    void applyPolicies();
  });

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,

    async requestActivity(activity, client) {
      const { responses, preempts = [] } = ACTIVITY_POLICIES[activity];
      if (requests.has('recorder') && responses.recording === 'end') {
        client.onEnd?.('refused');
        onRefusedDuringRecording();
        return;
      }
      // A user's request reclaims the session. The system refuses it if a call is still active.
      if (responses.interruption !== 'continue') isInterrupted = false;

      endRequest(activity, 'released');
      preempts.forEach((preemptedActivity) => endRequest(preemptedActivity, 'preempted'));
      requests.set(activity, { activity, client });
      await applyPolicies();
    },

    releaseActivity(activity, reason = 'released') {
      endRequest(activity, reason);
      return applyPolicies();
    },
  };
}
