import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Android starts upright, as expo-screen-orientation's plugin has iOS do. The reader lifts this. */
const withUprightStart: ConfigPlugin = (base) =>
  withAndroidManifest(base, (config) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
    activity.$['android:screenOrientation'] = 'portrait';
    return config;
  });

export default withUprightStart;
