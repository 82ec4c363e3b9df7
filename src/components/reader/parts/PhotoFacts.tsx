import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Chip from '@/components/text/Chip';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { formatPlace, formatStoredTime } from '@/utils/formatUtils';

interface IPhotoFactsProps {
  date: string;
  photo: IPhoto;
}

/** When and where a photo was taken. */
const PhotoFacts = ({ date, photo: { id, takenAt, lat, lng } }: IPhotoFactsProps): ReactElement => {
  const router = useRouter();
  const place = lat !== null && lng !== null && formatPlace(lat, lng);
  return (
    <View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
      <Chip icon="clock" label={formatStoredTime(takenAt)} className="my-1" />
      {place && (
        <Tappable
          aria-label={WORDING.reader.showOnMap(place)}
          className="min-h-11 shrink justify-center"
          onPress={() => router.navigate('DayMap', { date, photoId: id })}
        >
          <Chip icon="place" label={place} />
        </Tappable>
      )}
    </View>
  );
};

export default PhotoFacts;
