import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { createChrome } from '@/hooks/reader/chrome';
import useReader from '@/hooks/reader/useReader';
import type { TReadMode } from '@/lib/types/diary/TReadMode';
import type { IReaderDay } from '@/lib/types/reader/IReaderPage';

import ContinuousView from './continuous/ContinuousView';
import DayHandle from './continuous/DayHandle';
import Backdrop from './parts/Backdrop';
import ReaderHeader from './parts/ReaderHeader';
import SwipeView from './swipe/SwipeView';

interface IReaderProps {
  firstDay: IReaderDay;
  firstMode: TReadMode;
}

/** The diary, opened at a day, in either mode. */
const Reader = ({ firstDay, firstMode }: IReaderProps): ReactElement => {
  const { pages, start, onMove, page, date, mode, visit, handleModeChange, handleGoToDay } =
    useReader(firstDay, firstMode);
  const [chrome] = useState(createChrome);
  // The first frame is the photo's alone.
  const hasControls = useDeferredValue(true, false);
  const ModeView = mode === 'swipe' ? SwipeView : ContinuousView;
  return (
    <View className="flex-1 overflow-hidden">
      <Backdrop chrome={chrome} />
      {hasControls && (
        <ReaderHeader
          date={date}
          page={page}
          mode={mode}
          chrome={chrome}
          onModeChange={handleModeChange}
        />
      )}
      {page && <ModeView key={visit} pages={pages} start={start} chrome={chrome} onMove={onMove} />}
      {hasControls && mode === 'scroll' && <DayHandle date={date} onChoose={handleGoToDay} />}
    </View>
  );
};

export default Reader;
