import { Platform } from 'react-native';

import { onPhoneReset } from '../support/phone';

// Android sends a clip through Binder, whose buffer of 1 MB holds two bytes a character.
const ANDROID_LIMIT = 512 * 1024;

let content = '';
onPhoneReset(() => (content = ''));

export const getStringAsync = async () => content;

export const setStringAsync = jest.fn(async (text) => {
  if (typeof text !== 'string') throw new Error('The 1st argument cannot be cast to type String');
  if (Platform.OS === 'android' && text.length > ANDROID_LIMIT)
    throw new Error('android.os.TransactionTooLargeException');
  content = text;
  return true;
});
