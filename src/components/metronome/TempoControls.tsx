import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Slider } from '@/components/Slider';
import { Stepper } from '@/components/Stepper';
import { Touchable } from '@/components/Touchable';
import { TEMPO_RANGE_BPM } from '@/constants/metronome';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/tokens';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useStoreValue } from '@/hooks/useStores';
import { tempoInputSchema } from '@/lib/metronome/config';
import { getTempoMarking } from '@/lib/metronome/tempoMarking';
import { NumberInputSheet } from '@/modals/NumberInputSheet';

function RangeLabel({ bpm }: { bpm: number }) {
  return (
    <AppText aria-hidden size="caption" color="muted" maxScale={MAX_FIXED_TEXT_SCALE}>
      {bpm}
    </AppText>
  );
}

export function TempoControls() {
  const bpm = useStoreValue('metronome', (state) => state.config.bpm);
  const updateConfig = useStoreValue('metronome', (state) => state.updateConfig);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const readoutSize = useIsShortScreen() ? 60 : 96;
  const setTempo = (nextBpm: number) => updateConfig({ bpm: nextBpm });

  return (
    <View>
      <Stepper
        decrementLabel="Slower"
        incrementLabel="Faster"
        value={bpm}
        range={TEMPO_RANGE_BPM}
        onChange={setTempo}
      >
        <Touchable label={`${bpm} BPM, type a tempo`} onPress={() => setIsSheetOpen(true)}>
          <AppText size={readoutSize} weight="semibold" isTabular maxScale={1}>
            {bpm}
          </AppText>
        </Touchable>
      </Stepper>
      <AppText color="muted" isCentered maxScale={MAX_FIXED_TEXT_SCALE}>
        BPM · {getTempoMarking(bpm)}
      </AppText>
      <View style={styles.sliderRow}>
        <RangeLabel bpm={TEMPO_RANGE_BPM.min} />
        <Slider
          label="Tempo"
          value={bpm}
          valueText={`${bpm} BPM`}
          range={TEMPO_RANGE_BPM}
          accessibilityStep={5}
          onChange={setTempo}
          style={styles.slider}
        />
        <RangeLabel bpm={TEMPO_RANGE_BPM.max} />
      </View>
      <NumberInputSheet
        isOpen={isSheetOpen}
        title="Tempo"
        label={`Beats per minute, ${TEMPO_RANGE_BPM.min} to ${TEMPO_RANGE_BPM.max}`}
        value={bpm}
        schema={tempoInputSchema}
        inputMode="numeric"
        onSubmit={setTempo}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sliderRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  slider: { flex: 1 },
});
