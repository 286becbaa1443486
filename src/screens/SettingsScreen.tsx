import Database from 'lucide-react-native/icons/database';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import Mic from 'lucide-react-native/icons/mic';
import Palette from 'lucide-react-native/icons/palette';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { ChoiceOption } from '@/components/choice';
import { DeleteSessionsRow } from '@/components/history/DeleteSessionsRow';
import { Divider, OptionRow } from '@/components/OptionRow';
import { DeleteRecordingsRow } from '@/components/recorder/DeleteRecordingsRow';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SegmentPicker } from '@/components/SegmentPicker';
import { MicrophoneRow, QualityRow } from '@/components/settings/RecorderSettingsRows';
import { TunerSettingsRows } from '@/components/settings/TunerSettingsRows';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/hooks/useServices';
import { useStores, useStoreValue } from '@/hooks/useStores';
import type { ThemePreference } from '@/lib/settings';

const THEME_OPTIONS: ChoiceOption<ThemePreference>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export function SettingsScreen() {
  const { appVersion } = useServices();
  const { update } = useStores().settings;
  const selectedTheme = useStoreValue('settings', (settings) => settings.theme);

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
        <Card title="Tuner" icon={Gauge}>
          <TunerSettingsRows />
        </Card>
        <Card title="Recorder" icon={Mic}>
          <QualityRow />
          <Divider />
          <MicrophoneRow />
        </Card>
        <Card title="Theme" icon={Palette}>
          <SegmentPicker
            label="Theme"
            options={THEME_OPTIONS}
            value={selectedTheme}
            onChange={(theme) => update({ theme })}
            style={styles.themePicker}
          />
        </Card>
        <Card title="Your data" icon={Database}>
          <DeleteRecordingsRow />
          <Divider />
          <DeleteSessionsRow />
        </Card>
        <Card title="About" icon={Info}>
          <OptionRow label="Pegbox">
            <AppText color="muted">Version {appVersion}</AppText>
          </OptionRow>
          <Divider />
          <View style={styles.aboutText}>
            <AppText size="label" color="muted">
              Sound stays on this device. Pegbox has no account, no ads and no use for the internet.
            </AppText>
            <AppText size="label" color="muted">
              The tuner works best in a quiet room, close to the instrument. It does not replace
              professional equipment.
            </AppText>
          </View>
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  themePicker: { marginTop: SPACING.sm, marginBottom: SPACING.lg },
  aboutText: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
