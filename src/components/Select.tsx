import { Picker, type PickerProps } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FONT_FAMILY, MIN_TOUCH_SIZE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { Sheet } from '@/modals/Sheet';
import { Button } from './Button';
import { Chip, Pill } from './Chip';
import type { ChoiceProps } from './choice';

function findSelectedLabel<Value>({ options, value }: ChoiceProps<Value>): string {
  return options.find((option) => option.value === value)?.label ?? '';
}

/** Items are keyed by index, because the picker converts their values to strings. */
function OptionPicker<Value>({
  label,
  options,
  value,
  onChange,
  ...pickerProps
}: ChoiceProps<Value> & Pick<PickerProps, 'style' | 'itemStyle' | 'accessibilityLabel'>) {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(options.findIndex((option) => option.value === value))}
      onValueChange={(index) => onChange(options[Number(index)].value)}
      {...pickerProps}
    >
      {options.map((option, index) => (
        <Picker.Item key={option.label} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );
}

/** On iOS the picker is an inline wheel, so it opens in a sheet and applies its value on close. */
function WheelSelect<Value>(props: ChoiceProps<Value>) {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const [wheelValue, setWheelValue] = useState(props.value);
  const selectedLabel = findSelectedLabel(props);

  function openSheet() {
    setWheelValue(props.value);
    setIsOpen(true);
  }

  function closeSheet() {
    setIsOpen(false);
    if (wheelValue !== props.value) props.onChange(wheelValue);
  }

  return (
    <>
      <Chip
        label={`${props.label}, ${selectedLabel}`}
        text={selectedLabel}
        hasChevron
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} title={props.label} onClose={closeSheet}>
        <OptionPicker
          {...props}
          value={wheelValue}
          onChange={setWheelValue}
          itemStyle={{ color: palette.text, fontFamily: FONT_FAMILY.regular }}
        />
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}

/** Elsewhere the picker opens its own list, so it lies transparent over the pill. */
function DialogSelect<Value>(props: ChoiceProps<Value>) {
  const selectedLabel = findSelectedLabel(props);
  // TalkBack reads the label in place of the selected item.
  const spokenLabel = Platform.OS === 'android' ? `${props.label}, ${selectedLabel}` : props.label;

  return (
    <View style={styles.container}>
      <View aria-hidden>
        <Pill text={selectedLabel} hasChevron />
      </View>
      <OptionPicker {...props} accessibilityLabel={spokenLabel} style={styles.overlayPicker} />
    </View>
  );
}

export const Select = Platform.OS === 'ios' ? WheelSelect : DialogSelect;

const styles = StyleSheet.create({
  container: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  // TalkBack skips a view whose opacity is exactly 0.
  overlayPicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.002 },
});
