import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import {
  type ColorToken,
  MAX_CONTENT_WIDTH,
  MAX_FIXED_TEXT_SCALE,
  RADIUS,
  SPACING,
} from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import type { Notifier } from '@/store/notifier';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Surface } from './Surface';

interface PendingToast {
  type: 'info' | 'warning' | 'error';
  message: string;
}

const VISIBILITY_MS = 5000;

// A toast waits here until the host has mounted and the app is in the foreground.
const usePendingToast = create<PendingToast | null>(() => null);

export const toastNotifier: Notifier = {
  showInfo: (message) => usePendingToast.setState({ type: 'info', message }),
  showWarning: (message) => usePendingToast.setState({ type: 'warning', message }),
  showError: (message) => usePendingToast.setState({ type: 'error', message }),
};

interface ToastCardProps extends Pick<ToastConfigParams<unknown>, 'text1' | 'isVisible' | 'hide'> {
  icon: LucideIcon;
  color: ColorToken;
}

function ToastCard({ icon, color, text1: message, isVisible, hide }: ToastCardProps) {
  const palette = usePalette();
  if (!message) return null;
  return (
    // The library keeps a hidden toast mounted above the top of the screen.
    <Pressable
      aria-hidden={!isVisible}
      tabIndex={isVisible ? 0 : -1}
      android_disableSound
      onPress={() => hide()}
      style={styles.toast}
    >
      <Surface style={[styles.card, { borderColor: palette[color] }]}>
        <Icon icon={icon} color={color} />
        <AppText size="label" maxScale={MAX_FIXED_TEXT_SCALE} style={styles.message}>
          {message}
        </AppText>
      </Surface>
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: (params) => <ToastCard {...params} icon={Info} color="muted" />,
  warning: (params) => <ToastCard {...params} icon={TriangleAlert} color="accentInk" />,
  error: (params) => <ToastCard {...params} icon={CircleAlert} color="danger" />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { appLifecycle, screenReader } = useServices();
  const isInForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);
  const pendingToast = usePendingToast();

  useEffect(() => {
    if (!pendingToast || !isInForeground) return;
    Toast.show({ type: pendingToast.type, text1: pendingToast.message });
    screenReader.announce(pendingToast.message);
    usePendingToast.setState(null, true);
  }, [pendingToast, isInForeground, screenReader]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="info"
      topOffset={insets.top + SPACING.sm}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '94%', maxWidth: MAX_CONTENT_WIDTH },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1 },
});
