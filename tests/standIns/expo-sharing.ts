import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { onPhoneReset } from '../support/phone';

/** For tests: each file as it was when the share sheet opened on it. */
export const sharedFiles = [];

// It resolves alike whether the file was sent or the sheet was dismissed.
const share = async (url, options = {}) => {
  if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported');
  const path = fileURLToPath(url);
  if (!existsSync(path)) throw new Error('Not allowed to read file under given URL.');
  sharedFiles.push({ url, options, name: basename(path), bytes: readFileSync(path) });
};

export const shareAsync = jest.fn(share);
export const isAvailableAsync = async () => true;

onPhoneReset(() => {
  sharedFiles.length = 0;
  shareAsync.mockReset().mockImplementation(share);
});
