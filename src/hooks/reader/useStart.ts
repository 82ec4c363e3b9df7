import { useMemo } from 'react';

import type { TReadMode } from '@/lib/types/diary/TReadMode';
import type { IPosition } from '@/lib/types/reader/IPosition';
import type { IWindow } from '@/lib/types/reader/IWindow';
import type { TRoutes } from '@/lib/types/TRoutes';
import { getSetting } from '@/storage/settingsStorage';
import { getWeekId } from '@/utils/dateUtils';
import { getStartMode, getStartPosition } from '@/utils/reader/startUtils';

import useReaderWindow from './useReaderWindow';

export interface IStart {
  window: IWindow;
  position: IPosition;
  mode: TReadMode;
  marks: string;
}

const createStart = (window: IWindow, target: TRoutes['Reader']): IStart | null => {
  const day = window.days.find(({ date }) => date === target.date);
  if (!day) return null;
  const kept = getSetting('readingPosition');
  return {
    window,
    position: getStartPosition(day, target, kept),
    mode: getStartMode(day, kept, getSetting('fixedReadMode')),
    marks: target.marks ?? ''
  };
};

/** What a route opens on. Undefined while it loads, and null if the day is unwritten. */
const useStart = (target: TRoutes['Reader'] | undefined): IStart | null | undefined => {
  const window = useReaderWindow(target && getWeekId(target.date));
  return useMemo(() => target && window && createStart(window, target), [window, target]);
};

export default useStart;
