import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { ChoiceOption } from '@/components/choice';
import { Glow } from '@/components/Glow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { SegmentPicker } from '@/components/SegmentPicker';
import { FrequencyReading, NoteReading } from '@/components/tone/PitchReadings';
import { ToneOptions } from '@/components/tone/ToneOptions';
import { WaveDrawing } from '@/components/tone/WaveDrawing';
import { TransportButton } from '@/components/TransportButton';
import { MAX_FIXED_TEXT_SCALE, RADIUS, SPACING } from '@/constants/tokens';
import { FREQUENCY_RANGE_HZ, MIN_SPEAKER_HZ } from '@/constants/tone';
import { useStoreValue } from '@/hooks/useStores';
import { frequencyInputSchema, roundFrequency, type ToneMode } from '@/lib/tone/config';
import { NumberInputSheet } from '@/modals/NumberInputSheet';

const MODE_OPTIONS: ChoiceOption<ToneMode>[] = [
  { value: 'note', label: 'Note' },
  { value: 'frequency', label: 'Frequency' },
];

export function ToneGeneratorScreen() {
  const tone = useStoreValue('tone', (state) => state);
  const { config, hz, isPlaying, updateConfig } = tone;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const setFrequency = (nextHz: number) => updateConfig({ frequencyHz: roundFrequency(nextHz) });

  return (
    <Screen backdrop={<Glow color="accent" isVisible={isPlaying} />}>
      <StackHeader title="Tone Generator" />
      <View style={styles.reading}>
        {config.mode === 'note' ? (
          <NoteReading midi={config.midi} hz={hz} onChange={(midi) => updateConfig({ midi })} />
        ) : (
          <FrequencyReading hz={hz} onChange={setFrequency} onPress={openSheet} />
        )}
        <WaveDrawing waveform={config.waveform} hz={hz} isPlaying={isPlaying} />
        {hz < MIN_SPEAKER_HZ && (
          <AppText
            size="caption"
            color="muted"
            isCentered
            maxScale={MAX_FIXED_TEXT_SCALE}
            style={styles.speakerHint}
          >
            May be too low for a phone’s speaker
          </AppText>
        )}
      </View>
      <ScrollView
        style={styles.options}
        contentContainerStyle={styles.optionsContent}
        alwaysBounceVertical={false}
      >
        <SegmentPicker
          label="Set the pitch by"
          options={MODE_OPTIONS}
          value={config.mode}
          onChange={(mode) => updateConfig({ mode })}
        />
        <ToneOptions onEditFrequency={openSheet} />
      </ScrollView>
      <TransportButton
        startLabel="Play"
        isPlaying={isPlaying}
        onStart={tone.startTone}
        onStop={tone.stopTone}
        style={styles.mainButton}
      />
      <NumberInputSheet
        isOpen={isSheetOpen}
        title="Frequency"
        label={`Hertz, ${FREQUENCY_RANGE_HZ.min} to ${FREQUENCY_RANGE_HZ.max}`}
        value={config.frequencyHz}
        schema={frequencyInputSchema}
        inputMode="decimal"
        onSubmit={setFrequency}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  reading: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingBottom: SPACING.xl },
  // It is out of the flow, so that a held step button does not move when the hint appears.
  speakerHint: { position: 'absolute', bottom: SPACING.sm, width: '100%' },
  options: { flexGrow: 0, borderRadius: RADIUS.control },
  optionsContent: { gap: SPACING.md },
  mainButton: { marginVertical: SPACING.md },
});
