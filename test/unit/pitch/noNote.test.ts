import { generateMetronome, METRONOME_SOUNDS } from '@test/support/signals/metronome';
import { generateNoise, NOISE_COLORS } from '@test/support/signals/noise';
import { getReportedHz, getWorstErrorCents, trackSignal } from '@test/support/signals/readings';
import { addReverberation } from '@test/support/signals/room';
import { delaySignal, generateSilence, mixSignals } from '@test/support/signals/signal';
import { generateTone, TIMBRES } from '@test/support/signals/tones';

const DURATION_SEC = 3;
const quietRoom = generateNoise({ color: 'pink', levelDbfs: -75, durationSec: DURATION_SEC });

function trackInQuietRoom(signal: Float32Array, fromSec = 0) {
  return trackSignal(mixSignals(signal, quietRoom), { fromSec });
}

describe('sounds that are not notes give no reading', () => {
  test('digital silence', () => {
    expect(getReportedHz(trackSignal(generateSilence({ durationSec: 1 })))).toEqual([]);
  });

  test.each(NOISE_COLORS)('loud %s noise', (color) => {
    const noise = generateNoise({ color, levelDbfs: -25, durationSec: 8 });

    expect(getReportedHz(trackSignal(noise))).toEqual([]);
  });

  test.each(NOISE_COLORS)('a sudden burst of %s noise', (color) => {
    const burst = delaySignal(generateNoise({ color, levelDbfs: -25, durationSec: 1 }), 1);

    expect(getReportedHz(trackInQuietRoom(burst))).toEqual([]);
  });

  test.each([50, 60, 100, 120])('mains hum at %d Hz', (hz) => {
    const partialLevelsDb = [-6, 0, -4, -12];
    const hum = generateTone({ hz, partialLevelsDb, levelDbfs: -56, durationSec: DURATION_SEC });

    expect(getReportedHz(trackInQuietRoom(hum))).toEqual([]);
  });

  test("a fan's whine 12 dB under its noise", () => {
    const fan = mixSignals(
      generateTone({ hz: 730, partialLevelsDb: TIMBRES.sine, levelDbfs: -57, durationSec: 3 }),
      generateNoise({ color: 'pink', levelDbfs: -45, durationSec: 3 }),
    );

    expect(getReportedHz(trackSignal(fan))).toEqual([]);
  });

  describe.each(METRONOME_SOUNDS)("a metronome's %s", (sound) => {
    const generateTrack = (hz: number, bpm: number) =>
      generateMetronome({ sound, hz, bpm, peakDbfs: -12, durationSec: DURATION_SEC });

    test.each([
      { hz: 880, bpm: 300 },
      { hz: 1760, bpm: 143 },
    ])('at $hz Hz and $bpm BPM', ({ hz, bpm }) => {
      expect(getReportedHz(trackInQuietRoom(generateTrack(hz, bpm)))).toEqual([]);
    });

    test('with the reverberation of a room', () => {
      const track = addReverberation(generateTrack(1200, 200));

      expect(getReportedHz(trackInQuietRoom(track))).toEqual([]);
    });
  });
});

describe('notes are not taken for noise', () => {
  test('a tone that sounds from the first frame is still read after 20 s', () => {
    const signal = mixSignals(
      generateTone({ hz: 220, partialLevelsDb: TIMBRES.sine, levelDbfs: -58, durationSec: 20 }),
      generateNoise({ color: 'white', levelDbfs: -70, durationSec: 20 }),
    );

    expect(getWorstErrorCents(trackSignal(signal, { fromSec: 0.2 }), 220)).toBeLessThan(2);
  });

  test('a tone that swells slowly out of the noise is read', () => {
    const swell = generateTone({
      hz: 440,
      partialLevelsDb: TIMBRES.sine,
      levelDbfs: -90,
      decayDbPerSec: -15,
      durationSec: DURATION_SEC,
    });

    expect(getWorstErrorCents(trackInQuietRoom(swell, 2), 440)).toBeLessThan(2);
  });

  test('a quiet note at a mains frequency is read, because it has an onset', () => {
    const note = generateTone({
      hz: 100,
      partialLevelsDb: [0, -6, -10],
      levelDbfs: -56,
      durationSec: 2,
    });

    expect(getWorstErrorCents(trackInQuietRoom(delaySignal(note, 1), 1.4), 100)).toBeLessThan(5);
  });

  test('a tone is read as soon as louder noise stops', () => {
    const signal = mixSignals(
      generateTone({ hz: 110, levelDbfs: -50, durationSec: 2.8 }),
      generateNoise({ color: 'white', levelDbfs: -15, durationSec: 2 }),
    );

    expect(getWorstErrorCents(trackSignal(signal, { fromSec: 2.4 }), 110)).toBeLessThan(2);
  });
});
