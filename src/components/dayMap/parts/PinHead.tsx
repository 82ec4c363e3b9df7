import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import type { IPlacedPhoto } from '@/utils/mapUtils';

interface IPinHeadProps {
  photos: IPlacedPhoto[];
  shown: IPlacedPhoto;
}

/** A photo's number, filled while it is the one shown, and how many more share its pin. */
const PinHead = ({ photos, shown }: IPinHeadProps): ReactElement => {
  const isShown = photos.includes(shown);
  return (
    <View
      aria-hidden
      className={`h-8 w-8 items-center justify-center rounded-full border-2 border-accent ${isShown ? 'bg-accent' : 'bg-surface'}`}
    >
      <AppText variant="label" color={isShown ? 'onAccent' : 'ink'}>
        {(isShown ? shown : photos[0])?.position}
      </AppText>
      {photos.length > 1 && (
        <View className="absolute -right-3 -top-2 rounded-full bg-ink px-1">
          <AppText variant="label" color="surface" maxScale={1}>
            {`+${photos.length - 1}`}
          </AppText>
        </View>
      )}
    </View>
  );
};

export default PinHead;
