import type { ExpoConfig } from 'expo/config';

import FONTS from './assets/fonts.json';
import ENGLISH from './locales/en.json';

const APP_ID = 'app.luckydiary.lottery';
const IMAGES = './assets/icons/rendered';
// The splash shows before the theme is known, so its colour belongs to none of the three.
const NEUTRAL = '#303030';

// What the system shows in the app's name. English also serves every other language.
const LOCALES = { en: './locales/en.json', ko: './locales/ko.json' };
const TEXTS = ENGLISH.ios;

// Libraries, or their own dependencies, would bring these in.
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'
];

const { MaterialSymbols, ...TEXT_FONTS } = FONTS;
const getFontPath = ({ file }: { file: string }): string => `./node_modules/${file}`;

interface IThemeIcon {
  ios: string;
  android: { foregroundImage: string; backgroundColor: string };
}

const getIcon = (theme: string): IThemeIcon => ({
  ios: `${IMAGES}/${theme}.png`,
  // The foreground is opaque and carries the theme's ground.
  android: { foregroundImage: `${IMAGES}/${theme}-adaptive.png`, backgroundColor: NEUTRAL }
});

const config: ExpoConfig = {
  name: TEXTS.CFBundleDisplayName,
  slug: 'lucky-diary-lottery',
  version: '1.0.0',
  // The app starts upright, and only the reader turns.
  orientation: 'default',
  locales: LOCALES,
  // The diarist chooses the theme, so the system's dark mode is not followed.
  userInterfaceStyle: 'light',
  icon: getIcon('retail').ios,
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: getIcon('retail').android,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS
  },
  web: { bundler: 'metro', output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [
    // Listed first so that they run last, on what the libraries have written.
    './plugins/withLauncherAliases',
    './plugins/withPrivateAndroid',
    './plugins/withPrivateIos',
    './plugins/withSwitcherCover',
    './plugins/withUprightStart',
    // Built with the iOS 27 SDK, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: Object.keys(LOCALES) }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['@howincodes/expo-dynamic-app-icon', { night: getIcon('night'), grid: getIcon('grid') }],
    [
      'expo-splash-screen',
      { image: `${IMAGES}/splash.png`, imageWidth: 112, backgroundColor: NEUTRAL }
    ],
    [
      'expo-font',
      // iOS draws its own symbols.
      {
        fonts: Object.values(TEXT_FONTS).map(getFontPath),
        android: { fonts: [getFontPath(MaterialSymbols)] }
      }
    ],
    ['expo-notifications', { icon: `${IMAGES}/notification.png` }],
    [
      'expo-media-library',
      {
        photosPermission: TEXTS.NSPhotoLibraryUsageDescription,
        savePhotosPermission: TEXTS.NSPhotoLibraryAddUsageDescription,
        granularPermissions: ['photo'],
        isAccessMediaLocationEnabled: true,
        // The photo sheet has its own button for sharing more.
        preventAutomaticLimitedAccessAlert: true
      }
    ],
    [
      'expo-image-picker',
      {
        photosPermission: TEXTS.NSPhotoLibraryUsageDescription,
        cameraPermission: TEXTS.NSCameraUsageDescription,
        microphonePermission: false
      }
    ]
  ]
};

export default config;
