import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { press, renderApp } from '../support/renderApp';

const HIDDEN_TOO = { includeHiddenElements: true };

const tapOutside = () => fireEvent.press(screen.getByTestId('sheet-scrim', HIDDEN_TOO));

test('a question puts the keyboard away, and a tap raises it if it stalls out of sight', async () => {
  await renderApp({ path: 'write/2027-01-06' });
  fireEvent.changeText(await screen.findByTestId('editor-body'), 'A quiet day.');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('editor-discard');
  expect(dismiss).toHaveBeenCalledTimes(1);

  fireEvent(screen.getByTestId('editor-keep'), 'stall');
  expect(screen.queryByTestId('editor-keep')).toBeNull();
  tapOutside();
  expect(screen.getByTestId('editor-keep')).toBeOnTheScreen();

  tapOutside();
  expect(screen.queryByTestId('editor-keep', HIDDEN_TOO)).toBeNull();
});
