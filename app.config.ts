import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';
import { version } from './package.json';

const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development';
const APP_ID = IS_DEVELOPMENT ? 'com.pegbox.app.dev' : 'com.pegbox.app';

// The `background` values of src/constants/tokens.ts. Expo cannot import TypeScript from here.
const BACKGROUND_COLORS = { light: '#ECEFF4', dark: '#1C1C1C' };

const MICROPHONE_USAGE =
  'Pegbox uses the microphone to tune your instrument and record your practice. ' +
  'Sound never leaves this device.';

// Expo's template and the file system libraries declare these. Only Metro needs the network.
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  ...(IS_DEVELOPMENT ? [] : ['android.permission.INTERNET']),
];

/** Removes the keys that Expo's template and expo-dev-client add in order to reach Metro. */
const withoutLocalNetworkKeys: ConfigPlugin = (baseConfig) =>
  withInfoPlist(baseConfig, (plistConfig) => {
    delete plistConfig.modResults.NSAppTransportSecurity;
    delete plistConfig.modResults.NSBonjourServices;
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    return plistConfig;
  });

const config: ExpoConfig = {
  name: IS_DEVELOPMENT ? 'Pegbox Dev' : 'Pegbox',
  slug: 'pegbox',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    // An iPad app that allows multitasking must support every orientation.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: BACKGROUND_COLORS.dark,
    },
  },
  plugins: [
    // Its defaults add iOS background audio and Android's media playback service.
    ['react-native-audio-api', { disableFFmpeg: true, disableStaticExternalLibs: true }],
    // Background playback would add a second media service.
    ['expo-audio', { microphonePermission: MICROPHONE_USAGE, enableBackgroundPlayback: false }],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-dev-client', { addGeneratedScheme: IS_DEVELOPMENT }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    './plugins/withDataExtractionRules',
  ],
  experiments: { reactCompiler: true },
};

export default IS_DEVELOPMENT ? config : withoutLocalNetworkKeys(config);
