import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef } from 'react';

import EmptyLine from '@/components/views/EmptyLine';
import type { ISearch } from '@/hooks/find/useSearch';
import { WORDING } from '@/lib/constants/wording';
import type { IFoundDay } from '@/utils/find/searchDays';

import FindList from './FindList';
import MonthGrid from './MonthGrid';
import ResultRow from './ResultRow';

interface IResultsProps {
  search: ISearch;
  onTurnCalendar?: (date: string) => void;
}

const renderRow = ({ item }: { item: IFoundDay }): ReactElement => <ResultRow {...item} />;

const Results = ({ search, onTurnCalendar }: IResultsProps): ReactElement => {
  const list = useRef<FlashListRef<IFoundDay>>(null);

  const { days, months, query, isWhole } = search;

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FindList
      ref={list}
      testID="find-results"
      data={days}
      keyExtractor={({ day }) => day.date}
      renderItem={renderRow}
      ListHeaderComponent={<MonthGrid months={months} onTurnCalendar={onTurnCalendar} />}
      ListEmptyComponent={
        isWhole && months.length === 0 ? <EmptyLine message={WORDING.find.tryOtherWords} /> : null
      }
    />
  );
};

export default Results;
