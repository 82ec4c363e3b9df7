import type { ReactElement } from 'react';
import { View } from 'react-native';

import GlyphButton from '@/components/buttons/GlyphButton';
import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import { formatPeriod, type IPeriod, type TCalendarView } from '@/utils/calendarUtils';

interface IPeriodBarProps {
  view: TCalendarView;
  period: IPeriod;
  onStep: (pages: number) => void;
  onToday: () => void;
}

const words = WORDING.calendar;

const PeriodBar = ({ view, period, onStep, onToday }: IPeriodBarProps): ReactElement => (
  <View className="flex-row items-center pl-4 pr-1">
    <AppText
      testID="calendar-period"
      role="heading"
      aria-live="polite"
      variant="strong"
      maxScale={1.3}
      className="flex-1"
    >
      {formatPeriod(view, period)}
    </AppText>
    <Tappable testID="calendar-today" className="h-11 justify-center px-2" onPress={onToday}>
      <AppText variant="subtitle" color="accent" maxScale={1.3}>
        {words.today}
      </AppText>
    </Tappable>
    <GlyphButton
      testID="calendar-previous"
      icon="previous"
      label={words.previous[view]}
      onPress={() => onStep(-1)}
    />
    <GlyphButton
      testID="calendar-next"
      icon="next"
      label={words.next[view]}
      onPress={() => onStep(1)}
    />
  </View>
);

export default PeriodBar;
