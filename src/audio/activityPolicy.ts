import type { AudioFocus, SessionProfile } from '@/services/audioSession';

export type AudioActivity =
  'tuner' | 'referenceTone' | 'metronome' | 'tone' | 'countdown' | 'chime' | 'recorder' | 'player';

export type AudioCondition = 'recording' | 'background' | 'interruption';

/** `end` cancels the request. `defer` stops the activity and starts it after the condition. */
export type ConditionResponse = 'continue' | 'defer' | 'end';

interface ActivityPolicy {
  responses: Record<AudioCondition, ConditionResponse>;
  /** Activities that end when this one is requested. */
  preempts?: AudioActivity[];
  /** Defaults to `mix`, which leaves another app's audio unchanged. */
  focus?: AudioFocus;
  isAudible?: boolean;
  usesOutputContext?: boolean;
  keepsScreenAwake?: boolean;
  /** Once started, the activity waits for the next attempt if the session cannot be configured. */
  toleratesSessionFailure?: boolean;
}

export const ACTIVITY_POLICIES: Record<AudioActivity, ActivityPolicy> = {
  tuner: {
    responses: { recording: 'defer', background: 'defer', interruption: 'defer' },
    keepsScreenAwake: true,
  },
  referenceTone: {
    responses: { recording: 'end', background: 'end', interruption: 'end' },
    preempts: ['tone'],
    focus: 'duck',
    isAudible: true,
    usesOutputContext: true,
  },
  metronome: {
    responses: { recording: 'end', background: 'continue', interruption: 'end' },
    focus: 'duck',
    isAudible: true,
    usesOutputContext: true,
    keepsScreenAwake: true,
  },
  tone: {
    responses: { recording: 'end', background: 'end', interruption: 'end' },
    preempts: ['referenceTone'],
    focus: 'duck',
    isAudible: true,
    usesOutputContext: true,
  },
  // Silent. It keeps the ticker running, so that a countdown can chime with the screen locked.
  countdown: {
    responses: { recording: 'continue', background: 'continue', interruption: 'continue' },
    usesOutputContext: true,
    toleratesSessionFailure: true,
  },
  chime: {
    responses: { recording: 'defer', background: 'continue', interruption: 'continue' },
    isAudible: true,
    usesOutputContext: true,
  },
  recorder: {
    responses: { recording: 'continue', background: 'end', interruption: 'end' },
    focus: 'exclusive',
    keepsScreenAwake: true,
  },
  player: {
    responses: { recording: 'end', background: 'end', interruption: 'end' },
    focus: 'exclusive',
    isAudible: true,
  },
};

export interface SessionConfig {
  profile: SessionProfile;
  focus: AudioFocus;
  isOutputRunning: boolean;
}

const FOCUS_PRECEDENCE: AudioFocus[] = ['exclusive', 'duck'];

function selectProfile(activities: AudioActivity[]): SessionProfile {
  if (activities.includes('recorder')) return 'record';
  if (!activities.includes('tuner')) return 'play';
  const hasAudibleActivity = activities.some((activity) => ACTIVITY_POLICIES[activity].isAudible);
  return hasAudibleActivity ? 'record' : 'tune';
}

/** The session configuration that serves all of `activities` at once. */
export function selectSessionConfig(activities: AudioActivity[]): SessionConfig {
  const policies = activities.map((activity) => ACTIVITY_POLICIES[activity]);
  const requestedFocuses = policies.map((policy) => policy.focus);
  return {
    profile: selectProfile(activities),
    focus: FOCUS_PRECEDENCE.find((focus) => requestedFocuses.includes(focus)) ?? 'mix',
    isOutputRunning: policies.some((policy) => policy.usesOutputContext),
  };
}
