import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function PresetEditorScreen() {
  return (
    <Screen>
      <TabHeader title="PresetEditor" />
    </Screen>
  );
}
