import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import type { IWrittenMonth } from '@/lib/types/find/IWrittenMonth';
import { formatYear } from '@/utils/formatUtils';

import MonthCover from './MonthCover';

interface IYearMonthsProps {
  /** Of one year, in order. */
  months: IWrittenMonth[];
  onTurnCalendar?: (date: string) => void;
}

const COLUMNS = [0, 1, 2, 3, 4, 5];

const YearMonths = ({ months, onTurnCalendar }: IYearMonthsProps): ReactElement => (
  <View className="gap-2 border-t border-line px-4 py-3">
    <AppText role="heading" aria-level={2} variant="strong">
      {months[0] && formatYear(months[0].date)}
    </AppText>
    {chunk(months, COLUMNS.length).map((row, index) => (
      <View key={index} className="flex-row gap-1">
        {COLUMNS.map((column) => (
          <View key={column} className="flex-1">
            {row[column] && <MonthCover month={row[column]} onTurnCalendar={onTurnCalendar} />}
          </View>
        ))}
      </View>
    ))}
  </View>
);

export default YearMonths;
