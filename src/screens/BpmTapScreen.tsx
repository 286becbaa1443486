import { useNavigation } from '@react-navigation/native';
import Metronome from 'lucide-react-native/icons/metronome';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { TapPad } from '@/components/metronome/TapPad';
import { Screen } from '@/components/Screen';
import { HeaderButton, StackHeader } from '@/components/ScreenHeader';
import { SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { addTap, EMPTY_TAP_SEQUENCE } from '@/lib/metronome/tapTempo';

export function BpmTapScreen() {
  const navigation = useNavigation();
  const updateConfig = useStoreValue('metronome', (state) => state.updateConfig);
  const [sequence, setSequence] = useState(EMPTY_TAP_SEQUENCE);

  function sendToMetronome() {
    if (sequence.bpm === null) return;
    void updateConfig({ bpm: sequence.bpm });
    navigation.navigate('Tabs', { screen: 'Metronome' });
  }

  return (
    <Screen>
      <StackHeader
        title="BPM Tap"
        action={
          <HeaderButton
            label="Reset"
            isDisabled={sequence.tapCount === 0}
            onPress={() => setSequence(EMPTY_TAP_SEQUENCE)}
          />
        }
      />
      <TapPad
        sequence={sequence}
        onTap={(timeMs) => setSequence((previous) => addTap(previous, timeMs))}
      />
      <Button
        label="Send to metronome"
        icon={Metronome}
        isDisabled={sequence.bpm === null}
        onPress={sendToMetronome}
        style={styles.mainButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainButton: { marginVertical: SPACING.md },
});
