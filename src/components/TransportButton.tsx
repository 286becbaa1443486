import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from './Button';

interface TransportButtonProps {
  startLabel: string;
  isPlaying: boolean;
  onStart: () => void;
  onStop: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The main button of a tool that plays until it is stopped. */
export function TransportButton({
  startLabel,
  isPlaying,
  onStart,
  onStop,
  style,
}: TransportButtonProps) {
  return (
    <Button
      label={isPlaying ? 'Stop' : startLabel}
      icon={isPlaying ? Square : Play}
      isIconFilled
      onPress={isPlaying ? onStop : onStart}
      style={style}
    />
  );
}
