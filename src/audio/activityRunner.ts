import { ACTIVITY_POLICIES, type AudioActivity, selectSessionConfig } from './activityPolicy';
import type { AudioClient } from './audioClient';
import type { SessionController } from './sessionController';

export interface AudioRequest {
  activity: AudioActivity;
  client: AudioClient;
}

interface ActivityRunnerOptions {
  sessionController: SessionController;
  /** The requests that may run now. The result can change across any `await`. */
  listRunnableRequests(): AudioRequest[];
  isInterrupted(): boolean;
  onStartFailure(request: AudioRequest): void;
  logError(error: unknown): void;
}

const listActivities = (requests: AudioRequest[]) => requests.map(({ activity }) => activity);

/** Starts and stops clients, and configures the session for them, in a safe order. */
export function createActivityRunner(options: ActivityRunnerOptions) {
  const { sessionController, listRunnableRequests, isInterrupted, logError } = options;
  const startedRequests = new Set<AudioRequest>();
  let isSessionInUse = false;

  async function stopClient(request: AudioRequest): Promise<void> {
    startedRequests.delete(request);
    try {
      await request.client.stop();
    } catch (error) {
      logError(error);
    }
  }

  async function runStartStep(request: AudioRequest, step: () => Promise<void> | void) {
    if (!listRunnableRequests().includes(request)) {
      if (startedRequests.has(request)) await stopClient(request);
      return;
    }
    startedRequests.add(request);
    try {
      await step();
    } catch (error) {
      logError(error);
      options.onStartFailure(request);
    }
  }

  async function startClients(requests: AudioRequest[]): Promise<void> {
    const config = selectSessionConfig(listActivities(requests));
    const startedTuner = [...startedRequests].find(({ activity }) => activity === 'tuner');
    if (startedTuner && sessionController.requiresInputRestart(config.profile)) {
      await stopClient(startedTuner);
    }

    const pendingRequests = requests.filter((request) => !startedRequests.has(request));
    isSessionInUse = true;
    try {
      for (const request of pendingRequests.filter(({ client }) => client.prepare)) {
        // `prepare` overwrites the native session, and an unchanged profile is not applied again.
        await sessionController.applyConfig({ ...config, profile: 'play', isOutputRunning: false });
        await runStartStep(request, () => request.client.prepare?.());
      }
      await sessionController.applyConfig(config);
    } catch (error) {
      logError(error);
      for (const request of requests) {
        const { toleratesSessionFailure } = ACTIVITY_POLICIES[request.activity];
        if (!toleratesSessionFailure || !startedRequests.has(request))
          options.onStartFailure(request);
      }
      return;
    }

    for (const request of pendingRequests) {
      await runStartStep(request, () => request.client.start());
    }
  }

  return {
    listStartedActivities: () => listActivities([...startedRequests]),

    /** Makes the started clients match the runnable requests. Calls must not overlap. */
    async reconcileClients(): Promise<void> {
      const requests = listRunnableRequests();
      for (const request of [...startedRequests]) {
        if (!requests.includes(request)) await stopClient(request);
      }

      // The system owns the session now. The focus stays set, or its end would not be reported.
      if (isInterrupted() && requests.every((request) => startedRequests.has(request))) return;

      if (requests.length > 0) {
        await startClients(requests);
      } else if (isSessionInUse) {
        isSessionInUse = false;
        await sessionController.deactivateSession().catch(logError);
      }
    },
  };
}
