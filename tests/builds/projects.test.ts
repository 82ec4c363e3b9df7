import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { before, describe, test } from 'node:test';

import { AndroidConfig, XML } from 'expo/config-plugins';
import sharp from 'sharp';

import { THEME_NAMES, THEMES } from '../../src/lib/constants/themes';
import {
  createTemporaryFolder,
  getLinkedLibraries,
  readJson,
  readText,
  ROOT,
  runExpo
} from './tools';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'assets',
  'locales',
  'modules',
  'plugins'
];

const project = createTemporaryFolder();
const android = join(project, 'android/app/src');
const ios = join(project, 'ios/LuckyDiary');

const readManifest = async (...path) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(join(...path, 'AndroidManifest.xml')))
    .manifest;

// The parser that Expo's own plugins use.
const readPlist = () =>
  createRequire(require.resolve('expo/config-plugins'))('@expo/plist').default.parse(
    readText(ios, 'Info.plist')
  );

const readKotlin = (name) => readText(android, `main/java/app/luckydiary/lottery/${name}.kt`);

const readApplication = async () => (await readManifest(android, 'main')).application[0];

/** The permissions that are left once the manifests are merged, as Gradle does it. */
const getPermissions = async (variant) => {
  const libraries = getLinkedLibraries('android').map((name) =>
    join(ROOT, 'node_modules', name, 'android/src')
  );
  const folders = [android, ...libraries]
    .flatMap((source) => [join(source, 'main'), join(source, variant)])
    .filter((folder) => existsSync(join(folder, 'AndroidManifest.xml')));
  const manifests = await Promise.all(folders.map((folder) => readManifest(folder)));
  const uses = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const names = new Set(uses.map((use) => use['android:name']));
  for (const use of uses) if (use['tools:node'] === 'remove') names.delete(use['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
};

/** An icon is known by the ground in its corner. */
const assertIconOf = async (theme, path) => {
  const [...corner] = await sharp(path)
    .removeAlpha()
    .extract({ left: 8, top: 8, width: 1, height: 1 })
    .raw()
    .toBuffer();
  const hex = corner.map((part) => part.toString(16).padStart(2, '0')).join('');
  assert.equal(`#${hex.toUpperCase()}`, THEMES[theme].colors.ground, path);
};

before(() => {
  for (const name of PREBUILD_INPUTS)
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], project);
});

test('the projects need no other dependency or script', () => {
  assert.deepEqual(readJson(project, 'package.json'), readJson(ROOT, 'package.json'));
});

test('each project embeds the fonts that it draws', () => {
  const { MaterialSymbols, ...fonts } = readJson(ROOT, 'assets/fonts.json');
  const files = Object.values(fonts).map(({ file }) => basename(file));

  assert.deepEqual(
    readdirSync(join(android, 'main/assets/fonts')).sort(),
    [...files, basename(MaterialSymbols.file)].sort()
  );
  assert.deepEqual(readText(ios, 'Info.plist').match(/[\w-]+\.[ot]tf/g), files);
  for (const file of files)
    assert.ok(readText(`${ios}.xcodeproj/project.pbxproj`).includes(`${file} in Resources`), file);
});

describe('the Android project', () => {
  test('a release asks for photos, the camera and notifications, and cannot reach the network', async () => {
    assert.deepEqual(await getPermissions('release'), [
      'ACCESS_MEDIA_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE'
    ]);
  });

  test('a debug build can reach the development server', async () => {
    assert.ok((await getPermissions('debug')).includes('INTERNET'));
  });

  test('nothing goes to the cloud, and the whole diary goes straight to a new phone', async () => {
    const { $ } = await readApplication();
    assert.equal($['android:allowBackup'], 'false');

    const path = join(android, 'main/res', `${$['android:dataExtractionRules'].slice(1)}.xml`);
    const rules = (await XML.readXMLAsync({ path }))['data-extraction-rules'];
    const list = (mode, kind) => rules[mode][0][kind]?.map(({ $ }) => `${$.domain} ${$.path}`);
    assert.deepEqual(list('cloud-backup', 'exclude'), [
      'root .',
      'file .',
      'database .',
      'sharedpref .',
      'external .'
    ]);
    assert.equal(list('cloud-backup', 'include'), undefined);
    assert.deepEqual(list('device-transfer', 'include'), ['file .']);
    assert.equal(list('device-transfer', 'exclude'), undefined);
  });

  test('SQLite and MMKV keep their files in the folder that is copied', () => {
    for (const source of [
      'expo-sqlite/android/src/main/java/expo/modules/sqlite/SQLiteModule.kt',
      'react-native-mmkv/android/src/main/java/com/margelo/nitro/mmkv/HybridMMKVPlatformContext.kt'
    ])
      assert.match(readText(ROOT, 'node_modules', source), /context\.filesDir.*(SQLite|mmkv)"/);
  });

  test("each icon starts a task of its own, so that changing it never removes the diary's", async () => {
    const { activity, 'activity-alias': aliases } = await readApplication();
    const [diary, launcher] = activity.map(({ $ }) => $);

    assert.deepEqual(
      activity.map(({ $ }) => $['android:name']),
      ['.DiaryActivity', '.LauncherActivity']
    );
    assert.doesNotMatch(JSON.stringify(activity), /LAUNCHER/);
    assert.equal(launcher['android:taskAffinity'], 'app.luckydiary.lottery.launcher');
    assert.equal(launcher['android:excludeFromRecents'], 'true');
    assert.match(readKotlin('LauncherActivity'), /DiaryActivity::class.*NEW_TASK[^]*finish\(\)/);
    // An icon, and a notification, which asks for the icon's intent, find the running diary.
    assert.equal(diary['android:launchMode'], 'singleTask');
    assert.match(readKotlin('MainActivity'), /class DiaryActivity : ReactActivity/);
    assert.match(readKotlin('MainActivity'), /if \(isTaskRoot\) \{\s*if \(!moveTaskToBack/);
    assert.deepEqual(
      aliases.map(({ $ }) => [$['android:name'].split('.').at(-1), $['android:enabled'] ?? 'true']),
      [
        ['MainActivity', 'true'],
        ['MainActivitynight', 'false'],
        ['MainActivitygrid', 'false']
      ]
    );
    for (const alias of aliases) {
      assert.equal(alias.$['android:targetActivity'], '.LauncherActivity');
      assert.match(JSON.stringify(alias['intent-filter']), /LAUNCHER/);
    }
  });

  test('it has the three icons, the splash screen and a notification icon', async () => {
    const res = join(android, 'main/res');
    await assertIconOf('retail', join(res, 'mipmap-xxxhdpi/ic_launcher_foreground.webp'));
    for (const theme of ['night', 'grid']) {
      await assertIconOf(theme, join(res, `drawable/ic_launcher_adaptive_${theme}_fg.png`));
    }
    assert.match(readText(res, 'values/colors.xml'), /splashscreen_background">#303030/);
    const splash = await sharp(join(res, 'drawable-xhdpi/splashscreen_logo.png')).stats();
    assert.ok(splash.channels[0].mean > splash.channels[2].mean + 10, 'the ball is yellow');
    assert.ok(existsSync(join(res, 'drawable-xhdpi/notification_icon.png')));
  });

  test('the switcher gets no picture, and screenshots are barred only while the app is away', () => {
    const source = readKotlin('MainActivity');

    assert.match(source, /^import android.os.Build$/m);
    assert.match(
      source,
      /ReactActivity\(\) \{[^]*onResume[^]*setRecentsScreenshotEnabled\(false\)[^]*clearFlags.*FLAG_SECURE[^]*onPause[^]*addFlags.*FLAG_SECURE/
    );
    assert.equal(source.match(/fun on(Resume|Pause)\b/g).length, 2);
  });

  test('it starts upright, and turns without restarting', async () => {
    const [{ $ }] = (await readApplication()).activity;

    assert.equal($['android:screenOrientation'], 'portrait');
    assert.match($['android:configChanges'], /orientation\|screenSize/);
  });

  test("it declares English and Korean, for the app's own language setting", async () => {
    assert.equal((await readApplication()).$['android:localeConfig'], '@xml/locales_config');
    assert.match(readText(android, 'main/res/xml/locales_config.xml'), /"en"[^]*"ko"/);
    assert.match(readText(android, 'main/res/values-b+ko/strings.xml'), /name="app_name"/);
  });

  test('it runs Hermes on the new architecture', () => {
    const properties = readText(project, 'android/gradle.properties');

    assert.match(properties, /^newArchEnabled=true$/m);
    assert.match(properties, /^hermesEnabled=true$/m);
  });
});

describe('the iOS project', () => {
  test('it has no entitlement, push or other, and no background mode', () => {
    assert.doesNotMatch(readText(ios, 'LuckyDiary.entitlements'), /<key>/);
    assert.doesNotMatch(readText(ios, 'Info.plist'), /UIBackgroundModes|UIFileSharingEnabled/);
  });

  test('it asks only for photos and the camera, and says truly what for', () => {
    const found = readText(ios, 'Info.plist').matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g
    );
    const { LocalNetwork, ...texts } = Object.fromEntries(
      [...found].map((match) => match.slice(1))
    );

    assert.deepEqual(Object.keys(texts).sort(), ['Camera', 'PhotoLibrary', 'PhotoLibraryAdd']);
    assert.match(texts.PhotoLibrary, /time and place.*stay on this phone/);
    assert.match(texts.PhotoLibraryAdd, /photos that you take.*share cards/);
    assert.match(texts.Camera, /take a photo/);
    // The development client's own, which its build phase removes from a release by these words.
    assert.match(LocalNetwork, /Expo Dev Launcher/);
    assert.match(
      readText(`${ios}.xcodeproj/project.pbxproj`),
      /Strip Local Network Keys for Release/
    );
  });

  test('it declares English and Korean, and has every text in both', () => {
    const keys = Object.keys(readJson(ROOT, 'locales/en.json').ios);
    const korean = readText(ios, 'Supporting/ko.lproj/InfoPlist.strings');

    assert.deepEqual(readPlist().CFBundleLocalizations, ['en', 'ko']);
    for (const key of keys)
      assert.match(korean, new RegExp(`${key}"? = "${key.startsWith('NS') ? '[가-힣]' : ''}`));
    assert.match(readText(`${ios}.xcodeproj/project.pbxproj`), /ko\.lproj/);
  });

  test('it has the scene life cycle, and only the scene starts React Native', () => {
    const [scene] =
      readPlist().UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const source = readText(ios, 'AppDelegate.swift');

    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
    assert.match(source, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(source, /startReactNative/);
  });

  test('the window is covered while the app is not active', () => {
    assert.match(
      readText(ios, 'AppDelegate.swift'),
      /class AppDelegate[^]*applicationWillResignActive[^]*addSubview[^]*applicationDidBecomeActive[^]*removeFromSuperview[^]*class ReactNativeDelegate/
    );
    assert.match(
      readText(ROOT, 'node_modules/expo/ios/AppDelegates/SceneEventForwarder.swift'),
      /\.applicationDidBecomeActive\([^]*\.applicationWillResignActive\(/
    );
  });

  test('it starts upright, and may turn', () => {
    const plist = readPlist();

    assert.equal(plist.EXDefaultScreenOrientationMask, 'UIInterfaceOrientationMaskPortrait');
    assert.match(plist.UISupportedInterfaceOrientations.join(), /LandscapeLeft.*LandscapeRight/);
  });

  test('Documents is excluded from iCloud backup before the app starts', () => {
    assert.match(
      readText(ios, 'AppDelegate.swift'),
      /didFinishLaunching[^]*\.documentDirectory[^]*isExcludedFromBackup = true[^]*setResourceValues[^]*ExpoReactNativeFactory\(/
    );
  });

  test('SQLite and MMKV keep their files inside Documents', () => {
    assert.match(
      readText(ROOT, 'node_modules/expo-sqlite/ios/SQLiteModule.swift'),
      /documentDirectory\?\.appendingPathComponent\("SQLite"\)/
    );
    assert.match(
      readText(ROOT, 'node_modules/react-native-mmkv/ios/HybridMMKVPlatformContext.swift'),
      /return \.documentDirectory/
    );
  });

  test('it has the three icons and the splash screen', async () => {
    for (const theme of THEME_NAMES) {
      const name = theme === 'retail' ? 'AppIcon' : `AppIcon-${theme}`;
      const folder = join(ios, `Images.xcassets/${name}.appiconset`);
      const path = join(folder, readJson(folder, 'Contents.json').images[0].filename);
      await assertIconOf(theme, path);
      const { width, hasAlpha } = await sharp(path).metadata();
      assert.deepEqual({ width, hasAlpha }, { width: 1024, hasAlpha: false });
    }
    assert.match(
      readText(`${ios}.xcodeproj/project.pbxproj`),
      /ALTERNATE_APPICON_NAMES = "AppIcon-night AppIcon-grid"/
    );
    assert.match(readText(ios, 'SplashScreen.storyboard'), /image="SplashScreenLogo"/);
    assert.ok(existsSync(join(ios, 'Images.xcassets/SplashScreenLogo.imageset/image@3x.png')));
  });
});
