import type { ReactElement } from 'react';
import { View } from 'react-native';

import GlyphButton from '@/components/buttons/GlyphButton';
import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import Thumbnail from '@/components/photos/Thumbnail';
import AppText from '@/components/text/AppText';
import Chip from '@/components/text/Chip';
import { MAX_CAPTION_LENGTH } from '@/lib/constants/limits';
import { WORDING } from '@/lib/constants/wording';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { formatPlace, formatStoredTime } from '@/utils/formatUtils';
import { getFittedSize } from '@/utils/photoUtils';

import WritingField from './WritingField';

interface IPhotoCardProps {
  photo: IPhoto;
  position: number;
  onCaption: (id: string, caption: string) => void;
  onStar: (id: string) => void;
  onRemove: (photo: IPhoto) => void;
}

const PICTURE_BOX = { width: 104, height: 104 };

const words = WORDING.editor;

const PhotoCard = ({
  photo,
  position,
  onCaption,
  onStar,
  onRemove
}: IPhotoCardProps): ReactElement => {
  const { id, isCover, lat, lng } = photo;
  const time = formatStoredTime(photo.takenAt);
  const name = words.photoName(position, time);
  return (
    <View testID="editor-photo" className="gap-2 rounded-xl border border-line bg-surface p-2">
      <View className="flex-row gap-3">
        <View className="items-center justify-center" style={PICTURE_BOX}>
          <Thumbnail
            fileUri={photo.fileUri}
            className="rounded-lg"
            style={getFittedSize(photo, PICTURE_BOX)}
          />
        </View>
        <View className="flex-1 justify-between gap-1">
          <View className="items-start gap-1">
            <Chip icon="clock" label={time} />
            {lat !== null && lng !== null && <Chip icon="place" label={formatPlace(lat, lng)} />}
          </View>
          <View className="flex-row items-center justify-between">
            <Tappable
              testID="editor-cover"
              role="radio"
              aria-checked={isCover}
              aria-label={words.coverOf(name)}
              className="min-h-11 shrink justify-center"
              onPress={() => onStar(id)}
            >
              <View
                className={`min-h-8 flex-row items-center gap-1 rounded-full border px-3 ${isCover ? 'border-accent bg-accent' : 'border-line bg-surface'}`}
              >
                <Glyph name="star" color={isCover ? 'onAccent' : 'soft'} size={18} />
                <AppText variant="label" color={isCover ? 'onAccent' : 'soft'}>
                  {isCover ? words.cover : words.makeCover}
                </AppText>
              </View>
            </Tappable>
            <GlyphButton
              testID="editor-remove"
              icon="close"
              color="soft"
              label={words.remove(name)}
              onPress={() => onRemove(photo)}
            />
          </View>
        </View>
      </View>
      <WritingField
        testID="editor-caption"
        variant="body"
        label={words.captionOf(name)}
        hint={words.captionHint}
        text={photo.caption}
        limit={MAX_CAPTION_LENGTH}
        onChange={(caption) => onCaption(id, caption)}
      />
    </View>
  );
};

export default PhotoCard;
