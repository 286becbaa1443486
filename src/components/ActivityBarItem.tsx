import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import {
  type ColorToken,
  MAX_FIXED_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Surface } from './Surface';
import { Touchable } from './Touchable';

export const FocusedScreenContext = createContext<string | undefined>(undefined);

interface ActivityBarItemProps {
  /** The tool's screen. The item opens it, and is hidden while it is focused. */
  screenName: 'Metronome' | 'Recorder' | 'ToneGenerator' | 'PracticeTimer';
  toolName: string;
  icon: LucideIcon;
  color?: ColorToken;
  title: string;
  detail?: string;
  action: { label: string; icon: LucideIcon; onPress: () => void };
}

/** One running tool in the bar above the tabs. */
export function ActivityBarItem({
  screenName,
  toolName,
  icon,
  color = 'accentInk',
  title,
  detail,
  action,
}: ActivityBarItemProps) {
  const palette = usePalette();
  const navigation = useNavigation();
  if (use(FocusedScreenContext) === screenName) return null;

  function openTool() {
    if (screenName === 'Metronome' || screenName === 'Recorder') {
      navigation.navigate('Tabs', { screen: screenName });
    } else {
      navigation.navigate('Tabs', {
        screen: 'ToolsTab',
        params: { screen: screenName, initial: false, pop: true },
      });
    }
  }

  return (
    <Surface style={[styles.item, { borderColor: palette[color] }]}>
      <Touchable label={`Open ${toolName}, ${title}`} onPress={openTool} style={styles.link}>
        <Icon icon={icon} color={color} />
        <AppText weight="semibold" isTabular maxScale={MAX_FIXED_TEXT_SCALE} numberOfLines={1}>
          {title}
        </AppText>
        <AppText
          size="caption"
          color="muted"
          maxScale={MAX_FIXED_TEXT_SCALE}
          numberOfLines={1}
          style={styles.detail}
        >
          {detail}
        </AppText>
      </Touchable>
      <IconButton {...action} iconSize={20} isIconFilled />
    </Surface>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    // Without a fixed height, Yoga gives a row with a growing child the full available width.
    height: MIN_TOUCH_SIZE + 2,
    marginTop: SPACING.xs,
    marginBottom: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  link: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_TOUCH_SIZE,
    paddingLeft: 10,
  },
  // Its base width is 0, so the detail uses only spare space and never makes the bar wrap.
  detail: { flexGrow: 1, width: 0 },
});
