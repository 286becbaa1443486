import { ScrollView, StyleSheet, View } from 'react-native';
import { Glow } from '@/components/Glow';
import { BeatDots } from '@/components/metronome/BeatDots';
import { MetronomeOptions } from '@/components/metronome/MetronomeOptions';
import { TapButton } from '@/components/metronome/TapButton';
import { TempoControls } from '@/components/metronome/TempoControls';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { TransportButton } from '@/components/TransportButton';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';

export function MetronomeScreen() {
  const isPlaying = useStoreValue('metronome', (state) => state.isPlaying);
  const startMetronome = useStoreValue('metronome', (state) => state.startMetronome);
  const stopMetronome = useStoreValue('metronome', (state) => state.stopMetronome);
  const updateConfig = useStoreValue('metronome', (state) => state.updateConfig);

  return (
    <Screen backdrop={<Glow color="accent" isVisible={isPlaying} />}>
      <TabHeader title="Metronome" />
      <View style={styles.reading}>
        <BeatDots />
        <TempoControls />
      </View>
      <ScrollView style={styles.options} alwaysBounceVertical={false}>
        <MetronomeOptions />
      </ScrollView>
      <View style={styles.buttons}>
        <TapButton onTempoChange={(bpm) => updateConfig({ bpm })} />
        <TransportButton
          startLabel="Start"
          isPlaying={isPlaying}
          onStart={startMetronome}
          onStop={stopMetronome}
          style={styles.mainButton}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  reading: { flexGrow: 1, justifyContent: 'space-evenly' },
  options: { flexGrow: 0, borderRadius: RADIUS.card },
  buttons: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  mainButton: { flex: 1 },
});
