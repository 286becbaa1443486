import type { AudioCondition } from './activityPolicy';

export type EndReason =
  | AudioCondition
  /** The owner released the request, or replaced it with a new one. */
  | 'released'
  /** The request was made during a condition that ends it, so the client never started. */
  | 'refused'
  | 'preempted'
  /** The user pressed pause in the playback notification. */
  | 'notification'
  /** The audio session, `prepare` or `start` failed. */
  | 'failure';

/**
 * The callbacks through which the coordinator runs one activity. It awaits `prepare`, `start` and
 * `stop` under its lock, so they must not await the coordinator.
 */
export interface AudioClient {
  /** Runs before the session is configured, for a library that overwrites the session. */
  prepare?(): Promise<void>;
  /** Can run again after `stop`, when a deferred activity resumes or the session restarts. */
  start(): Promise<void> | void;
  /** Runs once after each attempt to prepare and start, whether or not the attempt completed. */
  stop(): Promise<void> | void;
  /** Runs once, synchronously, when the request ends. The final `stop` follows it. */
  onEnd?(reason: EndReason): void;
}
