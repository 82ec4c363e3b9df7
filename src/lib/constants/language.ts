import { PREFERRED_LANGUAGES } from './preferredLanguages';

const firstSpoken = PREFERRED_LANGUAGES.find((tag) => /^(ko|en)(-|$)/.test(tag));

/** Chosen once at launch, as the phone chooses for its own dialogs: Korean, else English. */
export const LANGUAGE = firstSpoken?.startsWith('ko') ? 'ko' : 'en';
