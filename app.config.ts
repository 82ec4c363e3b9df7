import type { ExpoConfig } from 'expo/config';

import FONTS from './assets/fonts.json';

const APP_ID = 'app.luckydiary.lottery';
const IMAGES = './assets/icons/rendered';
// The splash shows before the theme is known, so its colour belongs to none of the three.
const NEUTRAL = '#303030';

const READ_PHOTOS =
  'Lucky Diary lists the photos that you took on a day, with their time and place, so that you can add them to its entry. They stay on this phone.';
const SAVE_PHOTOS = 'Lucky Diary saves the share cards that you make to your photos.';

// Libraries, or their own dependencies, would bring these in.
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CAMERA',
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
  name: 'Lucky Diary',
  slug: 'lucky-diary-lottery',
  version: '1.0.0',
  orientation: 'portrait',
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
        photosPermission: READ_PHOTOS,
        savePhotosPermission: SAVE_PHOTOS,
        granularPermissions: ['photo'],
        isAccessMediaLocationEnabled: true,
        // The photo sheet has its own button for sharing more.
        preventAutomaticLimitedAccessAlert: true
      }
    ],
    [
      'expo-image-picker',
      { photosPermission: READ_PHOTOS, cameraPermission: false, microphonePermission: false }
    ]
  ]
};

export default config;
