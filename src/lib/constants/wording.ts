import { LANGUAGE } from './language';
import { ENGLISH } from './wording/english';
import { KOREAN } from './wording/korean';

/** Everything the app says, by subject, in its language. */
export const WORDING = LANGUAGE === 'ko' ? KOREAN : ENGLISH;
