import '../support/layout/realSheet';

import { screen, waitFor } from '@testing-library/react-native';

import { see, typeOn } from '../support/layout/finger';
import { holdPhone } from '../support/layout/holdPhone';
import { keyboard } from '../support/layout/keyboard';
import { renderApp } from '../support/renderApp';

test('on Friday the count can be typed, in sight, as soon as the purchase log has risen', async () => {
  holdPhone();
  await renderApp({ at: '2027-01-08T20:00', path: 'purchase/2027-01-03' });
  await see('purchase-tickets');
  await waitFor(() => expect(keyboard.field).toBeTruthy());

  await typeOn('5');

  expect(screen.getByTestId('purchase-spent')).toHaveDisplayValue('5000');
});
