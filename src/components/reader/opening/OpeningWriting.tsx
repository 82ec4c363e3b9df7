import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import StackedRow from '@/components/reader/continuous/StackedRow';
import SheetFrame from '@/components/reader/swipe/SheetFrame';
import SheetRow from '@/components/reader/writing/SheetRow';
import ShortWriting from '@/components/reader/writing/ShortWriting';
import Paper from '@/components/views/Paper';
import { COVERED_PROPS } from '@/device/views/views';
import useRowGuess from '@/hooks/reader/continuous/useRowGuess';
import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import type { IStart } from '@/hooks/reader/useStart';
import { BAR_HEIGHT } from '@/lib/constants/layout';
import { SHEET_EDGES } from '@/lib/constants/reader';
import type { IWritingPage } from '@/lib/types/reader/TPage';
import { MarksContext } from '@/providers/ReaderContext';
import { getPin, getRows } from '@/utils/reader/continuous/rows';
import { isShortWriting } from '@/utils/reader/paragraphUtils';

import StillStrip from './StillStrip';

interface IOpeningWritingProps {
  page: IWritingPage;
  start: IStart;
  pager: IPagerState;
}

const RISE = 32;
const FILL = { flex: 1 };

/** The lines that the reader will open on, rising to where they will lie. */
const OpeningWriting = ({ page, start, pager }: IOpeningWritingProps): ReactElement => {
  const screen = useReaderScreen();
  const guessHeight = useRowGuess();

  const { entry } = pager.chrome;
  const rows = getRows(page);
  const pin = getPin(rows, page, start.position);
  // Later pages are left to the reader, but they give the last lines room to reach the top.
  const tail = page.isDiaryEnd ? screen.bottom : screen.height;

  const motion = useAnimatedStyle(() => ({
    opacity: Math.ceil(entry.get()),
    transform: [{ translateY: RISE * (1 - entry.get()) }]
  }));

  return (
    <Animated.View
      testID="reader-stage"
      pointerEvents="none"
      style={[FILL, motion]}
      {...COVERED_PROPS}
    >
      <MarksContext value={start.marks}>
        {start.mode === 'scroll' ? (
          <View className="flex-1" style={{ paddingTop: screen.top + BAR_HEIGHT }}>
            <Paper />
            <StillStrip
              content={{ rows, guessHeight, hasStart: false, head: 0, tail }}
              pin={pin}
              RowView={StackedRow}
            />
          </View>
        ) : (
          <SheetFrame page={page} pager={pager} index={0}>
            {isShortWriting(page.day.body) ? (
              <ShortWriting rows={rows} />
            ) : (
              <StillStrip
                content={{ rows, guessHeight, ...SHEET_EDGES }}
                pin={pin}
                RowView={SheetRow}
              />
            )}
          </SheetFrame>
        )}
      </MarksContext>
    </Animated.View>
  );
};

export default OpeningWriting;
