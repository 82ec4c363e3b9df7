import type { ReactElement } from 'react';
import { View } from 'react-native';

import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import type { TIconName } from '@/lib/constants/icons';

interface IPointListProps {
  points: [icon: TIconName, sentence: string][];
  isSmall?: boolean;
}

/** A few sentences, each beside its icon. */
const PointList = ({ points, isSmall = false }: IPointListProps): ReactElement => (
  <View className={isSmall ? 'gap-2' : 'gap-3'}>
    {points.map(([icon, sentence]) => (
      <View key={icon} className="flex-row gap-3">
        <Glyph name={icon} color="accent" size={isSmall ? 20 : 24} />
        <AppText variant={isSmall ? 'subtitle' : 'body'} color="ink" className="flex-1">
          {sentence}
        </AppText>
      </View>
    ))}
  </View>
);

export default PointList;
