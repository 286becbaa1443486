import CornerRightUp from 'lucide-react-native/icons/corner-right-up';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { TabHeader } from '@/components/ScreenHeader';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { formatTranspositionKey } from '@/lib/transposition';

function Wordmark() {
  return (
    <>
      <AppText size="heading" weight="semibold" color="accentInk" maxScale={MAX_FIXED_TEXT_SCALE}>
        P
      </AppText>
      egbox
    </>
  );
}

export function TunerHeader({ onOpenPresets }: { onOpenPresets: () => void }) {
  const presetName = useStoreValue('presets', ({ activePreset }) => activePreset.name);
  const hasSelectedPreset = useStoreValue('settings', (settings) => settings.hasSelectedPreset);
  const isTransposed = useStoreValue('tuner', ({ config }) => config.transpositionSemitones !== 0);
  const keyName = useStoreValue('settings', ({ transposition, noteNaming }) =>
    formatTranspositionKey(transposition, noteNaming),
  );
  const chipText = isTransposed ? `${presetName} in ${keyName}` : presetName;

  return (
    <View>
      <TabHeader
        title={<Wordmark />}
        action={
          <Chip text={chipText} label={`Preset, ${chipText}`} hasChevron onPress={onOpenPresets} />
        }
      />
      {/* In the default chromatic preset, a string that is a semitone flat reads as in tune. */}
      {!hasSelectedPreset && (
        <View style={styles.hint}>
          <AppText size="caption" weight="medium" color="accentInk" maxScale={MAX_FIXED_TEXT_SCALE}>
            Choose your instrument
          </AppText>
          <Icon icon={CornerRightUp} size={14} color="accentInk" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingRight: SPACING.lg,
  },
});
