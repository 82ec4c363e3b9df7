import { minBy } from 'es-toolkit/array';

import { TOUCH_TARGET } from '@/lib/constants/layout';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

import type { ISize } from './photoUtils';

interface IPlace {
  lat: number;
  lng: number;
}

export interface IPlacedPhoto extends Omit<IPhoto, keyof IPlace>, IPlace {
  /** Among all the day's photos, from 1. */
  position: number;
}

/** In degrees, as a map view takes it. */
export interface IRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** Photos that share a pin, which stands where one of them was taken. */
export interface IPin {
  anchor: IPlacedPhoto;
  /** In time order. */
  photos: IPlacedPhoto[];
}

interface IPlot {
  metresPerPoint: number;
  getPoint: (place: IPlace) => { x: number; y: number };
}

const METRES_PER_DEGREE = 111_195;
/** About 200 m, so that a single spot does not zoom in without end. */
const LEAST_SPAN = 0.002;
/** The foot of the map is kept for its scale, and on iOS for Apple's notice. */
export const MAP_FOOT = 24;
const MARGIN = TOUCH_TARGET / 2 + 4;

/** Into −180 up to 180. */
const wrapLongitude = (degrees: number): number => ((((degrees + 180) % 360) + 360) % 360) - 180;

/** How much shorter a degree of longitude is than one of latitude. */
const getSqueeze = (lat: number): number => Math.cos((lat * Math.PI) / 180);

export const getPlacedPhotos = (photos: IPhoto[]): IPlacedPhoto[] =>
  photos.flatMap(({ lat, lng, ...photo }, index) =>
    lat === null || lng === null ? [] : [{ ...photo, lat, lng, position: index + 1 }]
  );

/** The photo itself, if it has a place. */
export const getNearestInTime = (photos: IPlacedPhoto[], photo: IPhoto): IPlacedPhoto | undefined =>
  photos.find(({ id }) => id === photo.id) ??
  minBy(photos, ({ takenAt }) => Math.abs(Date.parse(takenAt) - Date.parse(photo.takenAt)));

/** The smallest region around some places. It goes round the globe the short way. */
export const getRegion = (places: IPlace[]): IRegion => {
  const lats = places.map(({ lat }) => lat);
  const lngs = places.map(({ lng }) => wrapLongitude(lng)).sort((a, b) => a - b);
  // The western edge lies at the far side of the widest stretch without a place.
  const gaps = lngs.map((lng, index) => lng - (lngs.at(index - 1) ?? 0) + (index === 0 ? 360 : 0));
  const widestGap = Math.max(...gaps);
  const west = lngs[gaps.indexOf(widestGap)] ?? 0;
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  return {
    latitude: (south + north) / 2,
    longitude: wrapLongitude(west + (360 - widestGap) / 2),
    latitudeDelta: Math.max(north - south, LEAST_SPAN),
    longitudeDelta: Math.max(360 - widestGap, LEAST_SPAN)
  };
};

/** Never past a pole or more than once round the globe. */
export const widenRegion = (region: IRegion, factor: number): IRegion => ({
  ...region,
  latitudeDelta: Math.min(region.latitudeDelta * factor, 180 - 2 * Math.abs(region.latitude)),
  longitudeDelta: Math.min(region.longitudeDelta * factor, 360)
});

/** Fits a region into a map, north up, with one scale both ways at its middle latitude. */
export const createPlot = (region: IRegion, size: ISize): IPlot => {
  const box = { width: size.width, height: size.height - MAP_FOOT };
  const squeeze = getSqueeze(region.latitude);
  const pointsPerDegree = Math.min(
    (box.width - 2 * MARGIN) / (region.longitudeDelta * squeeze),
    (box.height - 2 * MARGIN) / region.latitudeDelta
  );
  return {
    metresPerPoint: METRES_PER_DEGREE / pointsPerDegree,
    getPoint: ({ lat, lng }) => ({
      x: box.width / 2 + wrapLongitude(lng - region.longitude) * squeeze * pointsPerDegree,
      y: box.height / 2 - (lat - region.latitude) * pointsPerDegree
    })
  };
};

/** The longest round distance, 1, 2 or 5 times a power of ten, that is at most `metres`. */
export const getRoundDistance = (metres: number): number => {
  const power = 10 ** Math.floor(Math.log10(metres));
  return ([5, 2].find((step) => step * power <= metres) ?? 1) * power;
};

/** In degrees of latitude. True enough to tell which of two nearby places is the nearer. */
const getDistance = (a: IPlace, b: IPlace): number =>
  Math.hypot(a.lat - b.lat, wrapLongitude(a.lng - b.lng) * getSqueeze(a.lat));

/** A photo whose own pin would cover another joins the nearest, even one from later in the day. */
export const getPins = (photos: IPlacedPhoto[], size: ISize): IPin[] => {
  const { getPoint } = createPlot(getRegion(photos), size);
  const areClose = (a: IPlace, b: IPlace): boolean => {
    const [here, there] = [getPoint(a), getPoint(b)];
    return Math.max(Math.abs(here.x - there.x), Math.abs(here.y - there.y)) < TOUCH_TARGET;
  };
  const pins: IPin[] = [];
  for (const photo of photos) {
    if (!pins.some(({ anchor }) => areClose(anchor, photo)))
      pins.push({ anchor: photo, photos: [] });
  }
  for (const photo of photos) {
    minBy(pins, ({ anchor }) => getDistance(photo, anchor))?.photos.push(photo);
  }
  return pins;
};

/** What a tap on a pin shows: its first photo, then each of the others in turn. */
export const getNextOnPin = ({ anchor, photos }: IPin, shown: IPlacedPhoto): IPlacedPhoto =>
  photos[(photos.findIndex(({ id }) => id === shown.id) + 1) % photos.length] ?? anchor;
