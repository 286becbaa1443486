import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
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

function ToastCard({
  icon,
  color,
  message,
}: {
  icon: LucideIcon;
  color: ColorToken;
  message?: string;
}) {
  const palette = usePalette();
  if (!message) return null;
  return (
    <Surface onTouchEnd={() => Toast.hide()} style={[styles.card, { borderColor: palette[color] }]}>
      <Icon icon={icon} color={color} />
      <AppText size="label" maxScale={MAX_FIXED_TEXT_SCALE} style={styles.message}>
        {message}
      </AppText>
    </Surface>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1 }) => <ToastCard icon={Info} color="muted" message={text1} />,
  warning: ({ text1 }) => <ToastCard icon={TriangleAlert} color="accentInk" message={text1} />,
  error: ({ text1 }) => <ToastCard icon={CircleAlert} color="danger" message={text1} />,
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
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '94%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 52,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1 },
});
