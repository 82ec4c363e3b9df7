import { getCalendars } from 'expo-localization';

import { ENGINE_ZONE } from '@/lib/constants/dates';

import type { IClock } from './IClock';

export const clock: IClock = {
  // The zone is read natively: Hermes keeps the one that it started with.
  getMoment: () => ({ instant: Date.now(), zone: getCalendars()[0].timeZone ?? ENGINE_ZONE })
};
