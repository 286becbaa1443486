import { useStore } from 'zustand';
import { formatNote } from '@/lib/noteNames';
import { convertNoteToMidi } from '@/lib/notes';
import { parseStringNotes } from '@/lib/presets';
import { devControls } from './devControls';
import { simulator } from './simulator';

const STRING_MIDIS = parseStringNotes('E1 A1 D2 E2 G2 A2 D3 G3 B3 C4 D4 E4 G4 A4 E5').map(
  convertNoteToMidi,
);

const INPUTS = [
  { input: 'microphone', label: 'Microphone' },
  { input: 'string', label: 'Generated string' },
] as const;

const CONDITIONS = [
  { key: 'isCallActive', label: 'Phone call' },
  { key: 'isInBackground', label: 'App in background' },
  { key: 'isStorageLow', label: 'Storage low' },
  { key: 'isScreenReaderEnabled', label: 'Screen reader (console)' },
] as const;

async function addSampleData() {
  await devControls.addSampleSessions(24);
  await devControls.addSampleClips(4);
  window.location.reload();
}

export function DevPanel() {
  const state = useStore(simulator);
  const { simulate } = devControls;

  return (
    <aside className="dev-panel" aria-label="Development controls">
      <fieldset>
        <legend>Input</legend>
        {INPUTS.map(({ input, label }) => (
          <label key={input}>
            <input
              type="radio"
              name="input"
              checked={state.input === input}
              onChange={() => simulate({ input })}
            />
            {label}
          </label>
        ))}
        <label>
          Pitch
          <select
            value={state.stringMidi}
            onChange={({ target }) =>
              simulate({ input: 'string', stringMidi: Number(target.value) })
            }
          >
            {STRING_MIDIS.map((midi) => (
              <option key={midi} value={midi} label={formatNote(midi, 'sharps')} />
            ))}
          </select>
        </label>
        <label>
          Detune
          <input
            type="range"
            min={-100}
            max={100}
            value={state.detuneCents}
            onChange={({ target }) =>
              simulate({ input: 'string', detuneCents: target.valueAsNumber })
            }
          />
          <span>{state.detuneCents}¢</span>
        </label>
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        {CONDITIONS.map(({ key, label }) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={state[key]}
              onChange={({ target }) => simulate({ [key]: target.checked })}
            />
            {label}
          </label>
        ))}
      </fieldset>
      <button type="button" onClick={addSampleData}>
        Add sample data
      </button>
    </aside>
  );
}
