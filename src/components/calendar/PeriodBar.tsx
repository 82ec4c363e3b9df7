import type { ReactElement } from 'react';
import { View } from 'react-native';

import GlyphButton from '@/components/buttons/GlyphButton';
import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import { formatPeriod, type IPeriod, type TCalendarView } from '@/utils/calendarUtils';

interface IPeriodBarProps {
  view: TCalendarView;
  period: IPeriod;
  onStep: (pages: number) => void;
  onToday: () => void;
  onFind: () => void;
}

const words = WORDING.calendar;

const PeriodBar = ({ view, period, onStep, onToday, onFind }: IPeriodBarProps): ReactElement => (
  <View className="flex-row items-center pl-4 pr-1">
    <Tappable
      testID="calendar-find"
      aria-label={`${formatPeriod(view, period)}, ${words.find}`}
      className="min-h-11 flex-1 flex-row items-center gap-1"
      onPress={onFind}
    >
      <AppText
        testID="calendar-period"
        aria-live="polite"
        variant="strong"
        maxScale={1.3}
        className="shrink"
      >
        {formatPeriod(view, period)}
      </AppText>
      <Glyph name="search" color="accent" size={20} />
    </Tappable>
    <Tappable testID="calendar-today" className="h-11 justify-center px-2" onPress={onToday}>
      <AppText variant="subtitle" color="accent" maxScale={1.3}>
        {words.today}
      </AppText>
    </Tappable>
    <GlyphButton
      testID="calendar-previous"
      isRepeatable
      icon="previous"
      label={words.previous[view]}
      onPress={() => onStep(-1)}
    />
    <GlyphButton
      testID="calendar-next"
      isRepeatable
      icon="next"
      label={words.next[view]}
      onPress={() => onStep(1)}
    />
  </View>
);

export default PeriodBar;
