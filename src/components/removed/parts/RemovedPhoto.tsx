import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import PictureLayer from '@/components/photos/PictureLayer';
import AppText from '@/components/text/AppText';
import EmptyLine from '@/components/views/EmptyLine';
import usePhotoUri from '@/hooks/usePhotoUri';
import { WORDING } from '@/lib/constants/wording';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { formatStoredTime } from '@/utils/formatUtils';

const TALLEST = 3 / 4;
const WIDEST = 2;

const RemovedPhoto = ({ photo }: { photo: IPhoto }): ReactElement => {
  const uri = usePhotoUri(photo.fileUri, 'full');
  return (
    <View testID="removed-photo" className="gap-1 pt-4">
      <View
        aria-hidden={!!uri}
        className="overflow-hidden rounded-xl border border-line bg-surface"
        style={{ aspectRatio: clamp(photo.width / photo.height, TALLEST, WIDEST) }}
      >
        {uri === null && <EmptyLine message={WORDING.common.missingPhoto} />}
        {!!uri && <PictureLayer uri={uri} fit="contain" />}
      </View>
      <AppText variant="chip">{formatStoredTime(photo.takenAt)}</AppText>
      {photo.caption !== '' && (
        <AppText selectable variant="caption">
          {photo.caption}
        </AppText>
      )}
    </View>
  );
};

export default RemovedPhoto;
