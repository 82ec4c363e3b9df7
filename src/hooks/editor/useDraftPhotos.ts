import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { arrangePhotos, getSourceKeyOf, starPhoto } from '@/utils/draftPhotoUtils';

import type { IDraftState } from './useDraft';
import type { IDraftUndo } from './useDraftUndo';

export interface IDraftPhotos {
  /** Another crop of an original takes the earlier one's place and caption, even if it was removed. */
  handleAdd: (photo: IPhoto) => void;
  handleCaption: (id: string, caption: string) => void;
  handleStar: (id: string) => void;
  handleRemove: (photo: IPhoto) => void;
}

const useDraftPhotos = (
  change: IDraftState['change'],
  { removedPhotos, changeText, noteRemoved, changeRemoved }: IDraftUndo
): IDraftPhotos => {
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
          : [...photos, { ...photo, caption: removedPhotos.find(isTwin)?.caption ?? '' }]
      )
    );
    changeRemoved((old) => (isTwin(old) ? null : old));
  };

  return {
    handleAdd,
    handleCaption: (id, caption) =>
      changeText((draft) => ({
        ...draft,
        photos: draft.photos.map((photo) => (photo.id === id ? { ...photo, caption } : photo))
      })),
    handleStar: (id) => {
      changePhotos((photos) => starPhoto(photos, id));
      // Undo leaves a newer star where it is.
      changeRemoved((old) => ({ ...old, isCover: false }));
    },
    handleRemove: (photo) => {
      changePhotos((photos) => arrangePhotos(photos.filter(({ id }) => id !== photo.id)));
      changeRemoved((old) => (old.id === photo.id ? null : old));
      noteRemoved(photo);
    }
  };
};

export default useDraftPhotos;
