import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/text/AppText';
import usePhotoUri from '@/hooks/usePhotoUri';
import { WORDING } from '@/lib/constants/wording';
import type { IPlacedPhoto } from '@/utils/mapUtils';

interface IShownPhotoProps {
  photo: IPlacedPhoto;
  height: number;
}

const ShownPhoto = ({ photo, height }: IShownPhotoProps): ReactElement => {
  const uri = usePhotoUri(photo.fileUri, 'full');
  return (
    <View testID={`map-photo-${photo.id}`} className="justify-center" style={{ height }}>
      {uri === null && (
        <AppText variant="subtitle" className="text-center">
          {WORDING.common.missingPhoto}
        </AppText>
      )}
      {!!uri && (
        <Image
          accessible
          source={{ uri }}
          accessibilityLabel={WORDING.dayMap.photo(photo.position)}
          contentFit="contain"
          cachePolicy="memory"
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

export default ShownPhoto;
