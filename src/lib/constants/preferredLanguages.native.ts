import { getLocales } from 'expo-localization';

/** The phone's languages, best first, led by the one set for this app alone. */
export const PREFERRED_LANGUAGES: readonly string[] = getLocales().map(
  ({ languageTag }) => languageTag
);
