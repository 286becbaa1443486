import Tag from 'lucide-react-native/icons/tag';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { areLabelsEquivalent } from '@/lib/history/labels';

export function LabelCard({ error }: { error?: string }) {
  const labelText = useStoreValue('timer', (timer) => timer.labelText);
  const setLabelText = useStoreValue('timer', (timer) => timer.setLabelText);
  const recentLabels = useStoreValue('history', (history) => history.recentLabels);

  function toggleLabel(label: string) {
    Keyboard.dismiss();
    void setLabelText(areLabelsEquivalent(label, labelText) ? '' : label);
  }

  return (
    <Card style={styles.card}>
      <TextField
        label="Label"
        icon={Tag}
        placeholder="Label (optional)"
        returnKeyType="done"
        value={labelText}
        error={error}
        onChangeText={setLabelText}
      />
      {recentLabels.length > 0 && (
        <View role="radiogroup" aria-label="Recent labels" style={styles.chips}>
          {recentLabels.map((label) => (
            <Chip
              key={label}
              text={label}
              isSelected={areLabelsEquivalent(label, labelText)}
              onPress={() => toggleLabel(label)}
              style={styles.chip}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  // A chip's touch area is taller than its pill, which the negative margin offsets.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  chip: { maxWidth: '48%' },
});
