import './geometry';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { openServices } from '@/operations/services';
import { saveSetting } from '@/storage/settingsStorage';

import App from '../../app/App';
import { createTestDevice } from './diary';

const appStateListeners = new Set();

beforeEach(() => {
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  });

export const press = async (testID) => {
  const target = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(target));
};

/**
 * Starts the whole app on the pretend phone. `seed` fills the diary first, `path` is the address
 * to start at, and other options go to `createTestDevice`.
 */
export const renderApp = async ({
  seed = undefined,
  path = '',
  isFirstLaunch = false,
  ...options
} = {}) => {
  const device = createTestDevice(options);
  const services = await openServices(device);
  await seed?.(services);
  if (!isFirstLaunch) saveSetting('disclaimerAccepted', true);

  const start = async (address) => {
    const { LINKING } = require('../../app/linking');
    LINKING.prefixes = ['test://'];
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(address ? `test://${address}` : null);
    // The app keeps a diary open for each device object, so a new one is a new runtime.
    render(<App device={{ ...device }} />);
    await act(async () => undefined);
  };
  await start(path);

  return {
    device,
    services,
    /** Moves the clock, as if the app had been away until then. */
    setTime: async (localTime) => {
      device.clock.set(localTime);
      await setAppState('active');
    },
    restart: async (address = '') => {
      screen.unmount();
      await start(address);
    }
  };
};
