import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function MetronomeScreen() {
  return (
    <Screen>
      <TabHeader title="Metronome" />
    </Screen>
  );
}
