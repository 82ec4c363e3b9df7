import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import type { ILibraryPhoto } from '@/device/photoLibrary/IPhotoLibrary';
import { WORDING } from '@/lib/constants/wording';
import { formatLocalTime } from '@/utils/formatUtils';

interface ISheetPhotoProps {
  photo: ILibraryPhoto;
  zone: string;
  isSelected: boolean;
  onToggle: (uri: string) => void;
}

const words = WORDING.photos;

const SheetPhoto = ({ photo, zone, isSelected, onToggle }: ISheetPhotoProps): ReactElement => {
  const { uri, instant, isSample } = photo;
  const time = formatLocalTime({ instant, zone });
  return (
    <Tappable
      testID="sheet-photo"
      role="checkbox"
      aria-checked={isSelected}
      aria-label={isSample ? words.sampleAt(time) : words.photoAt(time)}
      className="p-0.5"
      onPress={() => onToggle(uri)}
    >
      <View className="aspect-square items-start justify-between overflow-hidden rounded-lg bg-line p-1.5">
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
        {isSelected && <View className="absolute inset-0 rounded-lg border-4 border-accent" />}
        <View
          className={`h-6 w-6 items-center justify-center self-end rounded-full border-2 border-white ${isSelected ? 'bg-accent' : 'bg-black/30'}`}
        >
          {isSelected && <Glyph name="check" color="onAccent" size={16} />}
        </View>
        <View className="rounded bg-surface px-1">
          {isSample && <AppText variant="label">{words.sample}</AppText>}
          <AppText variant="label" color="ink">
            {time}
          </AppText>
        </View>
      </View>
    </Tappable>
  );
};

export default SheetPhoto;
