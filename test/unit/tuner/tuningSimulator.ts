import { convertMidiToHz, convertNoteToMidi } from '@/lib/notes';
import { parseStringNotes } from '@/lib/presets';
import { createAnnouncer } from '@/lib/tuning/announcer';
import type { TunerConfig } from '@/lib/tuning/tunerConfig';
import { advanceTuning, INITIAL_TUNING_STATE, toggleStringLock } from '@/lib/tuning/tuningState';

const FRAME_DURATION_SEC = 2048 / 44_100;
export const GUITAR_STRINGS = 'E2 A2 D3 G3 B3 E4';

const parseMidis = (notation: string) => parseStringNotes(notation).map(convertNoteToMidi);

export const getMidi = (noteName: string) => parseMidis(noteName)[0];
export const getHz = (noteName: string, offsetCents = 0) =>
  convertMidiToHz(getMidi(noteName) + offsetCents / 100, 440);

/** Feeds exact frequencies to the tuning logic. Without `strings` the preset is chromatic. */
export function createTuningSimulator(strings?: string, overrides: Partial<TunerConfig> = {}) {
  const config: TunerConfig = {
    a4Hz: 440,
    toleranceCents: 5,
    smoothing: 50,
    noteNaming: 'sharps',
    transpositionSemitones: 0,
    stringMidis: strings ? parseMidis(strings) : [],
    ...overrides,
  };
  const getAnnouncement = createAnnouncer();

  const simulator = {
    state: INITIAL_TUNING_STATE,
    announcements: [] as string[],
    /** Returns the state after each frame. */
    playPitch(hz: number | null, durationSec = FRAME_DURATION_SEC) {
      return Array.from({ length: Math.round(durationSec / FRAME_DURATION_SEC) }, () => {
        const state = advanceTuning(simulator.state, hz, FRAME_DURATION_SEC, config);
        const announcement = getAnnouncement(state, FRAME_DURATION_SEC, config);
        if (announcement) simulator.announcements.push(announcement);
        simulator.state = state;
        return state;
      });
    },
    toggleLock(stringIndex: number) {
      simulator.state = toggleStringLock(simulator.state, stringIndex, config);
    },
  };
  return simulator;
}
