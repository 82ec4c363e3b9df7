import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Lucky Diary',
  slug: 'lucky-diary-lottery',
  version: '1.0.0',
  orientation: 'portrait',
  ios: { bundleIdentifier: 'app.luckydiary.lottery' },
  android: { package: 'app.luckydiary.lottery' },
  web: { bundler: 'metro', output: 'single' },
  experiments: { reactCompiler: true }
};

export default config;
