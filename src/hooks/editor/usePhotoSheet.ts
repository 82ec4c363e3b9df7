import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ILibraryPhoto, TLibraryAccess } from '@/device/photoLibrary/IPhotoLibrary';
import { WORDING } from '@/lib/constants/wording';
import { useMoment } from '@/providers/ClockProvider';
import { useServices } from '@/providers/ServicesProvider';
import { getLocalDate } from '@/utils/dateUtils';
import { getPhotoCountProblem } from '@/utils/draftUtils';
import { getErrorMessage } from '@/utils/errorUtils';
import { formatFullDate } from '@/utils/formatUtils';

import useDayLibrary from './useDayLibrary';

const REFUSALS_SHOWN = 2;

const words = WORDING.photos;

interface IPhotoSheet {
  access: TLibraryAccess | undefined;
  zone: string;
  /** Earliest first, as is `selected`. */
  photos: ILibraryPhoto[];
  selected: ILibraryPhoto[];
  selectedUris: ReadonlySet<string>;
  isLoading: boolean;
  canConfirm: boolean;
  problem: string | null;
  handleToggle: (uri: string) => void;
  handleBrowse: () => void;
  handleWiden: () => void;
}

const summarise = (refusals: string[]): string | null => {
  const hidden = refusals.length - REFUSALS_SHOWN;
  const lines = refusals.slice(0, REFUSALS_SHOWN);
  return [...lines, ...(hidden > 0 ? [words.moreRefused(hidden)] : [])].join('\n') || null;
};

const merge = (photos: ILibraryPhoto[]): ILibraryPhoto[] =>
  [...new Map(photos.map((photo) => [photo.uri, photo])).values()].sort(
    (a, b) => a.instant - b.instant
  );

/** Choosing among a day's photos, for an entry that holds `photoCount` already. */
const usePhotoSheet = (date: string, photoCount: number): IPhotoSheet => {
  const { photoLibrary } = useServices().device;
  const { zone } = useMoment();
  const library = useDayLibrary(date, zone);

  const [picked, setPicked] = useState<ILibraryPhoto[]>([]);
  const [selectedUris, setSelectedUris] = useState<ReadonlySet<string>>(new Set());

  const browsing = useMutation({
    mutationFn: async () => {
      const { photos: picks, refusals } = await photoLibrary.browse(zone);
      const accepted: ILibraryPhoto[] = [];
      const strays: string[] = [];
      for (const pick of picks) {
        const day = getLocalDate({ instant: pick.instant, zone });
        const name = pick.name ?? words.unnamed;
        if (day === date) accepted.push(pick);
        else strays.push(words.otherDay(name, formatFullDate(day), formatFullDate(date)));
      }
      setPicked((earlier) => [...earlier, ...accepted]);
      setSelectedUris((uris) => new Set([...uris, ...accepted.map(({ uri }) => uri)]));
      return summarise([...refusals, ...strays]);
    }
  });
  const widening = useMutation({
    mutationFn: photoLibrary.widenAccess,
    onSuccess: library.refresh
  });

  const photos = merge([...picked, ...(library.photos ?? [])]);
  const selected = photos.filter(({ uri }) => selectedUris.has(uri));
  const error = library.error ?? browsing.error ?? widening.error;
  const countProblem = getPhotoCountProblem(photoCount + selected.length);

  const handleToggle = (uri: string): void =>
    setSelectedUris((uris) => {
      const next = new Set(uris);
      if (!next.delete(uri)) next.add(uri);
      return next;
    });

  return {
    access: library.access,
    zone,
    photos,
    selected,
    selectedUris,
    isLoading: browsing.isPending || (!library.photos && !library.error),
    canConfirm: selected.length > 0 && !countProblem,
    problem: countProblem ?? (error ? getErrorMessage(error) : (browsing.data ?? null)),
    handleToggle,
    handleBrowse: () => browsing.mutate(),
    handleWiden: () => widening.mutate()
  };
};

export default usePhotoSheet;
