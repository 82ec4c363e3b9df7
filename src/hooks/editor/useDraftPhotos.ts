import { useState } from 'react';

import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { arrangePhotos, getSourceKeyOf, starPhoto } from '@/utils/draftPhotoUtils';

import type { IDraftState } from './useDraft';

export interface IDraftPhotos {
  canUndo: boolean;
  /** Another crop of an original takes the earlier one's place and caption, even if it was removed. */
  handleAdd: (photo: IPhoto) => void;
  handleCaption: (id: string, caption: string) => void;
  handleStar: (id: string) => void;
  handleRemove: (photo: IPhoto) => void;
  /** Brings back the photo that was removed last, with its star unless another has been starred. */
  handleUndo: () => void;
}

const useDraftPhotos = (change: IDraftState['change']): IDraftPhotos => {
  const [removed, setRemoved] = useState<IPhoto[]>([]);

  const changePhotos = (update: (photos: IPhoto[]) => IPhoto[]): void =>
    change((draft) => ({ ...draft, photos: update(draft.photos) }));

  const handleAdd = (photo: IPhoto): void => {
    const isTwin = (other: IPhoto): boolean => getSourceKeyOf(other) === getSourceKeyOf(photo);
    changePhotos((photos) =>
      arrangePhotos(
        photos.some(isTwin)
          ? photos.map((old) =>
              isTwin(old) ? { ...photo, caption: old.caption, isCover: old.isCover } : old
            )
          : [...photos, { ...photo, caption: removed.find(isTwin)?.caption ?? '' }]
      )
    );
    setRemoved((earlier) => earlier.filter((old) => !isTwin(old)));
  };

  return {
    canUndo: removed.length > 0,
    handleAdd,
    handleCaption: (id, caption) =>
      changePhotos((photos) =>
        photos.map((photo) => (photo.id === id ? { ...photo, caption } : photo))
      ),
    handleStar: (id) => {
      changePhotos((photos) => starPhoto(photos, id));
      setRemoved((earlier) => starPhoto(earlier, id));
    },
    handleRemove: (photo) => {
      changePhotos((photos) => arrangePhotos(photos.filter(({ id }) => id !== photo.id)));
      setRemoved((earlier) => [...earlier.filter(({ id }) => id !== photo.id), photo]);
    },
    handleUndo: () => {
      const photo = removed.at(-1);
      if (!photo) return;
      changePhotos((photos) =>
        arrangePhotos([...photos.filter(({ id }) => id !== photo.id), photo])
      );
      setRemoved(removed.slice(0, -1));
    }
  };
};

export default useDraftPhotos;
