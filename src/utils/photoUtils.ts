import type { IPhoto } from '@/lib/types/diary/IPhoto';

import { addDays, getInstantAt } from './dateUtils';

export type TPlace = Pick<IPhoto, 'lat' | 'lng'>;

export interface ISize {
  width: number;
  height: number;
}

/** Earliest first. Photos of the same instant keep their order. */
export const sortByTime = <TPhoto extends Pick<IPhoto, 'takenAt'>>(photos: TPhoto[]): TPhoto[] =>
  [...photos].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));

/** The largest size of the same proportions that fits a box. */
export const getFittedSize = (size: ISize, box: ISize): ISize => {
  const scale = Math.min(box.width / size.width, box.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
};

/** Cameras without a fix write 0/0, and damaged files write anything. */
export const getPlace = (lat: number = NaN, lng: number = NaN): TPlace =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0)
    ? { lat, lng }
    : { lat: null, lng: null };

/** A photo is of a day from its midnight until just before the next, be that 23 or 25 hours. */
export const getDayBounds = (date: string, zone: string): [start: number, end: number] => [
  getInstantAt(date, 0, zone),
  getInstantAt(addDays(date, 1), 0, zone)
];
