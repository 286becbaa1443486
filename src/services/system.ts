import type { ThemePreference } from '@/lib/settings';
import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  /** iOS's transient `inactive` state counts as the foreground. */
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Haptics {
  readonly hasMotor: boolean;
  vibrateBeat(isAccented: boolean): void;
  vibrateAlert(): void;
}

export interface KeepAwake {
  /** The screen stays on while at least one tag is enabled. */
  setEnabled(tag: string, isEnabled: boolean): void;
}

export interface ScreenReader {
  isEnabled(): boolean;
  announce(message: string): void;
}

export interface SystemUi {
  /** Applies the theme to the native root view and to native controls such as the keyboard. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
  hideSplashScreen(): void;
}
