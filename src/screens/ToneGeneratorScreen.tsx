import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function ToneGeneratorScreen() {
  return (
    <Screen>
      <TabHeader title="ToneGenerator" />
    </Screen>
  );
}
