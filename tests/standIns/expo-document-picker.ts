import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { getContentUri } from 'expo-file-system';
import { Platform } from 'react-native';

import { onPhoneReset, phone } from '../support/phone';

const choices = [];
onPhoneReset(() => (choices.length = 0));

/** For tests: the file that the diarist picks next. With none, the picker is cancelled. */
export const chooseDocument = (bytes, name = 'backup.zip') => choices.push({ bytes, name });

// Android lends the original. iOS puts a copy in the app's temporary folder.
export const getDocumentAsync = async () => {
  if (choices.length === 0) return { canceled: true, assets: null };
  const { bytes, name } = choices.shift();
  const isAndroid = Platform.OS === 'android';
  const folder = join(phone.root, isAndroid ? 'elsewhere' : 'tmp', randomUUID());
  const path = join(folder, name);
  mkdirSync(folder, { recursive: true });
  writeFileSync(path, bytes);
  const uri = isAndroid ? getContentUri(path) : pathToFileURL(path).href;
  return { canceled: false, assets: [{ uri, name, size: bytes.length }] };
};
