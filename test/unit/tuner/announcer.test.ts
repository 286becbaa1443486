import { createTuningSimulator, getHz, GUITAR_STRINGS } from './tuningSimulator';

test('announces a held reading once', () => {
  const tuner = createTuningSimulator(GUITAR_STRINGS);
  tuner.playPitch(getHz('E2', -12), 8);
  expect(tuner.announcements).toEqual(['E2, 12 cents flat']);
});

test('does not announce a note that is too short to settle', () => {
  const tuner = createTuningSimulator(GUITAR_STRINGS);
  tuner.playPitch(getHz('E2', -12), 0.45);
  tuner.playPitch(null, 1);
  expect(tuner.announcements).toEqual([]);
});

test('announces a continuously changing pitch every 2.5 seconds', () => {
  const tuner = createTuningSimulator(GUITAR_STRINGS);
  for (let offsetCents = -80; offsetCents < -20; offsetCents++)
    tuner.playPitch(getHz('E2', offsetCents), 0.14);
  expect(tuner.announcements).toHaveLength(4);
});

test('announces the same reading again for a new pluck', () => {
  const tuner = createTuningSimulator(GUITAR_STRINGS);
  tuner.playPitch(getHz('A2'), 2);
  tuner.playPitch(null, 1);
  tuner.playPitch(getHz('A2'), 2);
  expect(tuner.announcements).toEqual(['A2, in tune', 'A2, in tune']);
});

test('announces the risk of breaking a locked string', () => {
  const tuner = createTuningSimulator('E4');
  tuner.toggleLock(0);
  tuner.playPitch(getHz('E4', 200), 1);
  expect(tuner.announcements).toEqual(['E4, 200 cents sharp. Too tight, the string may break']);
});

test('announces that all strings are in tune', () => {
  const tuner = createTuningSimulator('F#3');
  tuner.playPitch(getHz('F#3'), 1);
  expect(tuner.announcements).toEqual(['F sharp 3, in tune. All strings in tune']);
});
