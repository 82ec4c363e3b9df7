import type { SFSymbol } from 'expo-symbols';

// The symbols of iOS 16.4, the oldest that the app runs on. A newer one fails the type check.
declare module 'sf-symbols-typescript' {
  interface Overrides {
    SFSymbolsVersion: '4.2';
  }
}

/** Each icon as an SF Symbol (iOS) and as a Material Symbols code point (elsewhere). */
export const ICONS = {
  add: { symbol: 'plus', glyph: '\ue145' },
  back: { symbol: 'arrow.left', glyph: '\ue5c4' },
  bell: { symbol: 'bell', glyph: '\ue7f4' },
  calendar: { symbol: 'calendar', glyph: '\uebcc' },
  camera: { symbol: 'camera', glyph: '\ue412' },
  check: { symbol: 'checkmark', glyph: '\ue5ca' },
  clear: { symbol: 'xmark.circle', glyph: '\ue888' },
  clock: { symbol: 'clock', glyph: '\ue8b5' },
  close: { symbol: 'xmark', glyph: '\ue5cd' },
  copy: { symbol: 'doc.on.doc', glyph: '\ue14d' },
  crop: { symbol: 'crop', glyph: '\ue3be' },
  delete: { symbol: 'trash', glyph: '\ue872' },
  download: { symbol: 'square.and.arrow.down', glyph: '\uf090' },
  edit: { symbol: 'pencil', glyph: '\ue3c9' },
  envelope: { symbol: 'envelope', glyph: '\ue158' },
  handle: { symbol: 'arrow.up.and.down', glyph: '\ue5d7' },
  info: { symbol: 'info.circle', glyph: '\ue88e' },
  keyboardDown: { symbol: 'keyboard.chevron.compact.down', glyph: '\ue31a' },
  lock: { symbol: 'lock', glyph: '\ue897' },
  map: { symbol: 'map', glyph: '\ue55b' },
  missingPhoto: { symbol: 'questionmark.square.dashed', glyph: '\ue3ad' },
  moon: { symbol: 'moon', glyph: '\ue51c' },
  more: { symbol: 'ellipsis', glyph: '\ue5d4' },
  next: { symbol: 'chevron.right', glyph: '\ue5cc' },
  photos: { symbol: 'photo.on.rectangle', glyph: '\ue413' },
  pin: { symbol: 'pin', glyph: '\uf10d' },
  place: { symbol: 'mappin', glyph: '\ue0c8' },
  previous: { symbol: 'chevron.left', glyph: '\ue5cb' },
  scrollMode: { symbol: 'rectangle.grid.1x2', glyph: '\ue8ed' },
  search: { symbol: 'magnifyingglass', glyph: '\ue8b6' },
  settings: { symbol: 'gearshape', glyph: '\ue8b8' },
  share: { symbol: 'square.and.arrow.up', glyph: '\ue80d' },
  star: { symbol: 'star', glyph: '\ue838' },
  stats: { symbol: 'chart.bar', glyph: '\ue26b' },
  swipeMode: { symbol: 'rectangle.stack', glyph: '\ue8eb' },
  ticket: { symbol: 'ticket', glyph: '\ue638' },
  trophy: { symbol: 'trophy', glyph: '\ue71a' },
  undo: { symbol: 'arrow.uturn.backward', glyph: '\ue166' },
  wallet: { symbol: 'wonsign.circle', glyph: '\uef63' },
  warning: { symbol: 'exclamationmark.triangle', glyph: '\ue002' }
} satisfies Record<string, { symbol: SFSymbol; glyph: string }>;

export type TIconName = keyof typeof ICONS;
