import { join } from 'node:path';

const setter = require(join(require.resolve('react-native-reanimated'), '../valueSetter'));

/**
 * On a phone's JavaScript thread a shared value's `set` is queued, and `get` returns the old value
 * meanwhile. Jest sets it at once, so this holds every `set` back until `work` is done.
 */
export const withLateSharedValues = async (work) => {
  const late = jest.spyOn(setter, 'valueSetter').mockImplementation(() => undefined);
  try {
    await work();
  } finally {
    const queued = [...late.mock.calls];
    late.mockRestore();
    for (const [sharedValue, value] of queued) sharedValue.set(value);
  }
};
