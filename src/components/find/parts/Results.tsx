import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { FlatList, Keyboard } from 'react-native';

import EmptyLine from '@/components/views/EmptyLine';
import type { ISearch } from '@/hooks/find/useSearch';
import { WORDING } from '@/lib/constants/wording';
import type { IIndexedDay } from '@/lib/types/find/ISearchIndex';

import ResultRow from './ResultRow';

interface IResultsProps {
  search: ISearch;
  bottomInset: number;
}

/** A FlatList, since it does no work for rows out of reach, however many were found. */
const Results = ({ search, bottomInset }: IResultsProps): ReactElement => {
  const list = useRef<FlatList<IIndexedDay>>(null);

  const { days, query, isWhole, getWords } = search;

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={list}
      testID="find-results"
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <ResultRow day={item} marks={getWords(item).join(' ')} />}
      ListEmptyComponent={isWhole ? <EmptyLine message={WORDING.find.tryOtherWords} /> : null}
      onEndReached={search.handleReachEnd}
      // Each key draws every mounted row again.
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
};

export default Results;
