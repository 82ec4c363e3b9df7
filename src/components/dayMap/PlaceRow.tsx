import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Thumbnail from '@/components/photos/Thumbnail';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import { formatPlace, formatStoredTime } from '@/utils/formatUtils';
import type { IPlacedPhoto } from '@/utils/mapUtils';
import { getOneLine } from '@/utils/textUtils';

import PinHead from './parts/PinHead';

interface IPlaceRowProps {
  photo: IPlacedPhoto;
  shown: IPlacedPhoto;
  onShow: (photo: IPlacedPhoto) => void;
  /** Called with its top edge within the list. */
  onPlaced: (y: number) => void;
}

const PLACE_DIGITS = 4;

const PlaceRow = ({ photo, shown, onShow, onPlaced }: IPlaceRowProps): ReactElement => {
  const title = [formatStoredTime(photo.takenAt), getOneLine(photo.caption)]
    .filter(Boolean)
    .join(' · ');
  const place = formatPlace(photo.lat, photo.lng, PLACE_DIGITS);
  return (
    <Tappable
      testID="map-row"
      role="radio"
      aria-checked={photo === shown}
      aria-label={`${WORDING.dayMap.photo(photo.position)}, ${title}, ${place}`}
      className="flex-row items-center gap-2 px-3 py-2"
      onLayout={({ nativeEvent }) => onPlaced(nativeEvent.layout.y)}
      onPress={() => onShow(photo)}
    >
      <PinHead photos={[photo]} shown={shown} />
      <View className="flex-1">
        <AppText numberOfLines={2} maxScale={1.5}>
          {title}
        </AppText>
        <AppText variant="note" maxScale={1.5}>
          {place}
        </AppText>
      </View>
      <Thumbnail fileUri={photo.fileUri} className="h-11 w-11 rounded-lg" />
    </Tappable>
  );
};

export default PlaceRow;
