import { useState } from 'react';

import { createId } from '@/device/crypto';
import { WORDING } from '@/lib/constants/wording';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { unlistWiped } from '@/operations/bringBack';
import { tidyUp } from '@/operations/housekeeping';
import { useServices } from '@/providers/ServicesProvider';
import { getUtcStamp } from '@/utils/dateUtils';
import { arrangePhotos } from '@/utils/draftPhotoUtils';
import { getWipe, type IWipe, undoWipe } from '@/utils/removal/wipedText';

import type { IDraftState } from './useDraft';
import type { IOpenedDay } from './useOpenedDay';

type TRemoval = { photo: IPhoto } | IWipe;

export interface IDraftUndo {
  /** The way back from the last removal, of a photo or of much text. */
  undo: { label: string; handleUndo: () => void } | null;
  /** Rises when text is put back from outside the fields, which must then start from `getDraft`. */
  revision: number;
  /** Oldest first. */
  removedPhotos: IPhoto[];
  /** A change from a text field. What it wipes is set aside. */
  changeText: (update: (draft: IDraft) => IDraft) => void;
  noteRemoved: (photo: IPhoto) => void;
  /** Changes each removed photo. One that becomes null is no longer on offer. */
  changeRemoved: (update: (photo: IPhoto) => IPhoto | null) => void;
}

/** What has been removed from a draft, and can be put back from within the editor. */
const useDraftUndo = (
  day: IOpenedDay,
  { getDraft, change }: Pick<IDraftState, 'getDraft' | 'change'>
): IDraftUndo => {
  const services = useServices();

  const [removals, setRemovals] = useState<TRemoval[]>(day.wiped ? [{ wiped: day.wiped }] : []);
  const [revision, setRevision] = useState(0);

  const last = removals.at(-1);

  const changeText: IDraftUndo['changeText'] = (update) => {
    const wipe = getWipe(getDraft(), update(getDraft()));
    if (!wipe) return change(update);
    const removedAt = getUtcStamp(services.device.clock.getMoment().instant);
    change(update, { ...wipe.wiped, reason: 'wiped', removedAt, entry: null, editOf: null });
    setRemovals((earlier) => [...earlier, wipe]);
  };

  const putBack = (removal: TRemoval): void => {
    setRemovals((earlier) => earlier.filter((each) => each !== removal));
    if ('photo' in removal) {
      const { photo } = removal;
      return change((draft) => ({
        ...draft,
        photos: arrangePhotos([...draft.photos.filter(({ id }) => id !== photo.id), photo])
      }));
    }
    change((draft) => undoWipe(draft, removal, createId));
    setRevision((count) => count + 1);
    void tidyUp(() => unlistWiped(services, removal.wiped));
  };

  return {
    undo: last
      ? {
          label: 'photo' in last ? WORDING.editor.removed : WORDING.removed.textRemoved,
          handleUndo: () => putBack(last)
        }
      : null,
    revision,
    removedPhotos: removals.flatMap((each) => ('photo' in each ? each.photo : [])),
    changeText,
    noteRemoved: (photo) => setRemovals((earlier) => [...earlier, { photo }]),
    changeRemoved: (update) =>
      setRemovals((earlier) =>
        earlier.flatMap((each): TRemoval | [] => {
          if (!('photo' in each)) return each;
          const photo = update(each.photo);
          return photo ? { photo } : [];
        })
      )
  };
};

export default useDraftUndo;
