import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { gallery } from '../support/gallery';
import { phone } from '../support/phone';

/** Copies `gallery.picks` into the cache, as the library does. Android names no asset. */
export const launchImageLibraryAsync = async () => {
  const assets = gallery.picks.splice(0).map(({ path, assetId = null }) => {
    const folder = join(phone.root, 'cache/ImagePicker');
    mkdirSync(folder, { recursive: true });
    const copy = join(folder, randomUUID() + extname(path));
    copyFileSync(path, copy);
    return {
      uri: pathToFileURL(copy).href,
      fileName: basename(path),
      assetId: Platform.OS === 'ios' ? assetId : null
    };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
};
