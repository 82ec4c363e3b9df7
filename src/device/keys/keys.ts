/** React Native hands a phone's hardware keys to text fields only. */
export const watchKeys =
  (_onKey: (key: string) => boolean): (() => void) =>
  () =>
    undefined;
