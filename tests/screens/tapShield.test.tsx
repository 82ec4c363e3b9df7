import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'jotai';

import Tappable from '@/components/buttons/Tappable';
import TapShield from '@/components/buttons/TapShield';

const onPress = jest.fn();

const tap = (testID, pageX, pageY) =>
  fireEvent.press(screen.getByTestId(testID), { nativeEvent: { pageX, pageY } });
const findShield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
  render(
    <Provider>
      <Tappable testID="opener" />
      <Tappable testID="arrived" onPress={onPress} />
      <Tappable testID="arrow" isRepeatable onPress={onPress} />
      <Tappable testID="choice" role="checkbox" onPress={onPress} />
      <TapShield />
    </Provider>
  );
});

afterEach(() => jest.useRealTimers());

test('a control that arrives under the finger takes a later tap, and not a second half', () => {
  tap('opener', 100, 600);
  wait(150);
  tap('arrived', 110, 590);
  expect(onPress).toHaveBeenCalledTimes(0);

  wait(300);
  tap('arrived', 110, 590);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('quick taps all count on arrows, on choices and in other places', () => {
  for (const testID of ['arrow', 'arrow', 'choice', 'choice']) tap(testID, 100, 600);
  tap('opener', 100, 600);
  tap('arrived', 100, 540);

  expect(onPress).toHaveBeenCalledTimes(5);
});

test('a second half that is held down keeps the shield until it lifts', () => {
  tap('opener', 100, 600);
  fireEvent(findShield(), 'touchStart');
  wait(1000);
  expect(findShield()).not.toBeNull();

  fireEvent(findShield(), 'touchEnd', {});
  expect(findShield()).toBeNull();
});
