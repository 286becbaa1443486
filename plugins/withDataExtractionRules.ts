import { cp } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const FILE_NAME = `${RESOURCE_NAME}.xml`;

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(__dirname, FILE_NAME),
        path.join(platformProjectRoot, 'app/src/main/res/xml', FILE_NAME),
      );
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/** Disables device-to-device transfer, which ignores `allowBackup` on Android 12 and later. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withRulesAttribute(withRulesResource(config));

// Expo loads a plugin from its default export.
export default withDataExtractionRules;
