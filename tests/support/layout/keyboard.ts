import { DeviceEventEmitter, Dimensions } from 'react-native';

import { onPhoneReset } from '../phone';
import { held } from './phones';

/** The keyboard is up while a field has the focus. */
export const keyboard = { field: null, height: 0 };

onPhoneReset(() => Object.assign(keyboard, { field: null, height: 0 }));

export const getKeyboardTop = () => Dimensions.get('window').height - keyboard.height;

/** Gives the focus to a field's native view, or with null to none. */
export const moveFocus = (field) => {
  const before = keyboard.field;
  if (field === before) return;
  Object.assign(keyboard, { field, height: field ? held.phone.keyboardHeight : 0 });
  before?.props.onBlur?.({ nativeEvent: {} });
  field?.props.onFocus?.({ nativeEvent: {} });
  if (before && field) return;
  const event = {
    duration: 0,
    endCoordinates: { height: keyboard.height, screenY: getKeyboardTop() }
  };
  for (const when of ['Will', 'Did'])
    DeviceEventEmitter.emit(`keyboard${when}${field ? 'Show' : 'Hide'}`, event);
};
