import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import Glyph from '@/components/icons/Glyph';
import usePhotoUri from '@/hooks/usePhotoUri';

import PictureLayer from './PictureLayer';

interface IThumbnailProps extends ViewProps {
  fileUri: string | null;
  ref?: Ref<View>;
}

/** A stored photo's thumbnail, filling the size that its class or style gives. It is decoration. */
const Thumbnail = ({ fileUri, className = '', ...rest }: IThumbnailProps): ReactElement => {
  const uri = usePhotoUri(fileUri, 'thumbnail');
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-line ${className}`}
      {...rest}
    >
      {uri === null && <Glyph name="missingPhoto" color="soft" size={18} />}
      {!!uri && <PictureLayer uri={uri} fit="cover" />}
    </View>
  );
};

export default Thumbnail;
