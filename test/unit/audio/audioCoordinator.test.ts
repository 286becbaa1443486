import type { AudioActivity } from '@/audio/activityPolicy';
import { createFakePhone, type FakePhoneOptions } from '@test/support/fakePhone';
import { launchStores } from '@test/support/launchStores';

async function startActivities(activities: AudioActivity[], options?: FakePhoneOptions) {
  const app = await launchStores(await createFakePhone(options));
  const { audio } = app.stores;
  const { audioSession } = app.services;
  const events: string[] = [];
  const logEvent = (event: string) => void events.push(event);

  const requestActivity = (activity: AudioActivity) =>
    audio.requestActivity(activity, {
      prepare:
        activity === 'recorder'
          ? async () => logEvent(`prepare in ${audioSession.profile}`)
          : undefined,
      start: () => logEvent(`start ${activity} in ${audioSession.profile}`),
      stop: () => logEvent(`stop ${activity}`),
      onEnd: (reason) => logEvent(`end ${activity}: ${reason}`),
    });

  async function listRunningActivities() {
    await jest.advanceTimersByTimeAsync(0);
    return audio.getState().runningActivities.toSorted();
  }

  for (const activity of activities) await requestActivity(activity);
  events.length = 0;
  return { ...app, audio, audioSession, events, requestActivity, listRunningActivities };
}

describe('the session', () => {
  test.each<[AudioActivity[], string, string]>([
    [['tuner'], 'tune', 'mix'],
    [['metronome'], 'play', 'duck'],
    [['countdown'], 'play', 'mix'],
    [['tuner', 'metronome'], 'record', 'duck'],
    [['metronome', 'player'], 'play', 'exclusive'],
    [['recorder'], 'record', 'exclusive'],
  ])('for %j has the %s profile and the %s focus', async (activities, profile, focus) => {
    const { audioSession } = await startActivities(activities);
    expect(audioSession).toMatchObject({ profile, focus });
  });

  test('is deactivated after the last activity', async () => {
    const { audio, audioSession, services } = await startActivities(['metronome']);
    await audio.releaseActivity('metronome');
    expect(audioSession).toMatchObject({ profile: null, focus: null });
    expect(services.audioOutput.isRunning()).toBe(false);
  });

  test('restarts the tuner around a profile change on iOS', async () => {
    const { events, requestActivity } = await startActivities(['tuner'], { platform: 'ios' });
    await requestActivity('metronome');
    expect(events).toEqual(['stop tuner', 'start tuner in record', 'start metronome in record']);
  });

  test('does not suspend the metronome when the tuner opens on Android', async () => {
    const { services, requestActivity } = await startActivities(['metronome'], {
      platform: 'android',
    });
    const suspendSpy = jest.spyOn(services.audioOutput, 'suspend');
    await requestActivity('tuner');
    expect(suspendSpy).not.toHaveBeenCalled();
  });

  test('fails the request when it cannot be activated', async () => {
    const { process, events, requestActivity } = await startActivities([]);
    process.failNext(/audioSession.activate/);
    await requestActivity('metronome');
    expect(events).toEqual(['end metronome: failure']);
  });
});

describe('a recording', () => {
  test('stops other sound, prepares in the play profile and starts in the record profile', async () => {
    const { events, requestActivity } = await startActivities(['tuner', 'metronome']);
    await requestActivity('recorder');
    expect(events).toEqual([
      'end metronome: recording',
      'stop tuner',
      'stop metronome',
      'prepare in play',
      'start recorder in record',
    ]);
  });

  test.each<AudioActivity>(['metronome', 'tone', 'referenceTone', 'player'])(
    'refuses the %s with a toast',
    async (activity) => {
      const { events, toasts, requestActivity } = await startActivities(['recorder']);
      await requestActivity(activity);
      expect(events).toEqual([`end ${activity}: refused`]);
      expect(toasts).toEqual([expect.stringContaining('Stop the recording first')]);
    },
  );

  test.each<AudioActivity>(['tuner', 'chime'])('defers the %s until it ends', async (activity) => {
    const { audio, listRunningActivities } = await startActivities(['recorder', activity]);
    expect(await listRunningActivities()).toEqual(['recorder']);
    await audio.releaseActivity('recorder');
    expect(await listRunningActivities()).toEqual([activity]);
  });

  test('is stopped without starting when it is released during preparation', async () => {
    const { audio } = await startActivities([]);
    const client = {
      prepare: async () => void audio.releaseActivity('recorder'),
      start: jest.fn(),
      stop: jest.fn(),
    };
    await audio.requestActivity('recorder', client);
    await jest.advanceTimersByTimeAsync(0);
    expect(client.start).not.toHaveBeenCalled();
    expect(client.stop).toHaveBeenCalledTimes(1);
  });
});

describe('a call', () => {
  const ACTIVITIES: AudioActivity[] = ['tuner', 'metronome', 'tone', 'player', 'countdown'];

  test('stops everything but the countdown', async () => {
    const { audioSession, listRunningActivities } = await startActivities(ACTIVITIES);
    audioSession.setCallActive(true);
    expect(await listRunningActivities()).toEqual(['countdown']);
  });

  test('restarts only the tuner when it ends', async () => {
    const { audioSession, listRunningActivities } = await startActivities(ACTIVITIES);
    audioSession.setCallActive(true);
    await jest.advanceTimersByTimeAsync(1000);
    audioSession.setCallActive(false);
    expect(await listRunningActivities()).toEqual(['countdown', 'tuner']);
  });

  test('resumes the output for the countdown when it ends', async () => {
    const { audioSession, services } = await startActivities(['countdown']);
    audioSession.setCallActive(true);
    await jest.advanceTimersByTimeAsync(1000);
    const resumeSpy = jest.spyOn(services.audioOutput, 'resume');
    audioSession.setCallActive(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(resumeSpy).toHaveBeenCalledTimes(1);
  });

  test('does not end the countdown when it refuses another request', async () => {
    const { audioSession, requestActivity, listRunningActivities } = await startActivities([
      'countdown',
    ]);
    audioSession.setCallActive(true);
    await requestActivity('metronome');
    expect(await listRunningActivities()).toEqual(['countdown']);
  });
});

test('keeps only the metronome and the countdown running in the background', async () => {
  const { services, listRunningActivities } = await startActivities([
    'tuner',
    'metronome',
    'tone',
    'player',
    'countdown',
  ]);
  services.appLifecycle.setInForeground(false);
  expect(await listRunningActivities()).toEqual(['countdown', 'metronome']);
});

test.each<[AudioActivity, boolean]>([
  ['tuner', true],
  ['metronome', true],
  ['recorder', true],
  ['tone', false],
])('sets keep-awake for the %s to %s', async (activity, expectedValue) => {
  const { services } = await startActivities([activity]);
  expect(services.keepAwake.isScreenKeptOn()).toBe(expectedValue);
});

test('passes the notification to the countdown after it has stopped the metronome', async () => {
  const { services, listRunningActivities } = await startActivities(['countdown', 'metronome']);
  services.playbackNotification.pressPause();
  expect(await listRunningActivities()).toEqual(['countdown']);
  expect(services.playbackNotification.title).toBe('Practice timer');
});
