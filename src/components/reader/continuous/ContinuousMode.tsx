import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnUI } from 'react-native-worklets';

import { jumpsAtom, moveAtom, pageAtom, pagesAtom, positionAtom } from '@/atoms/readerAtoms';
import { type IChrome, showChrome } from '@/hooks/reader/chrome';
import useRowGuess from '@/hooks/reader/continuous/useRowGuess';
import useRowSpace from '@/hooks/reader/continuous/useRowSpace';
import { BAR_HEIGHT } from '@/lib/constants/layout';
import { useReaderStore, useReaderValue } from '@/providers/ReaderContext';
import type { IReading } from '@/utils/reader/continuous/IStrip';
import { getPin, getPosition, getRows } from '@/utils/reader/continuous/rows';
import { getLeadHeight } from '@/utils/reader/continuous/rowSizes';

import StackedRow from './StackedRow';
import Strip from './strip/Strip';

interface IContinuousModeProps {
  chrome: IChrome;
  /** How far a finger scrolled while the reader was opening. */
  pushed?: SharedValue<number>;
}

/** The diary as one scroll. It opens at the reader's position, and from then on moves it. */
const ContinuousMode = ({ chrome, pushed }: IContinuousModeProps): ReactElement => {
  const store = useReaderStore();
  const pages = useReaderValue(pagesAtom);
  const space = useRowSpace();
  const guessHeight = useRowGuess();
  const { top, bottom } = useSafeAreaInsets();
  const [jumps] = useState(() => store.get(jumpsAtom));
  const wasOnwards = useRef(false);

  const rows = pages
    .flatMap(getRows)
    .filter(({ kind, page }) => kind !== 'lead' || getLeadHeight(page.day, space) > 0);
  const content = {
    rows,
    guessHeight,
    hasStart: !!pages[0]?.isDiaryStart,
    head: BAR_HEIGHT,
    tail: bottom
  };

  useLayoutEffect(() => () => scheduleOnUI(showChrome, chrome, true), [chrome]);

  const handleRead = (reading: IReading): void => {
    // A fling may still be coasting when the reader is sent elsewhere.
    if (store.get(jumpsAtom) !== jumps) return;
    const { direction, isEndInView, isOnwards } = reading;
    store.set(moveAtom, getPosition(reading), { direction, isEndInView });
    if (isOnwards !== wasOnwards.current) scheduleOnUI(showChrome, chrome, !isOnwards);
    wasOnwards.current = isOnwards;
  };

  return (
    <Strip
      isActive
      testID="reader-scroller"
      style={{ marginTop: top }}
      content={content}
      pushed={pushed}
      RowView={StackedRow}
      getStart={() => getPin(rows, store.get(pageAtom), store.get(positionAtom))}
      onRead={handleRead}
    />
  );
};

export default ContinuousMode;
