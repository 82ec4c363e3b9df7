import type { ReactElement } from 'react';
import { View } from 'react-native';

import RowGroup from '@/components/views/RowGroup';
import { WORDING } from '@/lib/constants/wording';

import PointList from './PointList';

const { disclaimer } = WORDING.welcome;

const Disclaimer = (): ReactElement => (
  <RowGroup>
    <View className="p-3">
      <PointList
        isSmall
        points={[
          ['ticket', disclaimer.tickets],
          ['stats', disclaimer.prediction],
          ['warning', disclaimer.age],
          ['info', disclaimer.help]
        ]}
      />
    </View>
  </RowGroup>
);

export default Disclaimer;
