import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { type AndroidManifest, compileModsAsync, type InfoPlist, XML } from 'expo/config-plugins';
import { PALETTES } from '@/constants/tokens';
import { version } from '../../package.json';
import withDataExtractionRules from '../../plugins/withDataExtractionRules';

const PROJECT_ROOT = path.join(__dirname, '../..');

interface NativeFiles {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist };
}

/** Runs the config plugins as a prebuild would, without writing the native projects. */
function resolveConfig(variant?: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { _internal: internal, ...config }: ExpoConfig = JSON.parse(output);
  const { android, ios }: NativeFiles = internal?.modResults;
  const { 'uses-permission': permissions = [], application = [] } = android.manifest.manifest;
  const listPermissions = (mergeRule?: string) =>
    permissions
      .filter(({ $: attributes }) => attributes['tools:node'] === mergeRule)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
      .sort();

  return {
    config,
    infoPlist: ios.infoPlist,
    application: application[0],
    requestedPermissions: listPermissions(),
    removedPermissions: listPermissions('remove'),
  };
}

describe('the default config', () => {
  let release: ReturnType<typeof resolveConfig>;
  const findPluginOptions = (name: string): unknown =>
    release.config.plugins?.find((plugin) => plugin[0] === name)?.[1];

  beforeAll(() => {
    release = resolveConfig();
  });

  test('has the release name, identifiers and version', () => {
    expect(release.config).toMatchObject({
      name: 'Pegbox',
      version,
      ios: { bundleIdentifier: 'com.pegbox.app' },
      android: { package: 'com.pegbox.app' },
    });
  });

  test('requests only audio and vibration permissions', () => {
    expect(release.requestedPermissions).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('removes the network, storage and overlay permissions that libraries declare', () => {
    expect(release.removedPermissions).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('turns Android backups off', () => {
    expect(release.application.$['android:allowBackup']).toBe('false');
  });

  test('declares data extraction rules', () => {
    expect(release.application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  test('declares one Android service, for media playback', () => {
    expect(release.application.service).toMatchObject([
      { $: { 'android:foregroundServiceType': 'mediaPlayback' } },
    ]);
  });

  test('allows background audio on iOS', () => {
    expect(release.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('asks only for the microphone on iOS, in its own wording', () => {
    const usageEntries = Object.entries(release.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(usageEntries).toEqual([
      ['NSMicrophoneUsageDescription', expect.stringMatching(/^Pegbox uses the microphone/)],
    ]);
  });

  test('has neither the development client’s scheme nor its local network keys', () => {
    const nativeConfig = JSON.stringify([release.infoPlist, release.application]);
    expect(nativeConfig).not.toMatch(/exp\+pegbox|Bonjour|LocalNetwork|ArbitraryLoads/);
  });

  test('is portrait on phones and tablets', () => {
    expect(release.config).toMatchObject({
      orientation: 'portrait',
      ios: { supportsTablet: true, requireFullScreen: true },
    });
  });

  test('enables React Compiler', () => {
    expect(release.config.experiments?.reactCompiler).toBe(true);
  });

  test('builds the audio library without its optional binaries', () => {
    expect(findPluginOptions('react-native-audio-api')).toEqual({
      disableFFmpeg: true,
      disableStaticExternalLibs: true,
    });
  });

  test('gives the splash screen the background of each theme', () => {
    expect(findPluginOptions('expo-splash-screen')).toMatchObject({
      backgroundColor: PALETTES.light.background,
      dark: { backgroundColor: PALETTES.dark.background },
    });
  });

  test('refers only to images that exist', () => {
    const imagePaths = JSON.stringify(release.config).match(/assets\/[\w-]+\.png/g) ?? [];
    expect(imagePaths).toHaveLength(5);
    expect(imagePaths.filter((image) => !existsSync(path.join(PROJECT_ROOT, image)))).toEqual([]);
  });
});

describe('the development variant', () => {
  let development: ReturnType<typeof resolveConfig>;

  beforeAll(() => {
    development = resolveConfig('development');
  });

  test('installs beside the release', () => {
    expect(development.config).toMatchObject({
      name: 'Pegbox Dev',
      ios: { bundleIdentifier: 'com.pegbox.app.dev' },
      android: { package: 'com.pegbox.app.dev' },
    });
  });

  test('can reach Metro', () => {
    expect(development.requestedPermissions).toContain('INTERNET');
    expect(development.infoPlist.NSBonjourServices).toEqual(['_expo._tcp']);
  });

  test('has the development client’s scheme', () => {
    expect(JSON.stringify(development.infoPlist.CFBundleURLTypes)).toContain('exp+pegbox');
  });
});

describe('the data extraction rules plugin', () => {
  let projectRoot: string;
  const resolveSourcePath = (name = '') => path.join(projectRoot, 'android/app/src/main', name);

  beforeEach(() => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'pegbox-prebuild-'));
    mkdirSync(resolveSourcePath(), { recursive: true });
    writeFileSync(
      resolveSourcePath('AndroidManifest.xml'),
      '<manifest><application android:name=".MainApplication" /></manifest>',
    );
  });

  afterEach(() => rmSync(projectRoot, { recursive: true }));

  test('writes a resource that excludes private storage from device transfer', async () => {
    const config = withDataExtractionRules({ name: 'Pegbox', slug: 'pegbox' });
    await compileModsAsync(config, { projectRoot, platforms: ['android'] });

    const rulesPath = resolveSourcePath('res/xml/data_extraction_rules.xml');
    const expectedExclusions = ['file', 'database', 'sharedpref', 'root'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(await XML.readXMLAsync({ path: rulesPath })).toEqual({
      'data-extraction-rules': { 'device-transfer': [{ exclude: expectedExclusions }] },
    });
  });
});
