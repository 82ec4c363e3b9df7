import type { ReactElement } from 'react';

import Strip from '@/components/reader/continuous/strip/Strip';
import useRowGuess from '@/hooks/reader/continuous/useRowGuess';
import { TEXT_MARGIN } from '@/lib/constants/reader';
import { getPin, getPosition, getRows } from '@/utils/reader/continuous/rows';
import { isShortWriting } from '@/utils/reader/paragraphUtils';

import type { IWritingSheetProps } from './IWritingSheetProps';
import SheetRow from './SheetRow';
import ShortWriting from './ShortWriting';

/** One day's writing, as a page of swipe mode. */
const WritingSheet = (props: IWritingSheetProps): ReactElement => {
  const { page, start, isInView, onMove } = props;
  const guessHeight = useRowGuess();
  const rows = getRows(page);

  if (isShortWriting(page.day.body)) return <ShortWriting {...props} />;
  return (
    <Strip
      isPaged
      isActive={isInView}
      testID="reader-writing"
      content={{ rows, guessHeight, hasStart: true, head: TEXT_MARGIN, tail: 0 }}
      RowView={SheetRow}
      getStart={() => getPin(rows, page, start)}
      onRead={(reading) => onMove(getPosition(reading), reading.isEndInView)}
    />
  );
};

export default WritingSheet;
