import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';

interface IFigureRowProps {
  label: string;
  figure: string;
  isMain?: boolean;
  testID: string;
}

/** A figure too long to stand beside its label moves under it, whole. */
const FigureRow = ({ label, figure, isMain, testID }: IFigureRowProps): ReactElement => (
  <View
    accessible
    className="min-h-[50px] flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2"
  >
    <AppText variant={isMain ? 'strong' : 'body'} className="shrink">
      {label}
    </AppText>
    <AppText testID={testID} variant={isMain ? 'strong' : 'body'} maxScale={1.5}>
      {figure}
    </AppText>
  </View>
);

export default FigureRow;
