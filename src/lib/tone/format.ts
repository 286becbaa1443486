import { formatNote, type NoteNaming } from '../noteNames';
import { convertHzToMidi } from '../notes';
import { formatCount } from '../text';

/** "440.00 Hz". */
export function formatFrequency(hz: number): string {
  return `${hz.toFixed(2)} Hz`;
}

/** "A4", "A4 +8 cents". */
export function formatNearestNote(hz: number, a4Hz: number, naming: NoteNaming): string {
  const exactMidi = convertHzToMidi(hz, a4Hz);
  const midi = Math.round(exactMidi);
  const cents = Math.round((exactMidi - midi) * 100);
  const name = formatNote(midi, naming);
  if (cents === 0) return name;
  return `${name} ${cents > 0 ? '+' : '−'}${formatCount(Math.abs(cents), 'cent')}`;
}

/** "D♭4" for C♯4, and the reverse. `null` for a natural note and for the other namings. */
export function formatEnharmonicNote(midi: number, naming: NoteNaming): string | null {
  if (naming !== 'sharps' && naming !== 'flats') return null;
  const name = formatNote(midi, naming === 'sharps' ? 'flats' : 'sharps');
  return name === formatNote(midi, naming) ? null : name;
}
