import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListHeading, ListRow } from '@/components/ListRow';
import { FieldError } from '@/components/TextField';
import { SPACING } from '@/constants/tokens';
import { STRING_COUNT_RANGE } from '@/constants/tuner';
import type { Note } from '@/lib/notes';
import { appendString, removeString, replaceString, swapStrings } from '@/lib/stringEditing';
import { StringRow } from './StringRow';

interface StringListEditorProps {
  strings: Note[];
  error?: string;
  onChange: (strings: Note[]) => void;
}

export function StringListEditor({ strings, error, onChange }: StringListEditorProps) {
  return (
    <View>
      <ListHeading title={`Strings (${strings.length} of ${STRING_COUNT_RANGE.max})`} />
      {strings.map((note, index) => {
        const isLast = index === strings.length - 1;
        return (
          <ListRow key={index} isFirst={index === 0} isLast={isLast}>
            <StringRow
              stringNumber={index + 1}
              isLast={isLast}
              value={note}
              onChange={(replacement) => onChange(replaceString(strings, index, replacement))}
              onMove={(offset) => onChange(swapStrings(strings, index, index + offset))}
              onRemove={() => onChange(removeString(strings, index))}
            />
          </ListRow>
        );
      })}
      <FieldError message={error} />
      <Button
        label="Add string"
        variant="secondary"
        icon={Plus}
        isDisabled={strings.length >= STRING_COUNT_RANGE.max}
        onPress={() => onChange(appendString(strings))}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { marginTop: SPACING.md },
});
