import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import type { IEditor } from '@/hooks/editor/useEditor';
import useColumnWidth from '@/hooks/useColumnWidth';
import { GUTTER } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';

import PhotoCard from './PhotoCard';
import WholePhoto from './WholePhoto';

interface IPhotoStripProps {
  editor: IEditor;
  /** The keyboard is up for a caption. */
  isTyping: boolean;
  /** Photos that come meanwhile are brought into view afterwards. */
  isCovered: boolean;
  onGain: () => void;
  onCaptionFocus: () => void;
}

const GAP = 8;
// Enough of the next photo to show that there is one, and its star.
const PEEK = 64;
const BLEED = { marginHorizontal: -GUTTER };
const CONTENT = { gap: GAP, paddingHorizontal: GUTTER };

/** An entry's photos side by side, each with its caption. */
const PhotoStrip = ({
  editor,
  isTyping,
  isCovered,
  onGain,
  onCaptionFocus
}: IPhotoStripProps): ReactElement | null => {
  const { photos } = editor.outline;
  const room = useColumnWidth() - 2 * GUTTER;

  const scroller = useRef<ScrollView>(null);
  const seen = useRef(photos);
  const [inView, setInView] = useState(0);
  const [viewed, setViewed] = useState<number | null>(null);

  const isLocked = editor.lockReason !== null;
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

  const handleCaptionFocus = (index: number): void => {
    scroller.current?.scrollTo({ x: index * step });
    onCaptionFocus();
  };

  if (photos.length === 0) return null;
  return (
    <View
      className="grow"
      role={isLocked ? undefined : 'radiogroup'}
      aria-label={isLocked ? undefined : WORDING.editor.coverGroup}
    >
      <ScrollView
        ref={scroller}
        horizontal
        alwaysBounceHorizontal={false}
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
            actions={editor.photos}
            revision={editor.revision}
            isLocked={isLocked}
            isTyping={isTyping}
            isNear={Math.abs(index - Math.min(inView, photos.length - 1)) <= 1}
            onView={handleView}
            onCaptionFocus={() => handleCaptionFocus(index)}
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
