import type { ReactElement } from 'react';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { formatPlace, formatStoredTime } from '@/utils/formatUtils';

interface IPhotoFactsProps {
  date: string;
  photo: IPhoto;
}

const MAX_SCALE = 1.5;

/** When and where a photo was taken, in one quiet line. */
const PhotoFacts = ({ date, photo: { id, takenAt, lat, lng } }: IPhotoFactsProps): ReactElement => {
  const router = useRouter();
  const time = formatStoredTime(takenAt);

  if (lat === null || lng === null) {
    return (
      <AppText variant="note" maxScale={MAX_SCALE} className="py-[13px]">
        {time}
      </AppText>
    );
  }
  const place = formatPlace(lat, lng);
  return (
    <Tappable
      aria-label={WORDING.reader.showOnMap(place)}
      className="min-h-11 max-w-full flex-row items-center gap-1 self-start"
      onPress={() => router.navigate('DayMap', { date, photoId: id })}
    >
      <AppText variant="note" maxScale={MAX_SCALE} className="shrink">
        {`${time} · ${place}`}
      </AppText>
      <Glyph name="place" color="soft" size={14} />
    </Tappable>
  );
};

export default PhotoFacts;
