import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Surface } from '@/components/Surface';

interface TapAreaProps {
  label: string;
  onTap: (timeMs: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const TAP_FLASH_MS = 180;

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Reports each touch down with the system's timestamp, which a busy thread does not distort. */
export function TapArea({ label, onTap, style, children }: TapAreaProps) {
  return (
    <Surface
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onTap(performance.now())}
      onStartShouldSetResponder={() => true}
      // Unlike `onResponderGrant`, this also reports a second finger while the first is down.
      onResponderStart={({ nativeEvent }) => onTap(nativeEvent.timestamp)}
      style={[styles.area, style]}
    >
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
