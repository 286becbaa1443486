import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function PracticeTimerScreen() {
  return (
    <Screen>
      <TabHeader title="PracticeTimer" />
    </Screen>
  );
}
