import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withMainActivity
} from 'expo/config-plugins';

type TIntentFilter = AndroidConfig.Manifest.ManifestIntentFilter;

const DIARY = 'DiaryActivity';
// Its source is in plugins/android/.
const LAUNCHER = '.LauncherActivity';

const isLauncher = ({ category = [] }: TIntentFilter): boolean =>
  category.some(({ $ }) => $['android:name'] === 'android.intent.category.LAUNCHER');

/**
 * To change the icon, the icon library disables every other component whose name starts with
 * MainActivity. Android then removes the task that was started through it, even from under a file
 * picker. So the diary's activity gets another name, and each icon is an alias of a small activity
 * in a task of its own, which starts the diary and finishes.
 */
const withLauncherAliases: ConfigPlugin = (base) => {
  const renamed = withMainActivity(base, (config) => {
    config.modResults.contents = config.modResults.contents
      .replaceAll('MainActivity', DIARY)
      // From Android 12 the template leaves Back to the system, which spares only a launcher's activity.
      .replace('Build.VERSION.SDK_INT <= Build.VERSION_CODES.R', 'isTaskRoot');
    return config;
  });

  return withAndroidManifest(renamed, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    const diary = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
    const filters = diary['intent-filter'] ?? [];
    const defaultIcon = { 'android:name': '.MainActivity', 'android:exported': 'true' } as const;
    const otherIcons = (application['activity-alias'] ?? []).flatMap(({ $ }) => $ ?? []);

    diary.$['android:name'] = `.${DIARY}`;
    diary['intent-filter'] = filters.filter((filter) => !isLauncher(filter));
    application.activity?.push({
      $: {
        'android:name': LAUNCHER,
        'android:exported': 'true',
        'android:taskAffinity': `${config.android?.package}.launcher`,
        'android:excludeFromRecents': 'true',
        'android:noHistory': 'true',
        'android:theme': '@android:style/Theme.Translucent.NoTitleBar'
      }
    });
    application['activity-alias'] = [defaultIcon, ...otherIcons].map((attributes) => ({
      $: { ...attributes, 'android:targetActivity': LAUNCHER },
      'intent-filter': filters.filter(isLauncher)
    }));
    return config;
  });
};

export default withLauncherAliases;
