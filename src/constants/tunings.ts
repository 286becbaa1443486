import { type Instrument, parseStringNotes, type PresetDraft } from '@/lib/presets';

function defineTuning(name: string, instrument: Instrument, notation: string): PresetDraft {
  return { name, instrument, strings: parseStringNotes(notation) };
}

export const CHROMATIC_TUNING: PresetDraft = {
  name: 'Chromatic',
  instrument: 'chromatic',
  strings: [],
};

export const GUITAR_TUNING = defineTuning('Guitar', 'guitar', 'E2 A2 D3 G3 B3 E4');

/** Seeded at the first launch. The id of each preset is its instrument. */
export const BUILT_IN_TUNINGS = [
  CHROMATIC_TUNING,
  GUITAR_TUNING,
  defineTuning('Bass', 'bass', 'E1 A1 D2 G2'),
  defineTuning('Ukulele', 'ukulele', 'G4 C4 E4 A4'),
  defineTuning('Violin', 'violin', 'G3 D4 A4 E5'),
  defineTuning('Banjo', 'banjo', 'G4 D3 G3 B3 D4'),
];

/** Templates of the preset editor. They are not seeded, which keeps the library short. */
export const KNOWN_TUNINGS = [
  defineTuning('Drop D', 'guitar', 'D2 A2 D3 G3 B3 E4'),
  defineTuning('DADGAD', 'guitar', 'D2 A2 D3 G3 A3 D4'),
  defineTuning('Open G', 'guitar', 'D2 G2 D3 G3 B3 D4'),
  defineTuning('Open D', 'guitar', 'D2 A2 D3 F#3 A3 D4'),
  defineTuning('Open E', 'guitar', 'E2 B2 E3 G#3 B3 E4'),
  defineTuning('Half step down', 'guitar', 'D#2 G#2 C#3 F#3 A#3 D#4'),
  defineTuning('Whole step down', 'guitar', 'D2 G2 C3 F3 A3 D4'),
  defineTuning('Drop C', 'guitar', 'C2 G2 C3 F3 A3 D4'),
  defineTuning('7-string guitar', 'guitar', 'B1 E2 A2 D3 G3 B3 E4'),
  defineTuning('12-string guitar', 'guitar', 'E3 E2 A3 A2 D4 D3 G4 G3 B3 B3 E4 E4'),
  defineTuning('Drop D bass', 'bass', 'D1 A1 D2 G2'),
  defineTuning('5-string bass', 'bass', 'B0 E1 A1 D2 G2'),
  defineTuning('6-string bass', 'bass', 'B0 E1 A1 D2 G2 C3'),
  defineTuning('Low-G ukulele', 'ukulele', 'G3 C4 E4 A4'),
  defineTuning('Baritone ukulele', 'ukulele', 'D3 G3 B3 E4'),
  defineTuning('Viola', 'violin', 'C3 G3 D4 A4'),
  defineTuning('Cello', 'violin', 'C2 G2 D3 A3'),
  defineTuning('Double bass', 'violin', 'E1 A1 D2 G2'),
  defineTuning('Tenor banjo', 'banjo', 'C3 G3 D4 A4'),
  defineTuning('Irish tenor banjo', 'banjo', 'G2 D3 A3 E4'),
  defineTuning('Double-C banjo', 'banjo', 'G4 C3 G3 C4 D4'),
  defineTuning('Mandolin', 'other', 'G3 G3 D4 D4 A4 A4 E5 E5'),
];

export const INSTRUMENT_LABELS: Record<Instrument, string> = {
  guitar: 'Guitar',
  bass: 'Bass',
  ukulele: 'Ukulele',
  violin: 'Violin family',
  banjo: 'Banjo',
  chromatic: 'Chromatic',
  other: 'Other',
};
