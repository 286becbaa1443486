import { Pill } from '@/components/Chip';
import { Select } from '@/components/Select';
import { QUALITY_LABELS, QUALITY_OPTIONS } from '@/constants/audio';
import { useStores, useStoreValue } from '@/hooks/useStores';

/** Changes the same option as Settings. During a take it only shows that take's quality. */
export function QualitySelect() {
  const { update } = useStores().settings;
  const selectedQuality = useStoreValue('settings', (settings) => settings.recordQuality);
  const takeQuality = useStoreValue('recorder', (state) => state.takeQuality);
  if (takeQuality) return <Pill text={QUALITY_LABELS[takeQuality]} />;

  return (
    <Select
      label="Quality"
      options={QUALITY_OPTIONS}
      value={selectedQuality}
      onChange={(recordQuality) => update({ recordQuality })}
    />
  );
}
