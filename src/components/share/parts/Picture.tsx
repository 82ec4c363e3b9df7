import { Image } from 'expo-image';
import { type ReactElement, use, useEffect, useState } from 'react';

import usePhotoUri from '@/hooks/usePhotoUri';
import type { TCardPhoto } from '@/lib/types/share/IStory';
import { isLongPage } from '@/utils/cardPhotoUtils';

import Box, { type IBoxProps } from './Box';
import Hills from './Hills';
import { PhotoWaitContext } from './PhotoWaitContext';

interface IPictureProps extends Omit<IBoxProps, 'fill' | 'isLifted' | 'children'> {
  photos: TCardPhoto[];
  /** Past the last photo they come round again, each time cropped another way. */
  index?: number;
}

const CROPS = [
  { left: '0%', top: '0%', width: '100%', height: '100%' },
  { left: '-30%', top: '-22%', width: '160%', height: '160%' },
  { left: '0%', top: '-35%', width: '135%', height: '135%' },
  { left: '-35%', top: '0%', width: '135%', height: '135%' }
] as const;

/** A photo, cropped to fill its frame. */
const Picture = ({ photos, index = 0, style, ...frame }: IPictureProps): ReactElement => {
  const photoWait = use(PhotoWaitContext);
  const photo = photos[index % photos.length];
  const uri = usePhotoUri(photo?.fileUri ?? null, photoWait ? 'full' : 'thumbnail');
  const [shownUri, setShownUri] = useState<string>();
  const [brokenUri, setBrokenUri] = useState<string>();

  const isLost = uri === null || (uri !== undefined && uri === brokenUri);
  const isAwaited = !isLost && (uri === undefined || uri !== shownUri);

  useEffect(() => (isAwaited ? photoWait?.hold() : undefined), [isAwaited, photoWait]);

  return (
    <Box {...frame} fill="#8A857C" style={{ overflow: 'hidden', ...style }}>
      {isLost && <Hills />}
      {!isLost && uri !== undefined && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit="cover"
          contentPosition={photo && isLongPage(photo) ? 'top' : 'center'}
          loading="eager"
          style={{
            position: 'absolute',
            ...CROPS[Math.floor(index / photos.length) % CROPS.length]
          }}
          onDisplay={() => setShownUri(uri)}
          onError={() => setBrokenUri(uri)}
        />
      )}
    </Box>
  );
};

export default Picture;
