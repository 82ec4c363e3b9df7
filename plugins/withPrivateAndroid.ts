import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod
} from 'expo/config-plugins';

/** Adds the files in plugins/android/: no cloud backup, no network in a release, and the launcher. */
const withPrivateAndroid: ConfigPlugin = (base) => {
  const copied = withDangerousMod(base, [
    'android',
    async (config) => {
      const { projectRoot, platformProjectRoot } = config.modRequest;
      await cp(join(projectRoot, 'plugins/android'), join(platformProjectRoot, 'app/src'), {
        recursive: true
      });
      return config;
    }
  ]);

  return withAndroidManifest(copied, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return config;
  });
};

export default withPrivateAndroid;
