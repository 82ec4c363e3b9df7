import type { ReactElement } from 'react';
import { View } from 'react-native';

import PictureLayer from '@/components/photos/PictureLayer';
import AppText from '@/components/text/AppText';
import EmptyLine from '@/components/views/EmptyLine';
import usePhotoUri from '@/hooks/usePhotoUri';
import { WORDING } from '@/lib/constants/wording';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { formatStoredTime } from '@/utils/formatUtils';

const RemovedPhoto = ({ photo }: { photo: IPhoto }): ReactElement => {
  const uri = usePhotoUri(photo.fileUri, 'full');
  return (
    <View testID="removed-photo" className="gap-1 pt-4">
      <View
        aria-hidden={!!uri}
        className="h-60 overflow-hidden rounded-xl border border-line bg-surface"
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
