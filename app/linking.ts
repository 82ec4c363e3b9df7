import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { FIRST_DRAW_DATE } from '@/lib/constants/lottery';
import type { TRoutes } from '@/lib/types/TRoutes';
import { getSaturday, isDate, isWeekId } from '@/utils/dateUtils';

type TGetState = typeof getStateFromPath;

const isDrawWeek = (text: string): boolean =>
  isWeekId(text) && getSaturday(text) >= FIRST_DRAW_DATE;

const isWellFormed = ({ params }: { params?: object }): boolean => {
  const { date, weekId } = { ...params } as { date?: unknown; weekId?: unknown };
  return (
    (date === undefined || isDate(String(date))) &&
    (weekId === undefined || isDrawWeek(String(weekId)))
  );
};

const getWellFormedState: TGetState = (path, options) => {
  try {
    const state = getStateFromPath(path, options);
    if (state?.routes.every(isWellFormed)) return state;
  } catch {
    // A broken percent escape is one more malformed address.
  }
  return getStateFromPath('/', options);
};

/** The addresses of the screens. A malformed one leads home. */
export const LINKING: LinkingOptions<TRoutes> = {
  prefixes: [],
  getStateFromPath: getWellFormedState,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { ThisWeek: '', Calendar: 'calendar', Stats: 'stats', Settings: 'settings' }
      },
      Editor: 'write/:date',
      Reader: {
        path: 'read/:date',
        parse: { offset: Number },
        // The navigator leaves this word out, so no search reaches the address or the history.
        stringify: { marks: () => 'undefined' }
      },
      Photo: { path: 'read/:date/:photoId', parse: { at: Number } },
      DayMap: 'map/:date',
      Envelope: 'envelope/:weekId',
      Removed: 'removed',
      Find: 'find',
      Numbers: 'numbers/:weekId',
      Result: 'result/:weekId',
      Purchase: 'purchase/:weekId',
      ShareDay: 'share/day/:date',
      ShareWeek: 'share/week/:weekId'
    }
  }
};
