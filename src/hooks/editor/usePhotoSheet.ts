import { useMutation } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { useState } from 'react';

import type { ILibraryPhoto, TLibraryAccess } from '@/device/photoLibrary/IPhotoLibrary';
import { WORDING } from '@/lib/constants/wording';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { useMoment, useToday } from '@/providers/ClockProvider';
import { useServices } from '@/providers/ServicesProvider';
import { getLocalDate } from '@/utils/dateUtils';
import { getSourceKey, getSourceKeyOf } from '@/utils/draftPhotoUtils';
import { getPhotoCountProblem } from '@/utils/draftUtils';
import { getErrorMessage } from '@/utils/errorUtils';
import { formatFullDate } from '@/utils/formatUtils';

import useDayLibrary from './useDayLibrary';

const REFUSALS_SHOWN = 2;

const words = WORDING.photos;

export interface IListedPhoto extends ILibraryPhoto {
  /** The same for one original, whether it was listed, picked or taken. */
  key: string;
  /** The entry has it already. */
  isAdded: boolean;
}

export interface IPhotoSheet {
  access: TLibraryAccess | undefined;
  zone: string;
  /** Earliest first. */
  photos: IListedPhoto[];
  selectedKeys: ReadonlySet<string>;
  selectedCount: number;
  isLoading: boolean;
  canConfirm: boolean;
  /** Only a photo of today can be taken. */
  canTakePhoto: boolean;
  isCameraDenied: boolean;
  problem: string | null;
  handleToggle: (key: string) => void;
  handleBrowse: () => void;
  handleTakePhoto: () => void;
  handleWiden: () => void;
  handleConfirm: () => void;
}

const summarise = (refusals: string[]): string | null => {
  const hidden = refusals.length - REFUSALS_SHOWN;
  const lines = refusals.slice(0, REFUSALS_SHOWN);
  return [...lines, ...(hidden > 0 ? [words.moreRefused(hidden)] : [])].join('\n') || null;
};

/** Earliest first, and each original once. A photo that kept no name is known by its time alone. */
const listPhotos = (photos: ILibraryPhoto[], held: IPhoto[]): IListedPhoto[] => {
  const heldKeys = new Set(held.map(getSourceKeyOf));
  const listed = photos.map((photo) => {
    const key = getSourceKey(photo.instant, photo.name);
    const isAdded = heldKeys.has(key) || heldKeys.has(getSourceKey(photo.instant));
    return { ...photo, key, isAdded };
  });
  return uniqBy(listed, ({ key }) => key).sort((a, b) => a.instant - b.instant);
};

/** Choosing among a day's photos, for an entry that has those in `held` already. */
const usePhotoSheet = (
  date: string,
  held: IPhoto[],
  onChoose: (photos: ILibraryPhoto[]) => void
): IPhotoSheet => {
  const { clock, photoLibrary } = useServices().device;
  const { zone } = useMoment();
  const today = useToday();
  const library = useDayLibrary(date, zone);

  const [picked, setPicked] = useState<ILibraryPhoto[]>([]);
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set());

  const photos = listPhotos([...(library.photos ?? []), ...picked], held);
  const selected = photos.filter(({ key, isAdded }) => selectedKeys.has(key) && !isAdded);
  const countProblem = getPhotoCountProblem(held.length + selected.length);

  const getRefusal = ({ instant, name, isAdded }: IListedPhoto): string | null => {
    const day = getLocalDate({ instant, zone });
    if (day === date) return isAdded ? words.twice(name ?? words.unnamed) : null;
    return words.otherDay(name ?? words.unnamed, formatFullDate(day), formatFullDate(date));
  };

  const fetching = useMutation({
    mutationFn: async (source: 'library' | 'camera') => {
      const outcome = await (source === 'camera'
        ? photoLibrary.takePhoto(clock.getMoment)
        : photoLibrary.browse(zone));
      if (outcome === 'denied') return words.cameraDenied;

      const picks = listPhotos(outcome.photos, held);
      const accepted = picks.filter((pick) => !getRefusal(pick));
      setPicked((earlier) => [...earlier, ...accepted]);
      setSelectedKeys((keys) => new Set([...keys, ...accepted.map(({ key }) => key)]));
      const problem = summarise([
        ...outcome.refusals,
        ...picks.flatMap((p) => getRefusal(p) ?? [])
      ]);
      // A shot by itself needs no confirming.
      const isAlone = selected.length === 0 && !getPhotoCountProblem(held.length + 1);
      if (source === 'camera' && isAlone && !problem) onChoose(accepted);
      return problem;
    }
  });
  const widening = useMutation({
    mutationFn: photoLibrary.widenAccess,
    onSuccess: library.refresh
  });

  const error = library.error ?? fetching.error ?? widening.error;

  const handleToggle = (key: string): void =>
    setSelectedKeys((keys) => {
      const next = new Set(keys);
      if (!next.delete(key)) next.add(key);
      return next;
    });

  return {
    access: library.access,
    zone,
    photos,
    selectedKeys,
    selectedCount: selected.length,
    isLoading: fetching.isPending || (!library.photos && !library.error),
    canConfirm: selected.length > 0 && !countProblem,
    canTakePhoto: date === today && library.access !== 'none',
    isCameraDenied: fetching.data === words.cameraDenied,
    problem: countProblem ?? (error ? getErrorMessage(error) : (fetching.data ?? null)),
    handleToggle,
    handleBrowse: () => fetching.mutate('library'),
    handleTakePhoto: () => fetching.mutate('camera'),
    handleWiden: () => widening.mutate(),
    handleConfirm: () => onChoose(selected)
  };
};

export default usePhotoSheet;
