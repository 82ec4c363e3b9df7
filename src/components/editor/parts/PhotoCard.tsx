import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import PictureLayer from '@/components/photos/PictureLayer';
import Thumbnail from '@/components/photos/Thumbnail';
import AppText from '@/components/text/AppText';
import type { IDraftPhotos } from '@/hooks/editor/useDraftPhotos';
import usePhotoUri from '@/hooks/usePhotoUri';
import { MAX_CAPTION_LENGTH } from '@/lib/constants/limits';
import { WORDING } from '@/lib/constants/wording';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { formatPlace, formatStoredTime } from '@/utils/formatUtils';

import WritingField from './WritingField';

interface IPhotoCardProps {
  photo: IPhoto;
  index: number;
  width: number;
  actions: IDraftPhotos;
  /** The caption starts again from the draft when this changes. */
  revision: number;
  isLocked: boolean;
  /** The keyboard is up, so the photo leaves its caption the room. */
  isTyping: boolean;
  /** In view or next to it. The others are only thumbnails, to bound memory. */
  isNear: boolean;
  onView: (index: number) => void;
  onCaptionFocus: () => void;
}

const CAPTION_PADDING = { paddingHorizontal: 12, paddingTop: 6, paddingBottom: 8 };
const TWO_LINES = 64;
const CORNER = 'absolute top-0 p-2';
const BADGE = 'h-9 min-w-9 flex-row items-center justify-center gap-1 rounded-full';

const words = WORDING.editor;

const PhotoCard = ({
  photo,
  index,
  width,
  actions,
  revision,
  isLocked,
  isTyping,
  isNear,
  onView,
  onCaptionFocus
}: IPhotoCardProps): ReactElement => {
  const { id, fileUri, isCover, lat, lng } = photo;
  const sharpUri = usePhotoUri(isNear ? fileUri : null, 'full');
  const { fontScale } = useWindowDimensions();

  const time = formatStoredTime(photo.takenAt);
  const name = words.photoName(index + 1, time);

  return (
    <View
      testID="editor-photo"
      className="overflow-hidden rounded-xl border border-line bg-surface"
      style={{ width }}
    >
      <Tappable
        testID="editor-view"
        aria-label={words.view(name)}
        className={`grow ${isTyping ? 'h-11' : 'h-32'}`}
        onPress={() => onView(index)}
      >
        <Thumbnail fileUri={fileUri} className="absolute inset-0" />
        {!!sharpUri && <PictureLayer uri={sharpUri} fit="cover" />}
      </Tappable>
      {!isLocked && !isTyping && (
        <>
          <Tappable
            testID="editor-cover"
            role="radio"
            aria-checked={isCover}
            aria-label={words.coverOf(name)}
            className={`${CORNER} left-0`}
            onPress={() => actions.handleStar(id)}
          >
            <View className={`${BADGE} ${isCover ? 'bg-accent px-3' : 'bg-surface px-0'}`}>
              <Glyph name="star" color={isCover ? 'onAccent' : 'ink'} size={20} />
              {isCover && (
                <AppText variant="label" color="onAccent">
                  {words.cover}
                </AppText>
              )}
            </View>
          </Tappable>
          <Tappable
            testID="editor-remove"
            aria-label={words.remove(name)}
            className={`${CORNER} right-0`}
            onPress={() => actions.handleRemove(photo)}
          >
            <View className={`${BADGE} bg-surface`}>
              <Glyph name="close" size={20} />
            </View>
          </Tappable>
        </>
      )}
      {!isTyping && (
        <AppText variant="chip" maxScale={1.4} className="px-3 pt-2">
          {lat === null || lng === null ? time : `${time} · ${formatPlace(lat, lng)}`}
        </AppText>
      )}
      <WritingField
        key={revision}
        testID="editor-caption"
        variant="caption"
        label={words.captionOf(name)}
        hint={words.captionHint}
        getText={() => photo.caption}
        limit={MAX_CAPTION_LENGTH}
        frame={isTyping ? { flexGrow: 3 } : { minHeight: TWO_LINES * fontScale }}
        padding={CAPTION_PADDING}
        readOnly={isLocked}
        onFocus={onCaptionFocus}
        onChange={(caption) => actions.handleCaption(id, caption)}
      />
    </View>
  );
};

export default PhotoCard;
