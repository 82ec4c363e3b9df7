import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { CARD_IMAGE } from '@/lib/constants/cards';

import type { ICardImages } from './ICardImages';

const ANDROID_11 = 30;

// iOS gives a bare path, and wants it back that way.
const getFileUri = (address: string): string =>
  address.startsWith('/') ? `file://${encodeURI(address)}` : address;

// From Android 11 adding a picture needs no permission, and asking would prompt for photo locations.
const mayAddPhotos = async (): Promise<boolean> =>
  (Platform.OS === 'android' && Platform.Version >= ANDROID_11) ||
  (await requestPermissionsAsync(true, ['photo'])).granted;

export const cardImages: ICardImages = {
  // Under the library's own file name, since those are the only ones that it clears at launch.
  capture: (card) => {
    // iOS takes the size in points, and Android in pixels.
    const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(card, {
      format: 'png',
      width: CARD_IMAGE.width / unit,
      height: CARD_IMAGE.height / unit
    });
  },

  save: async (address) => {
    try {
      if (!(await mayAddPhotos())) return 'denied';
      await Asset.create(getFileUri(address));
      return 'saved';
    } finally {
      releaseCapture(address);
    }
  },

  // The file stays in the cache, because the other app may read it after the sheet has closed.
  send: async (address) => {
    await shareAsync(getFileUri(address), { mimeType: 'image/png', UTI: 'public.png' });
    return 'offered';
  }
};
