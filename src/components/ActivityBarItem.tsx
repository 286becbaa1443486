import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ColorToken,
  MAX_FIXED_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '@/constants/tokens';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { ignoreSecondTap } from './DoubleTapGuard';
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

const MIN_DETAIL_WIDTH = 70;

function ItemDetail({ text }: { text?: string }) {
  const { width, onLayout } = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.detail}>
      {width >= MIN_DETAIL_WIDTH && (
        <AppText size="caption" color="muted" maxScale={MAX_FIXED_TEXT_SCALE} numberOfLines={1}>
          {text}
        </AppText>
      )}
    </View>
  );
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
      navigation.navigate('Tabs', { screen: screenName }, { pop: true });
    } else {
      navigation.navigate(
        'Tabs',
        {
          screen: 'ToolsTab',
          params: { screen: screenName, initial: false, pop: true },
        },
        { pop: true },
      );
    }
  }

  function runAction() {
    ignoreSecondTap();
    action.onPress();
  }

  return (
    <Surface style={[styles.item, { borderColor: palette[color] }]}>
      <Touchable label={`Open ${toolName}, ${title}`} onPress={openTool} style={styles.link}>
        <Icon icon={icon} color={color} />
        <AppText weight="semibold" isTabular maxScale={MAX_FIXED_TEXT_SCALE} numberOfLines={1}>
          {title}
        </AppText>
        <ItemDetail text={detail} />
      </Touchable>
      <IconButton {...action} iconSize={20} isIconFilled onPress={runAction} />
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
  // The detail uses only spare width, so it never makes the bar wrap.
  detail: { flexGrow: 1, width: 1 },
});
