import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Glyph from '@/components/icons/Glyph';
import PictureLayer from '@/components/photos/PictureLayer';
import AppText from '@/components/text/AppText';
import usePhotoUri from '@/hooks/usePhotoUri';
import { WORDING } from '@/lib/constants/wording';

interface IPictureProps {
  fileUri: string;
  /**
   * `screen` decodes as many pixels as the view shows. For zooming, `all` decodes every one, and
   * `closeUp` four times the view's each way, of a file too large for that.
   */
  detail: 'thumbnail' | 'screen' | 'closeUp' | 'all';
  /** The sharp picture is on the screen. */
  onDisplay?: () => void;
}

const CLOSE_UP = { position: 'absolute', inset: '-150%', transform: [{ scale: 1 / 4 }] } as const;

/** A photo, whole, filling its parent. The sharp one arrives over the thumbnail, so nothing flashes. */
const Picture = ({ fileUri, detail, onDisplay }: IPictureProps): ReactElement => {
  const thumbnailUri = usePhotoUri(fileUri, 'thumbnail');
  const fullUri = usePhotoUri(detail === 'thumbnail' ? null : fileUri, 'full');
  const [isDamaged, setIsDamaged] = useState(false);

  if (thumbnailUri === null || (fullUri === null && detail !== 'thumbnail') || isDamaged) {
    return (
      <View
        pointerEvents="none"
        className="flex-1 items-center justify-center gap-2 overflow-hidden bg-surface px-4"
      >
        <Glyph name="missingPhoto" color="soft" size={32} />
        <AppText variant="subtitle" className="text-center">
          {WORDING.common.missingPhoto}
        </AppText>
      </View>
    );
  }
  // It takes no touches, so a gesture never loses its target when a layer comes or goes.
  return (
    <View pointerEvents="none" style={detail === 'closeUp' ? CLOSE_UP : StyleSheet.absoluteFill}>
      {!!thumbnailUri && (
        <PictureLayer testID="picture-thumbnail" uri={thumbnailUri} fit="contain" />
      )}
      {!!fullUri && (
        <PictureLayer
          testID="picture-full"
          uri={fullUri}
          fit="contain"
          hasAllPixels={detail === 'all'}
          onDisplay={onDisplay}
          onError={() => setIsDamaged(true)}
        />
      )}
    </View>
  );
};

export default Picture;
