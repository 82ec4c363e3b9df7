import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withMainActivity
} from 'expo/config-plugins';

type TIntentFilter = AndroidConfig.Manifest.ManifestIntentFilter;

const ACTIVITY = 'DiaryActivity';

const isLauncher = ({ category = [] }: TIntentFilter): boolean =>
  category.some(({ $ }) => $['android:name'] === 'android.intent.category.LAUNCHER');

/**
 * To change the icon, the icon library disables every other component whose name starts with
 * MainActivity. Were that the activity itself, Android would close the app, even under a file picker
 * or a permission question. So the activity gets another name, and each icon is an alias of it.
 */
const withLauncherAliases: ConfigPlugin = (base) => {
  const renamed = withMainActivity(base, (config) => {
    config.modResults.contents = config.modResults.contents.replaceAll('MainActivity', ACTIVITY);
    return config;
  });

  return withAndroidManifest(renamed, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
    const filters = activity['intent-filter'] ?? [];
    const defaultIcon = { 'android:name': '.MainActivity', 'android:exported': 'true' } as const;
    const otherIcons = (application['activity-alias'] ?? []).flatMap(({ $ }) => $ ?? []);

    activity.$['android:name'] = `.${ACTIVITY}`;
    activity['intent-filter'] = filters.filter((filter) => !isLauncher(filter));
    application['activity-alias'] = [defaultIcon, ...otherIcons].map((attributes) => ({
      $: { ...attributes, 'android:targetActivity': `.${ACTIVITY}` },
      'intent-filter': filters.filter(isLauncher)
    }));
    return config;
  });
};

export default withLauncherAliases;
