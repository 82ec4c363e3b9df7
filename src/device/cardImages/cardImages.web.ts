import { domToBlob } from 'modern-screenshot';

import { CARD, CARD_IMAGE } from '@/lib/constants/cards';

import type { ICardImages } from './ICardImages';

// Chromium reports a clamped text's display as `flow-root`, so its copy would lose the ellipsis.
const keepEllipsis = (copy: Node): void => {
  if (copy instanceof HTMLElement && Number(copy.style.webkitLineClamp) > 0) {
    copy.style.display = '-webkit-box';
  }
};

const download: ICardImages['save'] = async (address, name) => {
  Object.assign(document.createElement('a'), { href: address, download: `${name}.png` }).click();
  URL.revokeObjectURL(address);
  return 'downloaded';
};

export const cardImages: ICardImages = {
  capture: async (card) => {
    await document.fonts.ready;
    // In a browser a view is its element.
    const image = await domToBlob(card as unknown as HTMLElement, {
      ...CARD,
      scale: CARD_IMAGE.width / CARD.width,
      onCloneEachNode: keepEllipsis
    });
    return URL.createObjectURL(image);
  },
  save: download,
  send: download,
  // A download leaves nothing with the app.
  sweep: async () => undefined
};
