import { memo, type ReactElement, useEffect, useEffectEvent } from 'react';

import { getBookmarkAtom, moveAtom, pageAtom } from '@/atoms/readerAtoms';
import Strip from '@/components/reader/continuous/strip/Strip';
import SheetRow from '@/components/reader/writing/SheetRow';
import ShortWriting from '@/components/reader/writing/ShortWriting';
import useRowGuess from '@/hooks/reader/continuous/useRowGuess';
import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import usePageFrame from '@/hooks/reader/pager/usePageFrame';
import { SHEET_EDGES } from '@/lib/constants/reader';
import type { IPosition } from '@/lib/types/reader/IPosition';
import type { IWritingPage } from '@/lib/types/reader/TPage';
import { useReaderStore } from '@/providers/ReaderContext';
import { getPin, getPosition, getRows } from '@/utils/reader/continuous/rows';
import { isShortWriting } from '@/utils/reader/paragraphUtils';

import SheetFrame from './SheetFrame';

interface IWritingSlideProps {
  page: IWritingPage;
  pager: IPagerState;
  index: number;
  isInView: boolean;
}

/** A day's writing, from the line that was last read in it. */
const WritingSlide = ({ page, pager, index, isInView }: IWritingSlideProps): ReactElement => {
  const store = useReaderStore();
  const handleLayout = usePageFrame(pager, index);
  const guessHeight = useRowGuess();

  const { date, body } = page.day;
  const rows = getRows(page);
  const isShort = isShortWriting(body);

  const handleMove = (position: IPosition, isEndInView: boolean): void => {
    // It may still be coasting after it has been turned away from.
    if (store.get(pageAtom)?.key === page.key) store.set(moveAtom, position, { isEndInView });
  };

  const readWhole = useEffectEvent(() => handleMove({ date, offset: 0 }, true));
  useEffect(() => {
    if (isShort && isInView) readWhole();
  }, [isShort, isInView]);

  return (
    <SheetFrame page={page} pager={pager} index={index} onFootLayout={handleLayout}>
      {isShort ? (
        <ShortWriting testID={`reader-text-${date}`} rows={rows} isInView={isInView} />
      ) : (
        <Strip
          isPaged
          isActive={isInView}
          testID="reader-writing"
          content={{ rows, guessHeight, ...SHEET_EDGES }}
          RowView={SheetRow}
          getStart={() => getPin(rows, page, store.get(getBookmarkAtom)(page))}
          onRead={(reading) => handleMove(getPosition(reading), reading.isEndInView)}
        />
      )}
    </SheetFrame>
  );
};

export default memo(WritingSlide);
