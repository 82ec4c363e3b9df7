import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import type { IWrittenMonth } from '@/lib/types/find/IWrittenMonth';
import { formatMonth, formatShortMonth, formatYear } from '@/utils/formatUtils';

import MonthCover from './MonthCover';

interface IMonthGridProps {
  /** In order: the months of one year, or one month in several years. */
  months: IWrittenMonth[];
  onTurnCalendar?: (date: string) => void;
}

const COLUMNS = [0, 1, 2, 3, 4, 5];

// In bare figures, which fit under a cover at any text size.
const getYear = (date: string): string => date.slice(0, 4);

const MonthGrid = ({ months, onTurnCalendar }: IMonthGridProps): ReactElement | null => {
  const [first] = months;
  if (!first) return null;
  const isOneYear = months.at(-1)?.date.startsWith(getYear(first.date));
  const formatTitle = isOneYear ? formatYear : formatMonth;
  const formatLabel = isOneYear ? formatShortMonth : getYear;
  return (
    <View className="gap-2 border-t border-line px-4 py-3">
      <AppText role="heading" aria-level={2} variant="strong">
        {formatTitle(first.date)}
      </AppText>
      {chunk(months, COLUMNS.length).map((row, index) => (
        <View key={index} className="flex-row gap-1">
          {COLUMNS.map((column) => (
            <View key={column} className="flex-1">
              {row[column] && (
                <MonthCover
                  month={row[column]}
                  label={formatLabel(row[column].date)}
                  onTurnCalendar={onTurnCalendar}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

export default MonthGrid;
