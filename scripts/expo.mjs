// Runs the Expo CLI without its network look-ups, telemetry or desktop debugger.
import { createRequire } from 'node:module';

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_UNSTABLE_HEADLESS = '1';

createRequire(import.meta.url)('expo/bin/cli');
