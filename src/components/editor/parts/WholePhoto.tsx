import type { ReactElement } from 'react';
import { View } from 'react-native';

import PictureLayer from '@/components/photos/PictureLayer';
import EmptyLine from '@/components/views/EmptyLine';
import Overlay from '@/components/views/Overlay';
import SheetHeader from '@/components/views/SheetHeader';
import usePhotoUri from '@/hooks/usePhotoUri';
import { WORDING } from '@/lib/constants/wording';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { formatStoredTime } from '@/utils/formatUtils';

interface IWholePhotoProps {
  photo: IPhoto;
  title: string;
  onClose: () => void;
}

/** All of a photo that its card shows only the middle of. */
const WholePhoto = ({ photo, title, onClose }: IWholePhotoProps): ReactElement => {
  const uri = usePhotoUri(photo.fileUri, 'full');
  return (
    <Overlay size="full" label={title} onClose={onClose}>
      <SheetHeader title={title} subtitle={formatStoredTime(photo.takenAt)} />
      {uri === null ? (
        <EmptyLine message={WORDING.common.missingPhoto} />
      ) : (
        <View testID="editor-whole" className="flex-1 bg-black">
          {!!uri && <PictureLayer uri={uri} fit="contain" />}
        </View>
      )}
    </Overlay>
  );
};

export default WholePhoto;
