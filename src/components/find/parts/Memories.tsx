import type { ReactElement } from 'react';
import { FlatList, Keyboard } from 'react-native';

import AppText from '@/components/text/AppText';
import EmptyLine from '@/components/views/EmptyLine';
import type { IMemories } from '@/hooks/find/useMemories';
import { WORDING } from '@/lib/constants/wording';
import { getOneLine } from '@/utils/textUtils';

import DayLink from './DayLink';
import YearMonths from './YearMonths';

interface IMemoriesProps extends IMemories {
  bottomInset: number;
  onTurnCalendar?: (date: string) => void;
}

const words = WORDING.find;

/** This day in earlier years, then each year's months. */
const Memories = ({
  anniversaries,
  years,
  bottomInset,
  onTurnCalendar
}: IMemoriesProps): ReactElement => (
  <FlatList
    testID="find-memories"
    data={years}
    keyExtractor={([first]) => first?.date ?? ''}
    renderItem={({ item }) => <YearMonths months={item} onTurnCalendar={onTurnCalendar} />}
    ListHeaderComponent={
      <>
        {anniversaries.map(({ date, yearsAgo, firstWords, ...day }) => (
          <DayLink
            key={date}
            testID={`find-anniversary-${date}`}
            day={day}
            target={{ date, marks: '' }}
            label={`${words.yearsAgo(yearsAgo)}, ${getOneLine(firstWords)}`}
          >
            <AppText variant="strong" maxScale={1.7}>
              {words.yearsAgo(yearsAgo)}
            </AppText>
            <AppText variant="subtitle" color="ink" numberOfLines={1} maxScale={1.7}>
              {getOneLine(firstWords)}
            </AppText>
          </DayLink>
        ))}
      </>
    }
    ListEmptyComponent={<EmptyLine message={words.emptyDiary} />}
    initialNumToRender={3}
    maxToRenderPerBatch={2}
    windowSize={5}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={{ paddingBottom: bottomInset }}
    onScrollBeginDrag={Keyboard.dismiss}
  />
);

export default Memories;
