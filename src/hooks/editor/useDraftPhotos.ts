import { useState } from 'react';

import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { arrangePhotos, starPhoto } from '@/utils/draftUtils';

import type { IDraftState } from './useDraft';

export interface IDraftPhotos {
  canUndo: boolean;
  handleAdd: (photo: IPhoto) => void;
  handleCaption: (id: string, caption: string) => void;
  handleStar: (id: string) => void;
  handleRemove: (photo: IPhoto) => void;
  /** Brings back the photo that was removed last, with its caption and star. */
  handleUndo: () => void;
}

const useDraftPhotos = (change: IDraftState['change']): IDraftPhotos => {
  const [removed, setRemoved] = useState<IPhoto[]>([]);

  const changePhotos = (update: (photos: IPhoto[]) => IPhoto[]): void =>
    change((draft) => ({ ...draft, photos: update(draft.photos) }));

  const handleAdd = (photo: IPhoto): void =>
    changePhotos((photos) => arrangePhotos([...photos.filter(({ id }) => id !== photo.id), photo]));

  return {
    canUndo: removed.length > 0,
    handleAdd,
    handleCaption: (id, caption) =>
      changePhotos((photos) =>
        photos.map((photo) => (photo.id === id ? { ...photo, caption } : photo))
      ),
    handleStar: (id) => changePhotos((photos) => starPhoto(photos, id)),
    handleRemove: (photo) => {
      changePhotos((photos) => arrangePhotos(photos.filter(({ id }) => id !== photo.id)));
      setRemoved((earlier) => [...earlier, photo]);
    },
    handleUndo: () => {
      const photo = removed.at(-1);
      if (photo) handleAdd(photo);
      setRemoved(removed.slice(0, -1));
    }
  };
};

export default useDraftPhotos;
