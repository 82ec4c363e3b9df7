import './unmountAtOnce';
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
// Without a cache, a screen's first use waits for Babel.
configure({ asyncUtilTimeout: 60_000 });
// In development React takes a stack for every element, and Jest would make each a hundred deep.
Error.stackTraceLimit = 20;

// React Navigation's stack still imports a deprecated module.
const reportWarning = console.warn;
console.warn = (...parts) =>
  String(parts[0]).startsWith('InteractionManager') || reportWarning(...parts);
