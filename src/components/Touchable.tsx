import { createAnimatedPressable } from 'pressto';
import type { ReactNode } from 'react';
import { Platform, Pressable, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps {
  /** The accessible name. It is required, so that no control can be written without one. */
  label: string;
  hint?: string;
  role?: 'button' | 'radio' | 'switch' | 'tab';
  /** The state of a radio, a switch or a tab. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  onPressOut?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESS_ANIMATION = { duration: 100 };

/** `progress` is 0 at rest and 1 when pressed. */
function getPressStyle(progress: number, isDisabled: boolean): ViewStyle {
  'worklet';
  return {
    opacity: isDisabled ? 0.4 : 1 - 0.35 * progress,
    transform: [{ scale: 1 - 0.03 * progress }],
  };
}

const NativeButton = createAnimatedPressable<boolean>((progress, { metadata: isDisabled }) => {
  'worklet';
  return getPressStyle(progress, isDisabled);
});

/** Android's touch sound is disabled, because it would reach the tuner and recordings. */
export function Touchable({
  label,
  hint,
  role = 'button',
  isSelected,
  isDisabled = false,
  onPress,
  style,
  ...otherProps
}: TouchableProps) {
  const sharedProps = {
    ...otherProps,
    accessibilityLabel: label,
    accessibilityHint: hint,
    // VoiceOver has no trait for a tab, and presents a selected button in a tab bar as one.
    accessibilityRole: role === 'tab' && Platform.OS === 'ios' ? 'button' : role,
    accessibilityState: { disabled: isDisabled },
    'aria-disabled': isDisabled,
    disabled: isDisabled,
    onPress: () => onPress(),
  };

  if (role === 'button') {
    // Android's native button accepts a click from TalkBack, but not from Switch Access.
    const activationProps = Platform.OS === 'android' && {
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: isDisabled ? undefined : sharedProps.onPress,
    };
    return (
      <NativeButton
        {...sharedProps}
        {...activationProps}
        animationConfig={PRESS_ANIMATION}
        metadata={isDisabled}
        rippleColor="transparent"
        touchSoundDisabled
        style={style}
      />
    );
  }
  // The native button does not report a checked state to VoiceOver.
  return (
    <Pressable
      {...sharedProps}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'tab' ? undefined : isSelected}
      android_disableSound
      style={({ pressed }) => [style, getPressStyle(Number(pressed), isDisabled)]}
    />
  );
}
