import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { OptionRow } from '@/components/OptionRow';
import { SegmentPicker } from '@/components/SegmentPicker';
import { QUALITY_OPTIONS, RECORDING_FORMATS } from '@/constants/audio';
import { useStores, useStoreValue } from '@/hooks/useStores';

export function QualityRow() {
  const quality = useStoreValue('settings', (settings) => settings.recordQuality);
  const { update } = useStores().settings;
  const megabytesPerMinute = (RECORDING_FORMATS[quality].bitsPerSecond * 60) / 8 / 1e6;

  return (
    <OptionRow label="Quality" description={`${megabytesPerMinute.toFixed(1)} MB a minute`}>
      <SegmentPicker
        label="Recording quality"
        options={QUALITY_OPTIONS}
        value={quality}
        onChange={(recordQuality) => update({ recordQuality })}
        style={styles.qualityPicker}
      />
    </OptionRow>
  );
}

export function MicrophoneRow() {
  const status = useStoreValue('permission', (state) => state.status);
  const requestPermission = useStoreValue('permission', (state) => state.requestPermission);

  if (status === 'granted') {
    return (
      <OptionRow label="Microphone">
        <View style={styles.status}>
          <Icon icon={CircleCheck} size={18} color="inTune" />
          <AppText color="inTune">Allowed</AppText>
        </View>
      </OptionRow>
    );
  }
  return (
    <OptionRow
      label="Microphone"
      description={status === 'undetermined' ? 'Not asked yet' : 'Not allowed'}
    >
      <Chip text={status === 'blocked' ? 'Open settings' : 'Grant'} onPress={requestPermission} />
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  qualityPicker: { width: 184, marginVertical: 4 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
