import { useState } from 'react';

import useDiaryQuery from '@/hooks/useDiaryQuery';
import { getPhotosBetween } from '@/storage/photosStorage';
import { getPlacedPhotos, type IPlacedPhoto } from '@/utils/mapUtils';

interface IDayMap {
  /** Those that have a location. Undefined while they load. */
  photos: IPlacedPhoto[] | undefined;
  shown: IPlacedPhoto | undefined;
  handleShow: (photo: IPlacedPhoto) => void;
}

const useDayMap = (date: string, firstPhotoId: string | undefined): IDayMap => {
  const photos = useDiaryQuery(['places', date], async (sql) =>
    getPlacedPhotos([...(await getPhotosBetween(sql, date, date)).values()].flat())
  );
  const [shownId, setShownId] = useState(firstPhotoId);
  return {
    photos,
    shown: photos?.find(({ id }) => id === shownId) ?? photos?.[0],
    handleShow: ({ id }) => setShownId(id)
  };
};

export default useDayMap;
