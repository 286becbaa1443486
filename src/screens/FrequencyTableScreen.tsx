import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function FrequencyTableScreen() {
  return (
    <Screen>
      <TabHeader title="FrequencyTable" />
    </Screen>
  );
}
