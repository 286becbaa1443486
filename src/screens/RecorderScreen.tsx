import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function RecorderScreen() {
  return (
    <Screen>
      <TabHeader title="Recorder" />
    </Screen>
  );
}
