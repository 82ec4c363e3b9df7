import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import type { IDraftPhotos } from '@/hooks/editor/useDraftPhotos';
import useColumnWidth from '@/hooks/useColumnWidth';
import { GUTTER } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

import PhotoCard from './PhotoCard';
import WholePhoto from './WholePhoto';

interface IPhotoStripProps {
  photos: IPhoto[];
  actions: IDraftPhotos;
  isLocked: boolean;
  /** Photos that come meanwhile are brought into view afterwards. */
  isCovered: boolean;
  onGain: () => void;
}

const GAP = 8;
// Enough of the next photo to show that there is one, and its star.
const PEEK = 64;
const BLEED = { marginHorizontal: -GUTTER };
const CONTENT = { gap: GAP, paddingHorizontal: GUTTER, alignItems: 'flex-start' } as const;

/** An entry's photos side by side, each with its caption. */
const PhotoStrip = ({
  photos,
  actions,
  isLocked,
  isCovered,
  onGain
}: IPhotoStripProps): ReactElement | null => {
  const room = useColumnWidth() - 2 * GUTTER;

  const scroller = useRef<ScrollView>(null);
  const seen = useRef(photos);
  const [inView, setInView] = useState(0);
  const [viewed, setViewed] = useState<number | null>(null);

  const width = photos.length > 1 ? room - PEEK : room;
  const step = width + GAP;
  const viewedPhoto = viewed === null ? undefined : photos[viewed];

  // Photos that arrive out of sight would seem not to have come.
  const onPhotos = useEffectEvent(() => {
    const firstNew = photos.findIndex(({ id }) => !seen.current.some((old) => old.id === id));
    seen.current = photos;
    if (firstNew < 0) return;
    scroller.current?.scrollTo({ x: firstNew * step, animated: false });
    onGain();
  });
  useEffect(() => {
    if (!isCovered) onPhotos();
  }, [photos, isCovered]);

  const handleView = (index: number): void => {
    Keyboard.dismiss();
    setViewed(index);
  };

  if (photos.length === 0) return null;
  return (
    <View
      role={isLocked ? undefined : 'radiogroup'}
      aria-label={isLocked ? undefined : WORDING.editor.coverGroup}
    >
      <ScrollView
        ref={scroller}
        horizontal
        // On iOS a strip that fits would be taken for the page, which then would not clear the keyboard.
        scrollEnabled={photos.length > 1}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        snapToInterval={step}
        decelerationRate="fast"
        scrollEventThrottle={16}
        style={BLEED}
        contentContainerStyle={CONTENT}
        onScroll={({ nativeEvent }) => setInView(Math.round(nativeEvent.contentOffset.x / step))}
      >
        {photos.map((photo, index) => (
          <PhotoCard
            key={photo.id}
            photo={photo}
            index={index}
            width={width}
            actions={actions}
            isLocked={isLocked}
            isNear={Math.abs(index - Math.min(inView, photos.length - 1)) <= 1}
            onView={handleView}
          />
        ))}
      </ScrollView>
      {viewed !== null && viewedPhoto && (
        <WholePhoto
          photo={viewedPhoto}
          title={WORDING.editor.photoTitle(viewed + 1, photos.length)}
          onClose={() => setViewed(null)}
        />
      )}
    </View>
  );
};

export default PhotoStrip;
