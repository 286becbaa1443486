import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ThemeProvider } from '@/components/ThemeProvider';
import { ToastHost, toastNotifier } from '@/components/ToastHost';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { useStoreLoader } from '@/hooks/useStoreLoader';
import { StoresContext, useStoreValue } from '@/hooks/useStores';
import { ExtraTextScaleContext } from '@/hooks/useTextScale';
import { ConfirmDialog } from '@/modals/ConfirmDialog';
import { SheetProvider } from '@/modals/SheetProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorScreen } from '@/screens/ErrorScreen';
import type { Services } from '@/services';

interface AppProps {
  services: Services;
  /** Enlarges text on a platform that has no system text size. */
  textScale?: number;
}

const FONTS = { Rubik_400Regular, Rubik_500Medium, Rubik_600SemiBold };

export function App({ services, textScale = 1 }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ExtraTextScaleContext value={textScale}>
            <AppLoader />
          </ExtraTextScaleContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing, behind the splash screen, until the fonts and the stored data have loaded. */
function AppLoader() {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { stores, hasFailed, retryLoad } = useStoreLoader(useServices(), toastNotifier);

  if (!areFontsLoaded && !fontError) return null;
  if (stores) {
    return (
      <StoresContext value={stores}>
        <LoadedApp />
      </StoresContext>
    );
  }
  if (!hasFailed) return null;
  return (
    <ThemeProvider preference="system">
      <ErrorScreen
        title="Pegbox couldn’t open its data"
        message="Nothing has been deleted. If this phone’s storage is full, free some space first."
        onRetry={retryLoad}
      />
    </ThemeProvider>
  );
}

function LoadedApp() {
  const { logError } = useServices();
  const theme = useStoreValue('settings', (settings) => settings.theme);
  const stopMetronome = useStoreValue('metronome', (state) => state.stopMetronome);

  // Removing the app from Android's recent apps unmounts it, but its playback service lives on.
  useEffect(() => () => void stopMetronome(), [stopMetronome]);

  return (
    <ThemeProvider preference={theme}>
      <ErrorBoundary FallbackComponent={RenderErrorScreen} onError={logError}>
        <SheetProvider>
          <RootNavigator />
        </SheetProvider>
        <ConfirmDialog />
      </ErrorBoundary>
      <ToastHost />
      <DoubleTapGuard />
    </ThemeProvider>
  );
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Your presets, sessions and clips are safe."
      onRetry={resetErrorBoundary}
    />
  );
}
