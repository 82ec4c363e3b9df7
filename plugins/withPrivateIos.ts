import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withEntitlementsPlist
} from 'expo/config-plugins';

// The photos, SQLite's folder and MMKV's folder all lie inside Documents.
const EXCLUDE_FROM_BACKUP = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`;

/** Keeps the diary out of iCloud backups, and takes back the push entitlement. */
const withPrivateIos: ConfigPlugin = (base) => {
  const excluded = withAppDelegate(base, (config) => {
    // Throws if the template has changed, rather than leave the diary in the backup.
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      tag: 'exclude-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //'
    }).contents;
    return config;
  });

  // expo-notifications always adds it, although a local notification needs none.
  return withEntitlementsPlist(excluded, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
};

export default withPrivateIos;
