import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import type { IListedPhoto } from '@/hooks/editor/usePhotoSheet';
import { WORDING } from '@/lib/constants/wording';
import { formatLocalTime } from '@/utils/formatUtils';

interface ISheetPhotoProps {
  photo: IListedPhoto;
  zone: string;
  isSelected: boolean;
  onToggle: (key: string) => void;
}

const words = WORDING.photos;

const SheetPhoto = ({ photo, zone, isSelected, onToggle }: ISheetPhotoProps): ReactElement => {
  const { key, uri, instant, isSample, isAdded } = photo;
  const time = formatLocalTime({ instant, zone });
  const name = isSample ? words.sampleAt(time) : words.photoAt(time);
  return (
    <Tappable
      testID="sheet-photo"
      role="checkbox"
      aria-checked={isSelected || isAdded}
      aria-label={isAdded ? words.addedAlready(name) : name}
      aria-disabled={isAdded}
      className="p-0.5"
      onPress={() => isAdded || onToggle(key)}
    >
      <View className="aspect-square items-start justify-between overflow-hidden rounded-lg bg-line p-1.5">
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          enforceEarlyResizing
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
        {isAdded ? (
          <>
            <View className="absolute inset-0 bg-black/50" />
            <View className="min-h-6 flex-row items-center gap-0.5 self-end rounded-full bg-surface px-1.5">
              <Glyph name="check" size={14} />
              <AppText variant="label" color="ink" maxScale={1}>
                {words.added}
              </AppText>
            </View>
          </>
        ) : (
          <>
            {isSelected && <View className="absolute inset-0 rounded-lg border-4 border-accent" />}
            <View
              className={`h-6 w-6 items-center justify-center self-end rounded-full border-2 border-white ${isSelected ? 'bg-accent' : 'bg-black/30'}`}
            >
              {isSelected && <Glyph name="check" color="onAccent" size={16} />}
            </View>
          </>
        )}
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
