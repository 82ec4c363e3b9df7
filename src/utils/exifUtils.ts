import { type ExpandedTags, load } from 'exifreader';
import { DateTime } from 'luxon';

import { getZone } from './dateUtils';
import { getPlace, type TPlace } from './photoUtils';

const readTags = (bytes: ArrayBuffer): ExpandedTags => {
  try {
    return load(bytes, { expanded: true, includeTags: { exif: true, gps: true } });
  } catch {
    // A picture without metadata is still a picture.
    return {};
  }
};

/**
 * When and where a picture file was taken. A time without an offset is read in the device's zone,
 * and a missing, blank or zeroed one gives way to the file's date.
 */
export const readCapture = (
  bytes: ArrayBuffer,
  fileDate: number,
  zone: string
): { instant: number; place: TPlace } => {
  const { exif, gps } = readTags(bytes);
  const offset = exif?.OffsetTimeOriginal?.description.match(/[+-]\d\d:\d\d/)?.[0] ?? '';
  const time = DateTime.fromFormat(
    (exif?.DateTimeOriginal?.description.trim() ?? '') + offset,
    `yyyy:MM:dd HH:mm:ss${offset && 'ZZ'}`,
    { zone: getZone(zone), locale: 'en-US', numberingSystem: 'latn' }
  );
  return {
    instant: time.isValid ? time.toMillis() : Math.floor(fileDate),
    place: getPlace(gps?.Latitude, gps?.Longitude)
  };
};
