import type { IDayMarker } from './IDayMarker';

// Android's direct copy takes the whole diary, and a browser has none.
export const dayMarker: IDayMarker = { get: () => 0, set: () => undefined };
