import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePalette } from '@/hooks/usePalette';
import { ClipPlayerScreen } from '@/screens/ClipPlayerScreen';
import { PresetEditorScreen } from '@/screens/PresetEditorScreen';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  const { background } = usePalette();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        <RootStack.Screen name="PresetEditor" component={PresetEditorScreen} />
        {/* Contained, because any other modal would cover the app's sheets and toasts on iOS. */}
        <RootStack.Screen
          name="ClipPlayer"
          component={ClipPlayerScreen}
          options={{ presentation: 'containedTransparentModal', animation: 'slide_from_bottom' }}
        />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
