import type { View } from 'react-native';

/** A phone's share sheet does not tell whether anything was sent, so `offered` promises nothing. */
export type TCardOutcome = 'saved' | 'downloaded' | 'offered' | 'denied';

export interface ICardImages {
  /** Draws a mounted card as a new PNG of `CARD_IMAGE` pixels, and returns its address. */
  capture: (card: View) => Promise<string>;
  /** Adds a capture to the photo library. Its address is spent afterwards. */
  save: (address: string, name: string) => Promise<TCardOutcome>;
  /** Opens the share sheet on a capture. */
  send: (address: string, name: string) => Promise<TCardOutcome>;
  /** Deletes the cards that were sent, which may show a day that is being deleted. */
  sweep: () => Promise<void>;
}
