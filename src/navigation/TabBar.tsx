import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Metronome from 'lucide-react-native/icons/metronome';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import { Platform, StyleSheet, View } from 'react-native';
import { ActivityBar } from '@/components/ActivityBar';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Divider } from '@/components/OptionRow';
import { Touchable } from '@/components/Touchable';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import type { TabParams } from './routes';

const TABS: Record<keyof TabParams, { label: string; icon: LucideIcon }> = {
  TunerTab: { label: 'Tuner', icon: Gauge },
  Metronome: { label: 'Metronome', icon: Metronome },
  ToolsTab: { label: 'Tools', icon: LayoutGrid },
  Recorder: { label: 'Recorder', icon: Mic },
  Settings: { label: 'Settings', icon: Settings },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const focusedRoute = state.routes[state.index];

  function selectTab(route: typeof focusedRoute) {
    // A focused tab's stack responds to this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== focusedRoute) navigation.navigate(route.name);
  }

  return (
    <View style={{ backgroundColor: palette.background, paddingBottom: insets.bottom }}>
      <View style={styles.activityBar}>
        <ActivityBar
          focusedScreenName={getFocusedRouteNameFromRoute(focusedRoute) ?? focusedRoute.name}
        />
      </View>
      <Divider />
      <View accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'} style={styles.tabs}>
        {state.routes.map((route) => {
          const { label, icon } = TABS[route.name as keyof TabParams];
          const color = route === focusedRoute ? 'accentInk' : 'muted';
          return (
            <Touchable
              key={route.key}
              label={label}
              role="tab"
              isSelected={route === focusedRoute}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon icon={icon} size={24} color={color} />
              {/* Five labels fit a 320-point screen only at this size. */}
              <AppText size={11} color={color} maxScale={1} numberOfLines={1}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  activityBar: { paddingHorizontal: SPACING.sm },
  tabs: { alignSelf: 'center', flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, height: 58 },
});
