import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import type { TextInput as GestureTextInput } from 'react-native-gesture-handler';
import {
  FONT_FAMILY,
  FONT_SIZE,
  MAX_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { ExtraTextScaleContext } from '@/hooks/useTextScale';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useControlColor } from './Surface';

// `maxLength` is excluded because it counts UTF-16 code units and can split an emoji.
interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown in the field instead of the visible label. */
  icon?: LucideIcon;
  error?: string;
  /** A control at the end of the field, such as a clear button. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  icon,
  error,
  accessory,
  autoFocus,
  style,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const controlColor = useControlColor();
  const fontSize = FONT_SIZE.body * use(ExtraTextScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  const validBorderColor = isFocused ? 'accentInk' : controlColor;
  const inputRef = useRef<TextInput & GestureTextInput>(null);

  // On iOS the native `autoFocus` ignores `selectTextOnFocus`, which `focus()` applies.
  useEffect(() => {
    if (autoFocus) inputRef.current?.focus();
  }, [autoFocus]);

  return (
    <View style={styles.container}>
      {!icon && (
        <AppText size="caption" weight="medium" color="muted">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.field,
          {
            backgroundColor: palette[controlColor],
            borderColor: palette[error === undefined ? validBorderColor : 'danger'],
          },
        ]}
      >
        {icon && <Icon icon={icon} size={20} color="accentInk" />}
        <Input
          ref={inputRef}
          accessibilityLabel={label}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accentInk}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { color: palette.text, fontSize },
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
          {...inputProps}
        />
        {accessory}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <AppText role="alert" size="caption" color="danger">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    fontFamily: FONT_FAMILY.regular,
    // The border of the field shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
});
