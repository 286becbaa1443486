import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function BpmTapScreen() {
  return (
    <Screen>
      <TabHeader title="BpmTap" />
    </Screen>
  );
}
