import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CARD_IMAGE } from '@/lib/constants/cards';

import type { ICardImages } from './ICardImages';

const ANDROID_11 = 30;

const getFolder = (): Directory => new Directory(Paths.cache, 'cards');

// From Android 11 adding a picture needs no permission, and asking would prompt for photo locations.
const mayAddPhotos = async (): Promise<boolean> =>
  (Platform.OS === 'android' && Platform.Version >= ANDROID_11) ||
  (await requestPermissionsAsync(true, ['photo'])).granted;

export const cardImages: ICardImages = {
  capture: async (card) => {
    // iOS takes the size in points, and Android in pixels.
    const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const address = await captureRef(card, {
      format: 'png',
      width: CARD_IMAGE.width / unit,
      height: CARD_IMAGE.height / unit
    });
    // iOS gives a bare path.
    const capture = new File(address.startsWith('/') ? `file://${encodeURI(address)}` : address);
    // The library's own folder is out of the sweep's reach, and on Android a killed app never empties it.
    const kept = new File(getFolder(), capture.name);
    getFolder().create({ idempotent: true });
    await capture.move(kept);
    return kept.uri;
  },

  save: async (address) => {
    try {
      if (!(await mayAddPhotos())) return 'denied';
      await Asset.create(address);
      return 'saved';
    } finally {
      const file = new File(address);
      if (file.exists) file.delete();
    }
  },

  // The file stays until the sweep, because the other app may read it after the sheet has closed.
  send: async (address) => {
    await shareAsync(address, { mimeType: 'image/png', UTI: 'public.png' });
    return 'offered';
  },

  sweep: async () => {
    if (getFolder().exists) getFolder().delete();
  }
};
