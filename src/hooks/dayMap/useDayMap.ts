import { useState } from 'react';

import useDiaryQuery from '@/hooks/useDiaryQuery';
import { getPhotosBetween } from '@/storage/photosStorage';
import { getNearestInTime, getPlacedPhotos, type IPlacedPhoto } from '@/utils/mapUtils';

interface IDayMap {
  /** Those that have a location. Undefined while they load. */
  photos: IPlacedPhoto[] | undefined;
  shown: IPlacedPhoto | undefined;
  /** Those of the shared pin that fills the map, if one was opened out. */
  opened: IPlacedPhoto[] | null;
  handleShow: (photo: IPlacedPhoto) => void;
  handleOpen: (photos: IPlacedPhoto[] | null) => void;
}

const useDayMap = (date: string, firstPhotoId: string | undefined): IDayMap => {
  const day = useDiaryQuery(['places', date], async (sql) => {
    const all = [...(await getPhotosBetween(sql, date, date)).values()].flat();
    return { all, photos: getPlacedPhotos(all) };
  });
  const [shownId, setShownId] = useState(firstPhotoId);
  const [opened, setOpened] = useState<IPlacedPhoto[] | null>(null);

  const { all, photos } = day ?? {};
  const wanted = all?.find(({ id }) => id === shownId);

  const handleShow = (photo: IPlacedPhoto): void => {
    setShownId(photo.id);
    setOpened((current) => (current?.includes(photo) ? current : null));
  };

  return {
    photos,
    shown: photos && (wanted ? getNearestInTime(photos, wanted) : photos[0]),
    opened,
    handleShow,
    handleOpen: setOpened
  };
};

export default useDayMap;
