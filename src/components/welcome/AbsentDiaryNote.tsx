import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import RowGroup from '@/components/views/RowGroup';
import { WORDING } from '@/lib/constants/wording';

const words = WORDING.welcome;

/** Says where the diary is: on the old phone if days were left there, and otherwise set aside. */
const AbsentDiaryNote = ({ daysLeftBehind: days }: { daysLeftBehind: number }): ReactElement => (
  <RowGroup>
    <View testID="welcome-absent" className="gap-2 p-4">
      <AppText variant="strong" color="accent">
        {days > 0 ? words.leftBehind(days) : words.setAside}
      </AppText>
      <AppText>{days > 0 ? words.howToBring : words.howToGoOn}</AppText>
    </View>
  </RowGroup>
);

export default AbsentDiaryNote;
