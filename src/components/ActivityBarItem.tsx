import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorToken, MAX_FIXED_TEXT_SCALE, RADIUS, SPACING } from '@/constants/tokens';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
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

const MIN_ITEM_WIDTH = 140;
const MIN_DETAIL_WIDTH = 70;

function ItemDetail({ text }: { text?: string }) {
  const { width, onLayout } = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.detail}>
      {width >= MIN_DETAIL_WIDTH && (
        <AppText
          size="caption"
          color="muted"
          maxScale={MAX_FIXED_TEXT_SCALE}
          numberOfLines={1}
          style={styles.detailText}
        >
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
  // Explicit, because Yoga measures a row that has a growing child as the full available width.
  const flexBasis = MIN_ITEM_WIDTH * Math.min(useTextScale(), MAX_FIXED_TEXT_SCALE);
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
    <Surface style={[styles.item, { flexBasis, borderColor: palette[color] }]}>
      <Touchable label={`Open ${toolName}, ${title}`} onPress={openTool} style={styles.link}>
        <Icon icon={icon} size={20} color={color} />
        <AppText
          weight="semibold"
          isTabular
          maxScale={MAX_FIXED_TEXT_SCALE}
          numberOfLines={1}
          style={styles.title}
        >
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
    marginTop: SPACING.xs,
    marginBottom: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm },
  title: { flexShrink: 1, paddingLeft: 5 },
  detail: { flex: 1 },
  detailText: { paddingLeft: SPACING.sm },
});
