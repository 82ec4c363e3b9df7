import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'jotai';
import { Keyboard, TextInput } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import TapShield from '@/components/buttons/TapShield';
import useFieldShield from '@/hooks/useFieldShield';
import useFinalControl from '@/hooks/useFinalControl';

const onPress = jest.fn();

const tap = (testID, pageX, pageY) =>
  fireEvent.press(screen.getByTestId(testID), { nativeEvent: { pageX, pageY } });
const findShield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

const FinalControl = () => {
  useFinalControl();
  return <Tappable testID="final" onPress={onPress} />;
};

const Field = () => <TextInput testID="field" onPress={useFieldShield()} />;

const Controls = ({ hasFinal = false, hasSheet = false }) => (
  <Provider>
    <Tappable testID="opener" />
    <Tappable testID="arrived" onPress={onPress} />
    <Tappable testID="arrow" isRepeatable onPress={onPress} />
    <Tappable testID="choice" role="checkbox" onPress={onPress} />
    <Field />
    {hasFinal && <FinalControl />}
    {hasSheet && <TapShield />}
    <TapShield />
  </Provider>
);

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
  render(<Controls />);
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

test.each([
  ['appears', {}],
  ['is uncovered by a sheet', { hasFinal: true, hasSheet: true }]
])(
  'a final control that %s under the finger waits a second, however late it comes',
  (_, before) => {
    screen.rerender(<Controls {...before} />);
    tap('opener', 100, 600);
    wait(2000);
    screen.rerender(<Controls hasFinal />);

    wait(950);
    tap('final', 110, 590);
    expect(onPress).toHaveBeenCalledTimes(0);

    wait(100);
    tap('final', 110, 590);
    expect(onPress).toHaveBeenCalledTimes(1);
  }
);

test.each([
  [false, 0],
  [true, 1]
])(
  'a tap on a field is shielded only if it raises the keyboard (up already: %s)',
  (isUp, presses) => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isUp);
    screen.rerender(<Controls hasFinal />);
    tap('field', 100, 450);
    wait(475);
    tap('final', 100, 450);

    expect(onPress).toHaveBeenCalledTimes(presses);
  }
);

test('a final control in another place takes a tap at once', () => {
  tap('opener', 100, 600);
  screen.rerender(<Controls hasFinal />);
  tap('final', 100, 540);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a sheet that closes over no final control holds nothing up', () => {
  screen.rerender(<Controls hasSheet />);
  tap('opener', 100, 600);
  wait(450);
  screen.rerender(<Controls />);
  tap('arrived', 100, 600);

  expect(onPress).toHaveBeenCalledTimes(1);
});
