import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { press, renderApp } from '../support/renderApp';

const motion = require('react-native-reanimated/lib/module/hook/useReducedMotion');

const isDisplayed = (element) =>
  !element ||
  (StyleSheet.flatten(element.props.style)?.display !== 'none' && isDisplayed(element.parent));

test('with reduced motion a covered screen is hidden only on Android, which keeps its views', async () => {
  jest.spyOn(motion, 'useReducedMotion').mockReturnValue(true);
  await renderApp();
  await press('slot-2027-01-06');
  await screen.findByTestId('editor-body');

  const covered = screen.getByTestId('slot-2027-01-06', { includeHiddenElements: true });
  expect(isDisplayed(covered)).toBe(Platform.OS === 'ios');
});
