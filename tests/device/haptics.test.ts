import { trigger } from 'react-native-haptic-feedback';

import { haptics } from '@/device/haptics/haptics';

const { HapticFeedbackTypes } = jest.requireActual(
  '../../node_modules/react-native-haptic-feedback/src/types'
);

test('a tap and a tick are two effects that the library knows', () => {
  haptics.tap();
  haptics.tick();

  expect(trigger.mock.calls).toEqual([
    [HapticFeedbackTypes.impactMedium],
    [HapticFeedbackTypes.selection]
  ]);
});
