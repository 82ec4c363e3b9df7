import { setStringAsync } from 'expo-clipboard';

/** A phone throws when it cannot take the text. A browser answers false. */
export const copyText = async (text: string): Promise<void> => {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
};
