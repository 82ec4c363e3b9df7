import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

import { arrangePhotos } from './draftPhotoUtils';

// A day holds one entry and one draft. These rules fit more than that into it, and lose nothing.

type TWriting = Pick<IDraft, 'body' | 'photos'>;

/** How writing comes into a diary that has changed without it: whole, or why only as a draft. */
export type TKeptAs = 'entry' | 'otherWriting' | 'ballTaken';

export interface IJoinTools {
  createId: () => string;
  /** The `fileUri`s that have no file. */
  lost?: Set<string>;
}

/** `balls` are those of the day's week, by weekday. */
export const getKeptAs = (
  { ball, ballIndex }: { ball: number; ballIndex: number },
  balls: (number | null)[]
): TKeptAs => {
  if (balls[ballIndex]) return 'otherWriting';
  return balls.includes(ball) ? 'ballTaken' : 'entry';
};

const holdsPhoto = (photos: IPhoto[], photo: IPhoto, lost?: Set<string>): boolean =>
  photos.some(
    ({ id, caption, width, height, cropRect, fileUri }) =>
      id === photo.id &&
      caption.includes(photo.caption) &&
      [width, height, cropRect.x, cropRect.y].join() ===
        [photo.width, photo.height, photo.cropRect.x, photo.cropRect.y].join() &&
      (!lost?.has(fileUri) || lost.has(photo.fileUri))
  );

/** Whether every word and photo of `part` is in `whole`. */
export const holdsWriting = (
  whole: TWriting | null | undefined,
  part: TWriting,
  lost?: Set<string>
): boolean =>
  !!whole &&
  whole.body.includes(part.body) &&
  part.photos.every((photo) => holdsPhoto(whole.photos, photo, lost));

/** One draft with all the words and photos of several writings, and no text twice. */
export const joinWritings = (
  date: string,
  writings: TWriting[],
  { createId, lost }: IJoinTools
): IDraft => {
  let bodies: string[] = [];
  const photos: IPhoto[] = [];
  for (const writing of writings) {
    if (!bodies.some((body) => body.includes(writing.body))) {
      bodies = [...bodies.filter((body) => !writing.body.includes(body)), writing.body];
    }
    for (const photo of writing.photos) {
      if (holdsPhoto(photos, photo, lost)) continue;
      photos.push(photos.some(({ id }) => id === photo.id) ? { ...photo, id: createId() } : photo);
    }
  }
  return { date, body: bodies.join('\n\n'), photos: arrangePhotos(photos) };
};
