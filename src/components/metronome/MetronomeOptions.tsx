import { Card } from '@/components/Card';
import type { ChoiceOption } from '@/components/choice';
import { Divider, OptionRow } from '@/components/OptionRow';
import { Select } from '@/components/Select';
import { Toggle } from '@/components/Toggle';
import { VolumeRow } from '@/components/VolumeRow';
import { SUBDIVISIONS } from '@/constants/metronome';
import { useServices } from '@/hooks/useServices';
import { useStoreValue } from '@/hooks/useStores';
import type { ClickSound } from '@/lib/metronome/config';
import {
  findTimeSignature,
  formatTimeSignature,
  getSubdivisionName,
  TIME_SIGNATURES,
} from '@/lib/metronome/timeSignature';

const SIGNATURE_OPTIONS = TIME_SIGNATURES.map((signature) => ({
  value: signature,
  label: formatTimeSignature(signature),
}));

const SOUND_OPTIONS: ChoiceOption<ClickSound>[] = [
  { value: 'click', label: 'Click' },
  { value: 'wood', label: 'Wood' },
  { value: 'beep', label: 'Beep' },
];

export function MetronomeOptions() {
  const { hasMotor } = useServices().haptics;
  const config = useStoreValue('metronome', (state) => state.config);
  const signature = useStoreValue('metronome', (state) => findTimeSignature(state.config));
  const updateConfig = useStoreValue('metronome', (state) => state.updateConfig);
  const setTimeSignature = useStoreValue('metronome', (state) => state.setTimeSignature);
  const setBeatLevel = useStoreValue('metronome', (state) => state.setBeatLevel);
  const subdivisionOptions = SUBDIVISIONS.map((subdivision) => ({
    value: subdivision,
    label: getSubdivisionName(signature, subdivision),
  }));

  return (
    <Card>
      <OptionRow label="Time signature">
        <Select
          label="Time signature"
          options={SIGNATURE_OPTIONS}
          value={signature}
          onChange={setTimeSignature}
        />
      </OptionRow>
      <Divider />
      <OptionRow label="Subdivision">
        <Select
          label="Subdivision"
          options={subdivisionOptions}
          value={config.subdivision}
          onChange={(subdivision) => updateConfig({ subdivision })}
        />
      </OptionRow>
      <Divider />
      <OptionRow label="Accent first beat" description="Tap a dot to accent or mute">
        <Toggle
          label="Accent first beat"
          value={config.accentFirst}
          onChange={(isAccented) => setBeatLevel(0, isAccented ? 'accented' : 'plain')}
        />
      </OptionRow>
      <Divider />
      <OptionRow label="Sound">
        <Select
          label="Sound"
          options={SOUND_OPTIONS}
          value={config.sound}
          onChange={(sound) => updateConfig({ sound })}
        />
      </OptionRow>
      <Divider />
      <VolumeRow volume={config.volume} onChange={(volume) => updateConfig({ volume })} />
      {hasMotor && (
        <>
          <Divider />
          <OptionRow label="Vibrate on the beat">
            <Toggle
              label="Vibrate on the beat"
              value={config.haptics}
              onChange={(haptics) => updateConfig({ haptics })}
            />
          </OptionRow>
        </>
      )}
    </Card>
  );
}
