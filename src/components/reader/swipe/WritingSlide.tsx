import { memo, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { getBookmarkAtom, moveAtom, pageAtom } from '@/atoms/readerAtoms';
import Strip from '@/components/reader/continuous/strip/Strip';
import ThemeScope from '@/components/views/ThemeScope';
import useRowGuess from '@/hooks/reader/continuous/useRowGuess';
import usePageFrame from '@/hooks/reader/pager/usePageFrame';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import { MAX_MEASURE, SHEET_MARGIN, TEXT_MARGIN } from '@/lib/constants/reader';
import type { IWritingPage } from '@/lib/types/reader/TPage';
import { useReaderStore } from '@/providers/ReaderContext';
import type { IReading } from '@/utils/reader/continuous/IStrip';
import { getPin, getPosition, getRows } from '@/utils/reader/continuous/rows';
import { isShortWriting } from '@/utils/reader/paragraphUtils';
import { getHeaderBottom, isSideways } from '@/utils/reader/photoLayout';

import type { ISlideProps } from './ISlideProps';
import Onward from './Onward';
import SheetRow from './SheetRow';
import ShortWriting from './ShortWriting';

interface IWritingSlideProps extends ISlideProps<IWritingPage> {
  isInView: boolean;
  pushed?: SharedValue<number>;
}

/** A day's writing on a sheet of the theme's paper, from the line that was last read in it. */
const WritingSlide = ({
  page,
  pager,
  index,
  isInView,
  pushed
}: IWritingSlideProps): ReactElement => {
  const store = useReaderStore();
  const screen = useReaderScreen();
  const { paper } = useReaderThemes();
  const handleLayout = usePageFrame(pager, index);
  const guessHeight = useRowGuess();

  const { date, body } = page.day;
  const rows = getRows(page);
  const room = screen.width - (screen.side + SHEET_MARGIN) * 2;
  const width = Math.min(room, MAX_MEASURE + TEXT_MARGIN * 2);
  const head = isSideways(screen) ? 0 : TEXT_MARGIN;

  // When it is next mounted, its bookmark will already include this scroll.
  useEffect(() => () => pushed?.set(0), [pushed]);

  const handleRead = (reading: IReading): void => {
    // It may still be coasting after it has been turned away from.
    if (store.get(pageAtom)?.key === page.key)
      store.set(moveAtom, getPosition(reading), { isEndInView: reading.isEndInView });
  };

  return (
    <ThemeScope theme={paper} className="flex-1 self-center" style={{ width }}>
      <View
        className="flex-1 rounded-t-xl bg-surface pt-3"
        style={{ marginTop: getHeaderBottom(screen) }}
      >
        {isShortWriting(body) ? (
          <ShortWriting testID={`reader-text-${date}`} rows={rows} />
        ) : (
          <Strip
            isPaged
            isActive={isInView}
            testID="reader-writing"
            content={{ rows, guessHeight, hasStart: true, head, tail: 0 }}
            RowView={SheetRow}
            pushed={pushed}
            getStart={() => getPin(rows, page, store.get(getBookmarkAtom)(page))}
            onRead={handleRead}
          />
        )}
      </View>
      <View
        className="-mt-px min-h-3 rounded-b-xl bg-surface"
        style={{ marginBottom: Math.max(screen.bottom, SHEET_MARGIN) }}
        onLayout={handleLayout}
      >
        <Onward page={page} pager={pager} index={index} />
      </View>
    </ThemeScope>
  );
};

export default memo(WritingSlide);
