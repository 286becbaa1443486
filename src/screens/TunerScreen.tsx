import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function TunerScreen() {
  return (
    <Screen>
      <TabHeader title="Tuner" />
    </Screen>
  );
}
