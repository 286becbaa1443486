import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function PresetLibraryScreen() {
  return (
    <Screen>
      <TabHeader title="PresetLibrary" />
    </Screen>
  );
}
