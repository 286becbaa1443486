import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Pointer from 'lucide-react-native/icons/pointer';
import Table2 from 'lucide-react-native/icons/table-2';
import Timer from 'lucide-react-native/icons/timer';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { ToolTile } from '@/components/ToolTile';
import { SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import type { ToolsStackParams } from '@/navigation/routes';

export function ToolsScreen({ navigation }: NativeStackScreenProps<ToolsStackParams, 'Tools'>) {
  const a4Hz = useStoreValue('settings', (settings) => settings.a4Hz);

  return (
    <Screen>
      <TabHeader title="Tools" />
      <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
        <View style={styles.grid}>
          <ToolTile
            title="Practice Timer"
            description="Time your practice"
            icon={Timer}
            onPress={() => navigation.navigate('PracticeTimer')}
          />
          <ToolTile
            title="BPM Tap"
            description="Find a song’s tempo"
            icon={Pointer}
            onPress={() => navigation.navigate('BpmTap')}
          />
          <ToolTile
            title="Tone Generator"
            description="Hear any pitch"
            icon={AudioWaveform}
            onPress={() => navigation.navigate('ToneGenerator')}
          />
          <ToolTile
            title="Frequency Table"
            description={`C0 to B8 at ${a4Hz}\u00A0Hz`}
            icon={Table2}
            onPress={() => navigation.navigate('FrequencyTable')}
          />
        </View>
        <HistoryCard onPress={() => navigation.navigate('SessionHistory')} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
