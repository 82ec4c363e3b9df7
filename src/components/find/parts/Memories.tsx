import { groupBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import EmptyLine from '@/components/views/EmptyLine';
import type { IMemories } from '@/hooks/find/useMemories';
import { WORDING } from '@/lib/constants/wording';

import Anniversary from './Anniversary';
import FindList from './FindList';
import MonthGrid from './MonthGrid';

interface IMemoriesProps extends IMemories {
  onTurnCalendar?: (date: string) => void;
}

/** This day in earlier years, then each year's months. */
const Memories = ({ anniversaries, months, onTurnCalendar }: IMemoriesProps): ReactElement => {
  const years = Object.values(groupBy(months, ({ date }) => date.slice(0, 4))).reverse();
  return (
    <FindList
      testID="find-memories"
      data={[...anniversaries, ...years]}
      // A year is at first taken to be as short as a day, so the usual reach would draw most of them.
      drawDistance={40}
      getItemType={(row) => (Array.isArray(row) ? 'year' : 'day')}
      renderItem={({ item }) =>
        Array.isArray(item) ? (
          <MonthGrid months={item} onTurnCalendar={onTurnCalendar} />
        ) : (
          <Anniversary day={item} />
        )
      }
      ListEmptyComponent={<EmptyLine message={WORDING.find.emptyDiary} />}
    />
  );
};

export default Memories;
