import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function ClipPlayerScreen() {
  return (
    <Screen>
      <TabHeader title="ClipPlayer" />
    </Screen>
  );
}
