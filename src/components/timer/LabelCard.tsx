import Tag from 'lucide-react-native/icons/tag';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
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
        placeholder="Add a label"
        returnKeyType="done"
        value={labelText}
        error={error}
        onChangeText={setLabelText}
      />
      {error === undefined && recentLabels.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Recent labels"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
          style={styles.chipScroller}
        >
          {recentLabels.map((label) => (
            <Chip
              key={label}
              text={label}
              isSelected={areLabelsEquivalent(label, labelText)}
              onPress={() => toggleLabel(label)}
              style={styles.chip}
            />
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  // The chips scroll to the card's edges, and their touch areas extend into its padding.
  chipScroller: { marginHorizontal: -SPACING.md, marginBottom: -SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  chip: { maxWidth: 200 },
});
