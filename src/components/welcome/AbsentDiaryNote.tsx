import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import RowGroup from '@/components/views/RowGroup';
import { dayMarker } from '@/device/dayMarker/dayMarker';
import useHasSetAside from '@/hooks/damage/useHasSetAside';
import { WORDING } from '@/lib/constants/wording';

const words = WORDING.welcome;

/** Says where the diary is, to someone who had one and finds none. */
const AbsentDiaryNote = (): ReactElement | null => {
  const hasSetAside = useHasSetAside();
  const days = dayMarker.get();
  if (days === 0 && !hasSetAside) return null;
  return (
    <RowGroup>
      <View testID="welcome-absent" className="gap-2 p-4">
        <AppText variant="strong" color="accent">
          {days > 0 ? words.leftBehind(days) : words.setAside}
        </AppText>
        <AppText>{days > 0 ? words.howToBring : words.howToGoOn}</AppText>
      </View>
    </RowGroup>
  );
};

export default AbsentDiaryNote;
