import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ISize } from '@/utils/photoUtils';

const SHADE = 'flex-1 bg-black/60';

/** Dims all of its parent but a frame in the middle, which is ruled in thirds. */
const CropFrame = ({ size }: { size: ISize }): ReactElement => (
  <View aria-hidden pointerEvents="none" className="absolute inset-0 justify-center">
    <View className={SHADE} />
    <View className="flex-row">
      <View className={SHADE} />
      <View className="border border-white" style={size}>
        <View className="absolute inset-y-0 left-1/3 w-1/3 border-x border-white/40" />
        <View className="absolute inset-x-0 top-1/3 h-1/3 border-y border-white/40" />
      </View>
      <View className={SHADE} />
    </View>
    <View className={SHADE} />
  </View>
);

export default CropFrame;
