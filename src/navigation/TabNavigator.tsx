import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BpmTapScreen } from '@/screens/BpmTapScreen';
import { FrequencyTableScreen } from '@/screens/FrequencyTableScreen';
import { MetronomeScreen } from '@/screens/MetronomeScreen';
import { PracticeTimerScreen } from '@/screens/PracticeTimerScreen';
import { PresetLibraryScreen } from '@/screens/PresetLibraryScreen';
import { RecorderScreen } from '@/screens/RecorderScreen';
import { SessionHistoryScreen } from '@/screens/SessionHistoryScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { ToneGeneratorScreen } from '@/screens/ToneGeneratorScreen';
import { ToolsScreen } from '@/screens/ToolsScreen';
import { TunerScreen } from '@/screens/TunerScreen';
import type { TabParams, ToolsStackParams, TunerStackParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const TunerStack = createNativeStackNavigator<TunerStackParams>();
const ToolsStack = createNativeStackNavigator<ToolsStackParams>();

// Each screen draws its own header, so that its glow extends behind it.
const SCREEN_OPTIONS = { headerShown: false };

function TunerNavigator() {
  return (
    <TunerStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <TunerStack.Screen name="Tuner" component={TunerScreen} />
      <TunerStack.Screen name="PresetLibrary" component={PresetLibraryScreen} />
    </TunerStack.Navigator>
  );
}

function ToolsNavigator() {
  return (
    <ToolsStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <ToolsStack.Screen name="Tools" component={ToolsScreen} />
      <ToolsStack.Screen name="BpmTap" component={BpmTapScreen} />
      <ToolsStack.Screen name="ToneGenerator" component={ToneGeneratorScreen} />
      <ToolsStack.Screen name="FrequencyTable" component={FrequencyTableScreen} />
      <ToolsStack.Screen name="PracticeTimer" component={PracticeTimerScreen} />
      <ToolsStack.Screen name="SessionHistory" component={SessionHistoryScreen} />
    </ToolsStack.Navigator>
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="TunerTab" component={TunerNavigator} />
      <Tabs.Screen name="Metronome" component={MetronomeScreen} />
      <Tabs.Screen name="ToolsTab" component={ToolsNavigator} />
      <Tabs.Screen name="Recorder" component={RecorderScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
